import { addHours } from 'date-fns/addHours';

export const PHOTO_POINTS = 10;
export const MAX_REWARDED_PHOTOS_PER_DAY = 3;
export const PHOTO_REVERSAL_WINDOW_HOURS = 24;
export const AUTO_HIDE_REPORT_COUNT = 5;
export const MAX_CAPTION_LENGTH = 100;

export const PHOTO_SORTS = ['newest', 'picks'] as const;
export type PhotoSort = (typeof PHOTO_SORTS)[number];

export const REPORT_REASONS = ['copyright', 'portrait', 'abuse', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** `reports` lasts until an operator reviews the photo. The other causes are an operator's decision. */
export const HIDDEN_CAUSES = ['reports', 'operator', 'rightsRequest'] as const;
export type HiddenCause = (typeof HIDDEN_CAUSES)[number];

export function isInReversalWindow(postedAt: Date, now: Date): boolean {
  return now < addHours(postedAt, PHOTO_REVERSAL_WINDOW_HOURS);
}

export function isHiddenByDecision({ hiddenCause }: { hiddenCause: HiddenCause | null }): boolean {
  return hiddenCause !== null && hiddenCause !== 'reports';
}
