import { z } from 'zod';
import { CAMPAIGN_STATUSES, FORECAST_DAYS, MAX_STATION_PHOTOS } from '../../rules/campaigns';
import { defineEndpoints } from '../endpoint';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema, reasonInputSchema } from '../schemas';
import { artistSummarySchema } from './artists';
import {
  announcementFieldsSchema,
  campaignSchema,
  expectedVersionSchema,
  operatorCampaignSchema,
  refineAnnouncement,
} from './campaign-schemas';
import { gaugeProgressSchema } from './gauge';
import { mediaUrlInputSchema } from './media';

const gaugeForecastSchema = gaugeProgressSchema.extend({
  artist: artistSummarySchema,
  dailyPace: z.number(),
  daysToFinish: z.int(),
  /** The rounds that this pace completes within the forecast period. */
  adCount: z.int(),
});
export type GaugeForecast = z.output<typeof gaugeForecastSchema>;

const forecastSchema = createPageSchema(gaugeForecastSchema).extend({
  pendingCount: z.int(),
  /** Included in `pendingCount`. */
  overdueCount: z.int(),
  scheduledCount: z.int(),
  /** The sum of `adCount` over every page. */
  expectedAdCount: z.int(),
});
export type Forecast = z.output<typeof forecastSchema>;

export const campaignDeskEndpoints = defineEndpoints({
  getCampaignForecast: {
    method: 'GET',
    path: '/admin/forecast',
    summary: `Counts the ads owed, and lists the gauges likely to complete within ${FORECAST_DAYS} days`,
    access: 'operator',
    query: pageQuerySchema,
    response: forecastSchema,
  },
  listOperatorCampaigns: {
    method: 'GET',
    path: '/admin/campaigns',
    summary: 'Lists the campaigns in one status, including those of hidden artists',
    access: 'operator',
    query: pageQuerySchema.extend({ status: z.enum(CAMPAIGN_STATUSES).default('pending') }),
    response: createPageSchema(campaignSchema),
  },
  getOperatorCampaign: {
    method: 'GET',
    path: '/admin/campaigns/:id',
    summary: 'Returns one campaign with its version and private licence note',
    access: 'operator',
    params: idParamsSchema,
    response: operatorCampaignSchema,
  },
  announceCampaign: {
    method: 'PUT',
    path: '/admin/campaigns/:id',
    summary:
      "Announces an ad's station, dates and design. Changing announced details needs a public `reason`",
    access: 'operator',
    params: idParamsSchema,
    body: announcementFieldsSchema.superRefine(refineAnnouncement),
    response: operatorCampaignSchema,
  },
  requeueCampaign: {
    method: 'POST',
    path: '/admin/campaigns/:id/requeue',
    summary: 'Returns a refused or pulled ad to pending, with a public reason',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ reason: reasonInputSchema, expectedVersion: expectedVersionSchema }),
    response: operatorCampaignSchema,
  },
  addStationPhotos: {
    method: 'POST',
    path: '/admin/campaigns/:id/photos',
    summary: 'Adds photos from the station to an ad that has started',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ urls: z.array(mediaUrlInputSchema).min(1).max(MAX_STATION_PHOTOS) }),
    response: operatorCampaignSchema,
  },
  removeStationPhoto: {
    method: 'DELETE',
    path: '/admin/campaigns/:id/photos/:photoId',
    summary: 'Removes a station photo and its file',
    access: 'operator',
    params: idParamsSchema.extend({ photoId: idSchema }),
    response: operatorCampaignSchema,
  },
});
