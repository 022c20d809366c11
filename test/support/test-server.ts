import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createArtist } from '@cheerline/server/features/artists/create-artist';
import { runDueJobs } from '@cheerline/server/jobs/due-jobs';
import { drainJobQueue } from '@cheerline/server/jobs/worker';
import { createLogger } from '@cheerline/server/logger';
import { addHours } from 'date-fns/addHours';
import { createDevServer, type DevServerOptions } from '../../dev/create-dev-server';
import { createFan, createFans } from '../../dev/create-fans';
import { dropDatabase } from '../../dev/databases';
import { createFrozenClock } from '../../dev/stand-ins/clock';
import { createTestDatabase } from './template-database';

/** 12:00 KST on `START_DAY`. */
export const START_TIME = new Date('2030-03-10T03:00:00Z');
export const START_DAY = '2030-03-10';

/** Builds the real server on its own database. It does not listen or run jobs until `start` is called. */
export async function createTestServer(options: Partial<DevServerOptions> = {}) {
  const databaseUrl = await createTestDatabase(process.env.TEMPLATE_DATABASE_URL);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'cheerline-media-'));
  const clock = options.clock ?? createFrozenClock(START_TIME);
  const server = await createDevServer({
    databaseUrl,
    mediaDirectory,
    clock,
    publicUrl: 'https://cheerline.test',
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    ...options,
  });
  const { context, outbox } = server;
  const { db } = context;

  /** Sends an HTTP request. `caller` is any object with a `token`. */
  async function sendRequest(method, url, { caller, body, headers }: { caller?; body?; headers? } = {}) {
    const authorization = caller ? { authorization: `Bearer ${caller.token}` } : {};
    const response = await server.app.inject({
      method,
      url,
      payload: body,
      headers: { ...authorization, ...headers },
    });
    const isJson = String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }

  /** Moves the clock and runs the scheduled jobs that are then due. */
  async function advanceTo(instant) {
    await clock.setTime(new Date(instant));
    await runDueJobs(context);
  }

  return {
    ...server,
    db,
    clock,
    databaseUrl,
    mediaDirectory,
    sendRequest,
    advanceTo,
    advanceDays: (dayCount) => advanceTo(addHours(clock.now(), 24 * dayCount)),
    runQueuedJobs: () => drainJobQueue(context, server.pool),
    /** Sends a GET request and returns its body. */
    getJson: async (url, caller?) => (await sendRequest('GET', url, { caller })).body,
    createFan: (fanOptions?) => createFan(context, fanOptions),
    createFans: (count, fanOptions?) => createFans(context, count, fanOptions),
    createOperator: () => createFan(context, { role: 'operator' }),
    createArtist: (name = 'Mint Parade', details = {}) =>
      db
        .transaction()
        .execute((trx) =>
          createArtist(trx, { name, group: null, debutDate: '2021-05-17', ...details }, clock.now()),
        ),
    fillGauge: (fan, amount, idempotencyKey = randomUUID()) =>
      sendRequest('POST', '/gauge/fill', {
        caller: fan,
        headers: { 'idempotency-key': idempotencyKey },
        body: { artistId: fan.artistId, amount },
      }),
    /** Returns the code and link of the newest mail to `email`. */
    readMailedCredentials(email) {
      const { subject, text } = outbox.mail.findLast((message) => message.to === email);
      return { code: /\d{6}/.exec(subject)[0], linkToken: /linkToken=(\S+)/.exec(text)?.[1] };
    },
    async destroy() {
      await server.stop();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
