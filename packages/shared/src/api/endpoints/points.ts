import { defineEndpoints } from '../endpoint';

export const pointEndpoints = defineEndpoints({});
