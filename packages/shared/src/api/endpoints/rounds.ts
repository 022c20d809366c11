import { defineEndpoints } from '../endpoint';

export const roundEndpoints = defineEndpoints({});
