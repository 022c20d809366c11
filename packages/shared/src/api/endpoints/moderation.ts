import { defineEndpoints } from '../endpoint';

export const moderationEndpoints = defineEndpoints({});
