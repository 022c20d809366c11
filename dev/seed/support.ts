import type { SeedState } from './state';

export const seedSupport: (state: SeedState) => Promise<void> = () => Promise.resolve();
