import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { createTextSchema, emptyResponseSchema } from '../schemas';

const MAX_PUSH_TOKEN_LENGTH = 1024;

export const notificationEndpoints = defineEndpoints({
  setPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: "Stores this device's push token, or removes it when `token` is null",
    access: 'fan',
    allowsSuspended: true,
    body: z.object({ token: createTextSchema({ maxLength: MAX_PUSH_TOKEN_LENGTH }).nullable() }),
    response: emptyResponseSchema,
  },
});
