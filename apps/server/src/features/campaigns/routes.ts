import type { campaignEndpoints } from '@cheerline/shared/api/endpoints/campaigns';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import type { LinkPreviews } from '../../http/link-preview';

export const createCampaignHandlers: (context: AppContext) => Handlers<typeof campaignEndpoints> = () => ({});

export const createCampaignLinkPreviews: (context: AppContext) => LinkPreviews = () => ({});
