import type { SeedState } from './state';

export const seedRights: (state: SeedState) => Promise<void> = () => Promise.resolve();
