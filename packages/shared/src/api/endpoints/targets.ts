import { defineEndpoints } from '../endpoint';

export const targetEndpoints = defineEndpoints({});
