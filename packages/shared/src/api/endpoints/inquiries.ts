import { defineEndpoints } from '../endpoint';

export const inquiryEndpoints = defineEndpoints({});
