import type { campaignDeskEndpoints } from '@cheerline/shared/api/endpoints/campaign-desk';
import type { campaignEndpoints } from '@cheerline/shared/api/endpoints/campaigns';
import { formatBooking } from '@cheerline/shared/copy/campaign-text';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import type { LinkPreviews } from '../../http/link-preview';
import { announceCampaign } from './announce';
import { getCampaign, getOperatorCampaign } from './detail';
import { createForecastReader } from './forecast';
import { getCampaignOverview, listCampaigns } from './lists';
import { requeueCampaign } from './requeue';
import { getCampaignRow } from './select-campaigns';
import { addStationPhotos, removeStationPhoto } from './station-photos';
import { listTickets } from './tickets';
import { findUnseenWin, markWinSeen } from './unseen-wins';

function createDeskHandlers(context: AppContext): Handlers<typeof campaignDeskEndpoints> {
  const getForecast = createForecastReader(context);
  return {
    getCampaignForecast: ({ query }) => getForecast(query),
    listOperatorCampaigns: ({ query }) => listCampaigns(context, { ...query, includesHiddenArtists: true }),
    getOperatorCampaign: ({ params }) => getOperatorCampaign(context, params.id),
    announceCampaign: async ({ user, params, body }) => {
      await announceCampaign(context, { operatorId: user.id, campaignId: params.id, ...body });
      return getOperatorCampaign(context, params.id);
    },
    requeueCampaign: async ({ user, params, body }) => {
      await requeueCampaign(context, { operatorId: user.id, campaignId: params.id, ...body });
      return getOperatorCampaign(context, params.id);
    },
    addStationPhotos: async ({ user, params, body }) => {
      await addStationPhotos(context, { operatorId: user.id, campaignId: params.id, ...body });
      return getOperatorCampaign(context, params.id);
    },
    removeStationPhoto: async ({ user, params: { id, photoId } }) => {
      await removeStationPhoto(context, { operatorId: user.id, campaignId: id, photoId });
      return getOperatorCampaign(context, id);
    },
  };
}

export function createCampaignHandlers(context: AppContext): Handlers<typeof campaignEndpoints> {
  return {
    listCampaigns: ({ query }) => listCampaigns(context, query),
    getCampaign: ({ user, params }) => getCampaign(context, params.id, user?.id ?? null),
    getCampaignOverview: ({ params }) => getCampaignOverview(context, params.id),
    listTickets: ({ user, query }) => listTickets(context, user.id, query),
    getUnseenWin: async ({ user }) => ({ win: await findUnseenWin(context.db, user.id) }),
    markWinSeen: async ({ user, params }) => {
      await markWinSeen(context.db, user.id, params.id);
      return {};
    },
    ...createDeskHandlers(context),
  };
}

export function createCampaignLinkPreviews(context: AppContext): LinkPreviews {
  return {
    '/ad/:id': async (campaignId, translator) => {
      const campaign = await getCampaignRow(context.db, campaignId);
      const booking = formatBooking(translator, campaign);
      const descriptionKey = booking === null ? 'campaigns.previewPending' : 'campaigns.previewBooked';
      return {
        title: translator.t('campaigns.previewTitle', { name: campaign.artistName }),
        description: translator.t(descriptionKey, { round: campaign.round, booking }),
        imageUrl: campaign.designUrl,
      };
    },
  };
}
