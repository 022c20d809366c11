import type { AppContext } from '../../context';

export const advanceCampaignStatuses: (context: AppContext) => Promise<void> = () => Promise.resolve();
