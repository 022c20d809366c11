import { defineEndpoints } from '../endpoint';

export const rankingEndpoints = defineEndpoints({});
