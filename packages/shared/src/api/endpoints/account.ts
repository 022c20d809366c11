import { defineEndpoints } from '../endpoint';

export const accountEndpoints = defineEndpoints({});
