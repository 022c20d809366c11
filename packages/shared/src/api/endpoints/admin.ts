import { defineEndpoints } from '../endpoint';

export const adminEndpoints = defineEndpoints({});
