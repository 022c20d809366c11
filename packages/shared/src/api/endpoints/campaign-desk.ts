import { z } from 'zod';
import { CAMPAIGN_STATUSES, MAX_STATION_PHOTOS } from '../../rules/campaigns';
import { defineEndpoints } from '../endpoint';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema, reasonInputSchema } from '../schemas';
import {
  announcementFieldsSchema,
  campaignSchema,
  expectedVersionSchema,
  operatorCampaignSchema,
  refineAnnouncement,
} from './campaign-schemas';
import { mediaUrlInputSchema } from './media';

export const campaignDeskEndpoints = defineEndpoints({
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
