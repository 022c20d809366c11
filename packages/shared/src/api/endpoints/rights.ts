import { defineEndpoints } from '../endpoint';

export const rightsEndpoints = defineEndpoints({});
