import type { SeedState } from './state';

export const seedCampaigns: (state: SeedState) => Promise<void> = () => Promise.resolve();
