import type { SeedState } from './state';

export const seedBoard: (state: SeedState) => Promise<void> = () => Promise.resolve();
