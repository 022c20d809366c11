import type { DayKey } from '../rules/calendar';
import type { CampaignDates } from '../rules/campaigns';
import type { Station } from '../rules/stations';
import type { Translator } from './index';

export function getStationName({ language }: Translator, station: Station): string {
  return language === 'ko' ? (station.koreanName ?? station.name) : station.name;
}

/** Returns null while the campaign is pending. */
export function formatCampaignDates({ t }: Translator, { startDate, endDate }: CampaignDates): string | null {
  if (startDate === null || endDate === null) return null;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return t(isSameYear ? 'campaigns.dateRange' : 'campaigns.dateRangeAcrossYears', { startDate, endDate });
}

/** Returns the station and dates on one line, or null while the campaign is pending. */
export function formatBooking(
  translator: Translator,
  booking: CampaignDates & { stationSign: Station | null },
): string | null {
  if (booking.stationSign === null) return null;
  return `${getStationName(translator, booking.stationSign)}, ${formatCampaignDates(translator, booking)}`;
}

/** Returns null unless the campaign is pending. */
export function formatDueDate(
  { t }: Translator,
  { dueDate, isOverdue }: { dueDate: DayKey | null; isOverdue: boolean },
): string | null {
  if (dueDate === null) return null;
  return t(isOverdue ? 'campaigns.detailsOverdue' : 'campaigns.detailsDue', { dueDate });
}
