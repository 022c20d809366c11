import type { RankingEntry, RankingPage } from '@cheerline/shared/api/endpoints/ranking';
import { RANKING_WINDOW_SIZE } from '@cheerline/shared/queries/ranking';

const WINDOW_STEP = RANKING_WINDOW_SIZE / 4;

export interface RankingSlot {
  index: number;
  /** Undefined outside the loaded window. */
  entry: RankingEntry | undefined;
}

/** Returns the offset of a window that starts one to two steps above `firstVisibleIndex`. */
export function getWindowOffset(firstVisibleIndex: number): number {
  return Math.max(0, Math.floor(firstVisibleIndex / WINDOW_STEP) - 1) * WINDOW_STEP;
}

/** Returns one slot for each row of the whole ranking. */
export function listSlots({ items, offset, fandomCount }: RankingPage & { offset: number }): RankingSlot[] {
  return Array.from({ length: fandomCount }, (_value, index) => ({ index, entry: items[index - offset] }));
}
