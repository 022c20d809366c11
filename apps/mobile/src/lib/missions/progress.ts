import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { ATTENDANCE_POINTS, calculateStreakBonus } from '@cheerline/shared/rules/attendance';
import {
  COMPATIBILITY_POINTS,
  DEFEND_FILL_THRESHOLD,
  DEFEND_POINTS,
  FORTUNE_POINTS,
  MISSION_KINDS,
  type MissionKind,
} from '@cheerline/shared/rules/missions';
import { countAvailableSpins, MIN_ROULETTE_PRIZE } from '@cheerline/shared/rules/roulette';

export function countClaims(status: MissionStatus, kind: MissionKind): number {
  const claimCounts = {
    attendance: status.attended ? 1 : 0,
    fortune: status.fortune ? 1 : 0,
    compat: status.compat === null ? 0 : 1,
    roulette: status.spinsUsed,
    defend: status.defend?.isDone ? 1 : 0,
  };
  return claimCounts[kind];
}

/** True when `current` holds a claim of `kind` that `previous` did not. */
export function hasNewClaim(previous: MissionStatus, current: MissionStatus, kind: MissionKind): boolean {
  const previousCount = previous.dayKey === current.dayKey ? countClaims(previous, kind) : 0;
  return countClaims(current, kind) > previousCount;
}

/** A spin that still needs an ad does not count, so a fan can finish the day without watching one. */
export function listOpenMissions(status: MissionStatus): MissionKind[] {
  if (!status.canEarnPoints) return [];
  const isOpen = {
    attendance: !status.attended,
    fortune: status.fortune === null,
    compat: status.artist !== null && status.compat === null,
    roulette: countAvailableSpins(status) > 0,
    defend: status.defend !== null && !status.defend.isDone,
  };
  return MISSION_KINDS.filter((kind) => isOpen[kind]);
}

/** Returns today's points for `kind`. For the roulette, that is the smallest prize. */
export function calculateReward(status: MissionStatus, kind: MissionKind): number {
  const todayStreak = status.attended ? status.streak : status.streak + 1;
  const rewards = {
    attendance: ATTENDANCE_POINTS + calculateStreakBonus(todayStreak),
    fortune: FORTUNE_POINTS,
    compat: COMPATIBILITY_POINTS,
    roulette: MIN_ROULETTE_PRIZE,
    defend: DEFEND_POINTS,
  };
  return rewards[kind];
}

export function sumSpinPrizes({ spinPrizes }: MissionStatus): number {
  return spinPrizes.reduce((sum, prize) => sum + prize, 0);
}

/** True when the open mission `kind` needs no spin and no further fill. */
export function isReadyToClaim(status: MissionStatus, kind: MissionKind): boolean {
  if (kind === 'defend') return status.defend !== null && status.defend.filled >= DEFEND_FILL_THRESHOLD;
  return kind !== 'roulette';
}
