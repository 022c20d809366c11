import { defineEndpoints } from '../endpoint';

export const policyEndpoints = defineEndpoints({});
