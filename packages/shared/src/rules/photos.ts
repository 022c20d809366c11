export const PHOTO_POINTS = 10;
export const MAX_REWARDED_PHOTOS_PER_DAY = 3;
export const PHOTO_REVERSAL_WINDOW_HOURS = 24;
export const AUTO_HIDE_REPORT_COUNT = 5;
export const MAX_CAPTION_LENGTH = 100;
