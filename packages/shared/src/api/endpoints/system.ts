import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { dayKeySchema, timestampSchema } from '../schemas';

export const systemEndpoints = defineEndpoints({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Returns 200 once the database answers',
    access: 'public',
    response: z.object({ dayKey: dayKeySchema, serverTime: timestampSchema }),
  },
  getFeatures: {
    method: 'GET',
    path: '/features',
    summary: 'Lists which optional providers this server has',
    access: 'public',
    response: z.object({ sms: z.boolean(), push: z.boolean(), rewardedAds: z.boolean() }),
  },
  getOpenApiDocument: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Returns this OpenAPI document',
    access: 'public',
  },
});
