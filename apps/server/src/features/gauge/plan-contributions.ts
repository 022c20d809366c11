import { randomUUID } from 'node:crypto';
import { allocateToRounds, type GaugeEntryKind, type GaugeProgress } from '@cheerline/shared/rules/gauge';

export interface Contribution {
  artistId: string;
  /** Null for a bonus. */
  userId: string | null;
  amount: number;
  kind: GaugeEntryKind;
}

export interface ContributionResult<Source> {
  contribution: Source;
  /** The open round directly after this contribution. */
  gauge: GaugeProgress;
  completedRounds: number[];
}

export interface GaugeState extends GaugeProgress {
  id: string;
  artistId: string;
  nextTarget: number;
}

export interface PlannedEntry extends Omit<Contribution, 'artistId'> {
  gaugeId: string;
}

/** Applies `contributions` to `openGauges` in order, in memory, and returns the rows to write. */
export function planContributions<Source extends Contribution>(
  openGauges: GaugeState[],
  contributions: Source[],
) {
  const openGaugeByArtist = new Map(openGauges.map((gauge) => [gauge.artistId, gauge]));
  const completedGauges: GaugeState[] = [];
  const entries: PlannedEntry[] = [];
  const results: ContributionResult<Source>[] = [];

  for (const contribution of contributions) {
    const { artistId, userId, amount, kind } = contribution;
    let currentGauge = openGaugeByArtist.get(artistId);
    if (!currentGauge) throw new Error(`Artist ${artistId} has no open gauge`);

    const { allocations, gauge } = allocateToRounds(currentGauge, amount, currentGauge.nextTarget);
    const completedRounds: number[] = [];
    for (const allocation of allocations) {
      entries.push({ gaugeId: currentGauge.id, userId, amount: allocation.amount, kind });
      if (!allocation.completesRound) continue;
      completedRounds.push(allocation.round);
      completedGauges.push({ ...currentGauge, filled: currentGauge.target });
      currentGauge = {
        ...currentGauge,
        id: randomUUID(),
        round: allocation.round + 1,
        target: currentGauge.nextTarget,
      };
    }
    openGaugeByArtist.set(artistId, { ...currentGauge, filled: gauge.filled });
    results.push({ contribution, gauge, completedRounds });
  }
  return { completedGauges, openGauges: [...openGaugeByArtist.values()], entries, results };
}
