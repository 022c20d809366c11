import { defineEndpoints } from '../endpoint';

export const boardEndpoints = defineEndpoints({});
