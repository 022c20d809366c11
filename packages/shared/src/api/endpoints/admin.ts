import { z } from 'zod';
import { QUEUE_COUNT_CAP } from '../../rules/capped-count';
import { defineEndpoints } from '../endpoint';
import { dayKeySchema } from '../schemas';

const adminOverviewSchema = z.object({
  waitingCounts: z.object({
    artistRequests: z.int(),
    campaigns: z.int(),
    reports: z.int(),
    rightsRequests: z.int(),
    inquiries: z.int(),
  }),
  /** The oldest day whose close is late. */
  lateCloseDay: dayKeySchema.nullable(),
});
export type AdminOverview = z.output<typeof adminOverviewSchema>;

export const adminEndpoints = defineEndpoints({
  getAdminOverview: {
    method: 'GET',
    path: '/admin/overview',
    summary: `Counts what waits in each queue, up to ${QUEUE_COUNT_CAP}, and reports a late daily close`,
    access: 'operator',
    response: adminOverviewSchema,
  },
});
