import type { AppContext } from '@cheerline/server/context';
import type { CreatedFan } from '../create-fans';
import type { createFrozenClock } from '../stand-ins/clock';

export interface SeedFandom {
  artistId: string;
  name: string;
  /** The average number of points that the fandom fills per day. */
  dailyPoints: number;
  fans: CreatedFan[];
}

export interface SeedState {
  /** The server's context with `clock` in place of its own. */
  context: AppContext;
  clock: ReturnType<typeof createFrozenClock>;
  /** The server's real time. No sample event is later than this. */
  endTime: Date;
  operator: CreatedFan;
  sampleFan: CreatedFan;
  /** The fandom of `sampleFan` and `operator`. */
  sampleFandom: SeedFandom;
  fandoms: SeedFandom[];
}
