import { z } from 'zod';
import { CAMPAIGN_STATUSES } from '../../rules/campaigns';
import { defineEndpoints } from '../endpoint';
import { createPageSchema, emptyResponseSchema, idParamsSchema, idSchema, pageQuerySchema } from '../schemas';
import { campaignDeskEndpoints } from './campaign-desk';
import { campaignDetailSchema, campaignSchema } from './campaign-schemas';

const ticketSchema = campaignSchema.extend({ ownAmount: z.int() });
export type Ticket = z.output<typeof ticketSchema>;

const campaignOverviewSchema = z.object({
  /** The ads that are on screen, or else the one that ended last. */
  latest: z.array(campaignSchema),
  /** Scheduled ads, then pending ones. */
  upcoming: z.array(campaignSchema),
  hasMoreUpcoming: z.boolean(),
});
export type CampaignOverview = z.output<typeof campaignOverviewSchema>;

const unseenWinSchema = z.object({
  campaignId: idSchema,
  /** The unseen wins of the same fandom, up to and including this one. */
  winCount: z.int(),
});
export type UnseenWin = z.output<typeof unseenWinSchema>;

export const campaignEndpoints = defineEndpoints({
  listCampaigns: {
    method: 'GET',
    path: '/campaigns',
    summary: 'Lists ads, newest win first. With `status`, in booking order or by date',
    access: 'public',
    query: pageQuerySchema.extend({
      artistId: idSchema.or(z.literal('').transform(() => undefined)).optional(),
      status: z.enum(CAMPAIGN_STATUSES).optional(),
    }),
    response: createPageSchema(campaignSchema),
  },
  getCampaign: {
    method: 'GET',
    path: '/campaigns/:id',
    summary: "Returns one ad with its round's figures, station photos and changes",
    access: 'public',
    params: idParamsSchema,
    response: campaignDetailSchema,
  },
  getCampaignOverview: {
    method: 'GET',
    path: '/artists/:id/campaign-overview',
    summary: "Returns a fandom's latest ad and the next ones that it is owed",
    access: 'public',
    params: idParamsSchema,
    response: campaignOverviewSchema,
  },
  listTickets: {
    method: 'GET',
    path: '/me/tickets',
    summary: 'Lists the completed rounds that the caller filled, newest first',
    access: 'fan',
    query: pageQuerySchema,
    response: createPageSchema(ticketSchema),
  },
  getUnseenWin: {
    method: 'GET',
    path: '/me/wins/unseen',
    summary: 'Returns the next win that the caller has not been shown',
    access: 'fan',
    response: z.object({ win: unseenWinSchema.nullable() }),
  },
  markWinSeen: {
    method: 'PUT',
    path: '/me/wins/:id/seen',
    summary: "Marks a campaign's win, and the same fandom's earlier wins, as shown",
    access: 'fan',
    allowsSuspended: true,
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  ...campaignDeskEndpoints,
});
