import { z } from 'zod';
import { countDaysBetween, type DayKey } from '../../rules/calendar';
import {
  CAMPAIGN_CHANGE_KINDS,
  CAMPAIGN_STATUSES,
  MAX_CAMPAIGN_DAYS,
  RIGHTS_BASES,
  type RightsBasis,
} from '../../rules/campaigns';
import { GAUGE_ENTRY_KINDS } from '../../rules/gauge';
import { SUBWAY_LINES } from '../../rules/stations';
import { addFieldIssue } from '../field-errors';
import {
  confirmationInputSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateInputSchema,
  dayKeySchema,
  idSchema,
  MAX_REASON_LENGTH,
} from '../schemas';
import { artistSummarySchema } from './artists';
import { mediaUrlInputSchema } from './media';

const MAX_STATION_NAME_LENGTH = 60;
const MAX_LOCATION_LENGTH = 80;
const MAX_LICENCE_NOTE_LENGTH = 500;

export const campaignSchema = z.object({
  id: idSchema,
  artistId: idSchema,
  artist: artistSummarySchema.extend({ isHidden: z.boolean() }),
  round: z.int(),
  status: z.enum(CAMPAIGN_STATUSES),
  wonDate: dayKeySchema,
  /** Null unless the campaign is pending. */
  dueDate: dayKeySchema.nullable(),
  isOverdue: z.boolean(),
  /** The name as the operator entered it. */
  station: z.string().nullable(),
  stationSign: z
    .object({ name: z.string(), koreanName: z.string().nullable(), lines: z.array(z.enum(SUBWAY_LINES)) })
    .nullable(),
  /** Where in the station the board is. */
  location: z.string().nullable(),
  startDate: dayKeySchema.nullable(),
  endDate: dayKeySchema.nullable(),
  designUrl: z.string().nullable(),
  /** Width divided by height. */
  designAspectRatio: z.number().nullable(),
  /** Null while pending, and after the design was withdrawn. */
  rightsBasis: z.enum(RIGHTS_BASES).nullable(),
  isDesignWithdrawn: z.boolean(),
  /** Null when the fandom had no fills on the day that a bonus completed the round. */
  rankAtWin: z.int().nullable(),
  supporterCount: z.int(),
});
export type Campaign = z.output<typeof campaignSchema>;

const stationPhotoSchema = z.object({
  id: idSchema,
  url: z.string(),
  addedDate: dayKeySchema,
});
export type StationPhoto = z.output<typeof stationPhotoSchema>;

export const campaignDetailSchema = campaignSchema.extend({
  /** 1 is booked next. Null unless the campaign is pending. */
  queuePosition: z.int().nullable(),
  announcedDate: dayKeySchema.nullable(),
  target: z.int(),
  /** The KST days on which the round was open. */
  roundDayCount: z.int(),
  /** The caller's fills in this round. Null when signed out or without a fill. */
  ownAmount: z.int().nullable(),
  /** The round's points by source. */
  amounts: z.record(z.enum(GAUGE_ENTRY_KINDS), z.int()),
  photos: z.array(stationPhotoSchema),
  changes: z.array(
    z.object({
      version: z.int(),
      kind: z.enum(CAMPAIGN_CHANGE_KINDS),
      summary: z.object({ en: z.string(), ko: z.string() }),
      reason: z.string().nullable(),
      date: dayKeySchema,
    }),
  ),
});
export type CampaignDetail = z.output<typeof campaignDetailSchema>;

export const operatorCampaignSchema = campaignDetailSchema.extend({
  version: z.int(),
  licenceNote: z.string().nullable(),
});
export type OperatorCampaign = z.output<typeof operatorCampaignSchema>;

/** The `version` that the operator's form was loaded with. A write is refused once it is out of date. */
export const expectedVersionSchema = z.int().optional();

const stationNameOptions = { maxLength: MAX_STATION_NAME_LENGTH };

/** For the optional details, an empty value clears the stored one and an omitted value keeps it. */
export const announcementFieldsSchema = z.object({
  station: createTextSchema(stationNameOptions),
  stationKoreanName: createTextSchema({ ...stationNameOptions, allowsEmpty: true }).optional(),
  stationLines: z.array(z.enum(SUBWAY_LINES)).max(SUBWAY_LINES.length).optional(),
  location: createTextSchema({ maxLength: MAX_LOCATION_LENGTH, allowsEmpty: true }).optional(),
  startDate: dateInputSchema,
  endDate: dateInputSchema,
  designUrl: mediaUrlInputSchema.nullable(),
  rightsBasis: z.enum(RIGHTS_BASES),
  licenceNote: createTextSchema({
    maxLength: MAX_LICENCE_NOTE_LENGTH,
    isMultiline: true,
    allowsEmpty: true,
  }).optional(),
  fanAdConfirmed: confirmationInputSchema.optional(),
  reason: createOptionalTextSchema({ maxLength: MAX_REASON_LENGTH, isMultiline: true }),
  expectedVersion: expectedVersionSchema,
});
export type Announcement = z.output<typeof announcementFieldsSchema>;

interface DependentFields {
  startDate: DayKey;
  endDate: DayKey;
  /** Any non-null value counts, because the form validates before it uploads. */
  designUrl: unknown;
  rightsBasis: RightsBasis;
  licenceNote?: string;
}

/** The rules that involve more than one field, for both the endpoint and the form. */
export function refineAnnouncement(fields: DependentFields, context: z.RefinementCtx): void {
  const dayCount = countDaysBetween(fields.startDate, fields.endDate) + 1;
  if (dayCount < 1) addFieldIssue(context, { code: 'campaignEndsBeforeStart' }, 'endDate');
  if (dayCount > MAX_CAMPAIGN_DAYS)
    addFieldIssue(context, { code: 'campaignTooLong', max: MAX_CAMPAIGN_DAYS }, 'endDate');
  if (fields.designUrl === null && fields.rightsBasis !== 'textOnly')
    addFieldIssue(context, { code: 'campaignDesignRequired' }, 'designUrl');
  if (fields.rightsBasis === 'licensed' && fields.licenceNote === '')
    addFieldIssue(context, { code: 'campaignLicenceNoteRequired' }, 'licenceNote');
}
