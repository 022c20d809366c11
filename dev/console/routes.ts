import { readFile } from 'node:fs/promises';
import { createNotFoundError } from '@cheerline/server/db/not-found';
import { getArtist } from '@cheerline/server/features/artists/artists';
import { hashEmail } from '@cheerline/server/features/auth/hashing';
import { findSession } from '@cheerline/server/features/auth/sessions';
import { runDueJobs } from '@cheerline/server/jobs/due-jobs';
import { drainJobQueue } from '@cheerline/server/jobs/worker';
import type { Server } from '@cheerline/server/server';
import { ApiError } from '@cheerline/shared/api';
import { amountInputSchema, emailInputSchema, idSchema } from '@cheerline/shared/api/schemas';
import { getDayEnd, toDayKey } from '@cheerline/shared/rules/calendar';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createFans, grantPoints } from '../create-fans';
import { issueAdReceipt } from '../stand-ins/ad-receipts';
import type { AdjustableClock } from '../stand-ins/clock';
import type { Outbox } from '../stand-ins/outbox';

const MAX_FAN_COUNT = 10_000;
const LOOPBACK_ADDRESS = /^(::1$|(::ffff:)?127\.)/;
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const createFansSchema = z.object({
  count: z.int().min(1).max(MAX_FAN_COUNT),
  points: z.int().min(0).optional(),
  artistId: idSchema.optional(),
  role: z.enum(['fan', 'operator']).optional(),
});

interface DevConsoleOptions {
  server: Server;
  outbox: Outbox;
  clock: AdjustableClock;
}

function toNewestFirstPage<Item>(items: Item[]) {
  return { items: items.toReversed(), nextCursor: null };
}

export const devConsolePlugin: FastifyPluginCallbackZod<DevConsoleOptions> = (
  app,
  { server, outbox, clock },
  done,
) => {
  const { context, pool } = server;

  function readClock() {
    const dayKey = toDayKey(clock.now());
    return { now: clock.now(), dayKey, nextMidnight: getDayEnd(dayKey) };
  }

  // The origin check stops a web page from reading sign-in codes through the developer's own browser.
  // A same-origin GET has no Origin header, so its Host header is checked instead.
  app.addHook('onRequest', ({ socket, headers }, _reply, next) => {
    const isLocalOrigin = LOOPBACK_ORIGIN.test(headers.origin ?? `http://${headers.host}`);
    next(
      LOOPBACK_ADDRESS.test(socket.remoteAddress ?? '') && isLocalOrigin ? undefined : createNotFoundError(),
    );
  });
  app.addHook('onRoute', (route) => {
    route.config = { handlesNavigation: true };
    route.schema = { ...route.schema, hide: true };
  });

  app.get('/dev', async (_request, reply) =>
    reply.type('text/html').send(await readFile(new URL('page.html', import.meta.url))),
  );
  app.get('/dev/page.js', async (_request, reply) =>
    reply.type('text/javascript').send(await readFile(new URL('page.js', import.meta.url))),
  );

  app.get(
    '/dev/mail',
    { schema: { querystring: z.object({ to: z.string().trim().toLowerCase().optional() }) } },
    ({ query }) => toNewestFirstPage(outbox.mail.filter((message) => !query.to || message.to === query.to)),
  );
  app.get('/dev/sms', () => toNewestFirstPage(outbox.sms));
  app.get('/dev/push', () => toNewestFirstPage(outbox.push));

  app.get('/dev/clock', readClock);
  app.post('/dev/clock', { schema: { body: z.object({ now: z.coerce.date() }) } }, async ({ body }) => {
    if (body.now > clock.now()) await clock.setTime(body.now);
    await runDueJobs(context);
    await drainJobQueue(context, pool);
    return readClock();
  });

  app.post('/dev/fans', { schema: { body: createFansSchema } }, async ({ body }) => {
    if (body.artistId !== undefined) await getArtist(context.db, body.artistId);
    return { items: await createFans(context, body.count, body), nextCursor: null };
  });
  app.post(
    '/dev/points',
    { schema: { body: z.object({ email: emailInputSchema, points: amountInputSchema }) } },
    async ({ body }) => {
      const user = await context.db
        .selectFrom('users')
        .select('id')
        .where('emailHash', '=', hashEmail(context.settings.secret, body.email))
        .executeTakeFirstOrThrow(createNotFoundError);
      await grantPoints(context, [user.id], body.points);
      return {};
    },
  );

  app.post('/dev/ad-receipts', async ({ headers }) => {
    const session = await findSession(context, headers.authorization?.split(' ')[1] ?? '');
    if (!session?.user) throw new ApiError(401, 'unauthorized');
    return { receipt: issueAdReceipt(session.user.id) };
  });
  done();
};
