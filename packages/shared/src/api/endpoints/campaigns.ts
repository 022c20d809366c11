import { defineEndpoints } from '../endpoint';

export const campaignEndpoints = defineEndpoints({});
