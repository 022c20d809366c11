import { addDays, toDayKey, type DayKey } from './calendar';

export const ANNOUNCEMENT_DEADLINE_DAYS = 14;
export const MAX_CAMPAIGN_DAYS = 366;
export const MAX_STATION_PHOTOS = 12;
export const FORECAST_DAYS = 30;
export const PORTRAIT_DESIGN_SIZE = { width: 1080, height: 1920 };

export const CAMPAIGN_STATUSES = ['pending', 'scheduled', 'running', 'done'] as const;
export type CampaignStatus = (typeof CAMPAIGN_STATUSES)[number];

export const RIGHTS_BASES = ['textOnly', 'ownArtwork', 'licensed'] as const;
export type RightsBasis = (typeof RIGHTS_BASES)[number];

export const CAMPAIGN_CHANGE_KINDS = ['announced', 'updated', 'requeued', 'designWithdrawn'] as const;
export type CampaignChangeKind = (typeof CAMPAIGN_CHANGE_KINDS)[number];

export interface CampaignDates {
  startDate: DayKey | null;
  endDate: DayKey | null;
}

/** The status is never stored, so it changes at midnight KST without a job. `endDate` is inclusive. */
export function getCampaignStatus({ startDate, endDate }: CampaignDates, today: DayKey): CampaignStatus {
  if (startDate === null || endDate === null) return 'pending';
  if (today < startDate) return 'scheduled';
  return today <= endDate ? 'running' : 'done';
}

/** Returns the last day on which details are on time, for a campaign that entered the queue at `queuedAt`. */
export function getAnnouncementDueDate(queuedAt: Date): DayKey {
  return addDays(toDayKey(queuedAt), ANNOUNCEMENT_DEADLINE_DAYS);
}
