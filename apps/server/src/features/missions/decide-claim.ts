import { hash, randomInt } from 'node:crypto';
import { ApiError } from '@cheerline/shared/api';
import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { ATTENDANCE_POINTS, calculateStreakBonus } from '@cheerline/shared/rules/attendance';
import { calculateCompatibility } from '@cheerline/shared/rules/compatibility';
import { buildFortuneSeed, deriveFortune } from '@cheerline/shared/rules/fortune';
import {
  COMPATIBILITY_POINTS,
  DEFEND_FILL_THRESHOLD,
  DEFEND_POINTS,
  FORTUNE_POINTS,
  type MissionKind,
} from '@cheerline/shared/rules/missions';
import {
  countAvailableSpins,
  ROULETTE_ROLL_COUNT,
  selectRoulettePrize,
} from '@cheerline/shared/rules/roulette';
import type { PointChange } from '../points/apply-point-changes';
import type { LockedUser } from '../profile/lock-user';
import type { MissionLog, MissionLogUpdate } from './mission-log';

interface ClaimInput {
  user: LockedUser;
  log: MissionLog;
  status: MissionStatus;
  spinIndex?: number;
}

interface ClaimOutcome {
  logUpdate: MissionLogUpdate;
  rewards: Omit<PointChange, 'userId'>[];
}

function requireActiveArtist({ user, status }: ClaimInput) {
  if (!status.artist) throw new ApiError(409, user.artistId === null ? 'artistRequired' : 'artistHidden');
  return status.artist;
}

function decideAttendance({ status }: ClaimInput): ClaimOutcome {
  if (status.attended) throw new ApiError(409, 'alreadyDoneToday');
  const streak = status.streak + 1;
  const streakBonus = calculateStreakBonus(streak);

  const rewards: ClaimOutcome['rewards'] = [{ kind: 'attendance', delta: ATTENDANCE_POINTS }];
  if (streakBonus > 0) rewards.push({ kind: 'streakBonus', delta: streakBonus });
  return { logUpdate: { attended: true, streak }, rewards };
}

function decideFortune({ user, status }: ClaimInput): ClaimOutcome {
  if (status.fortune) throw new ApiError(409, 'alreadyDoneToday');
  return {
    logUpdate: { fortune: deriveFortune(hash('sha256', buildFortuneSeed(user.id, status.dayKey))) },
    rewards: [{ kind: 'fortune', delta: FORTUNE_POINTS }],
  };
}

function decideCompatibility(input: ClaimInput): ClaimOutcome {
  const { user, log, status } = input;
  const artist = requireActiveArtist(input);
  if (status.compat !== null) throw new ApiError(409, 'alreadyDoneToday');
  return {
    logUpdate: {
      compat: calculateCompatibility(user.birthDate, artist.debutDate),
      compatArtistIds: [...log.compatArtistIds, artist.id],
    },
    rewards: [{ kind: 'compat', delta: COMPATIBILITY_POINTS, refId: artist.id }],
  };
}

function decideRoulette({ status, spinIndex }: ClaimInput): ClaimOutcome {
  const isRetry = spinIndex !== undefined && spinIndex < status.spinsUsed;
  if (isRetry || countAvailableSpins(status) === 0) throw new ApiError(409, 'alreadyDoneToday');
  const prize = selectRoulettePrize(randomInt(ROULETTE_ROLL_COUNT));
  return {
    logUpdate: { spinPrizes: [...status.spinPrizes, prize] },
    rewards: [{ kind: 'roulette', delta: prize }],
  };
}

function decideDefend(input: ClaimInput): ClaimOutcome {
  const { defend } = input.status;
  if (defend?.isDone) throw new ApiError(409, 'alreadyDoneToday');
  const artist = requireActiveArtist(input);
  if (!defend) throw new ApiError(409, 'defendUnavailable');
  if (defend.filled < DEFEND_FILL_THRESHOLD)
    throw new ApiError(409, 'defendIncomplete', { remaining: DEFEND_FILL_THRESHOLD - defend.filled });
  return {
    logUpdate: { defendArtistId: artist.id },
    rewards: [{ kind: 'defend', delta: DEFEND_POINTS, refId: artist.id }],
  };
}

const MISSION_RULES: Record<MissionKind, (input: ClaimInput) => ClaimOutcome> = {
  attendance: decideAttendance,
  fortune: decideFortune,
  compat: decideCompatibility,
  roulette: decideRoulette,
  defend: decideDefend,
};

/** Returns the writes that the claim causes, or throws the `ApiError` that refuses it. */
export function decideClaim(kind: MissionKind, input: ClaimInput): ClaimOutcome {
  return MISSION_RULES[kind](input);
}
