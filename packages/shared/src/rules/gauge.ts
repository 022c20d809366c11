export const DEFAULT_GAUGE_TARGET = 1_000_000;
export const MIN_GAUGE_TARGET = 1_000;
export const MAX_GAUGE_TARGET = 1_000_000_000;

export const GAUGE_ENTRY_KINDS = ['fan', 'rankBonus', 'newFanBonus'] as const;
export type GaugeEntryKind = (typeof GAUGE_ENTRY_KINDS)[number];

export interface GaugeProgress {
  round: number;
  target: number;
  filled: number;
}

export interface RoundAllocation {
  round: number;
  amount: number;
  completesRound: boolean;
}

/**
 * Splits `amount` across the open round and as many later rounds as its overflow reaches.
 * Later rounds open with `nextTarget`.
 */
export function allocateToRounds(openGauge: GaugeProgress, amount: number, nextTarget: number) {
  const allocations: RoundAllocation[] = [];
  let gauge: GaugeProgress = { round: openGauge.round, target: openGauge.target, filled: openGauge.filled };
  let remainingAmount = amount;

  while (remainingAmount > 0) {
    const allocatedAmount = Math.min(remainingAmount, gauge.target - gauge.filled);
    const filled = gauge.filled + allocatedAmount;
    const completesRound = filled === gauge.target;
    allocations.push({ round: gauge.round, amount: allocatedAmount, completesRound });
    gauge = completesRound ? { round: gauge.round + 1, target: nextTarget, filled: 0 } : { ...gauge, filled };
    remainingAmount -= allocatedAmount;
  }
  return { allocations, gauge };
}

/** Rounds down to one decimal, so only a completed gauge reads 100. */
export function calculatePercent({ filled, target }: Pick<GaugeProgress, 'filled' | 'target'>): number {
  return Math.floor((filled * 1000) / target) / 10;
}

/** A gauge only moves forward, so its round and filled amount order any two readings of it. */
export function isGaugeAhead(gauge: GaugeProgress, otherGauge: GaugeProgress): boolean {
  return gauge.round === otherGauge.round ? gauge.filled > otherGauge.filled : gauge.round > otherGauge.round;
}

/** Returns `gauge` moved forward to `progress`, or `gauge` itself when `progress` is not ahead of it. */
export function advanceGauge<Gauge extends GaugeProgress>(gauge: Gauge, progress: GaugeProgress): Gauge {
  const { round, target, filled } = progress;
  return isGaugeAhead(progress, gauge) ? { ...gauge, round, target, filled } : gauge;
}
