import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { onTestFinished, vi } from 'vitest';
import { createRunningClock } from '../../dev/stand-ins/clock';
import { startServerProcess } from '../support/server-process';
import { createTestServer } from '../support/test-server';

const ARTIST_COUNT = 5;
const FANS_PER_ARTIST = 100;
const CLIENT_COUNT = 40;
const RETRY_DELAY_MS = 20;
const MAX_ATTEMPTS_PER_FILL = 1500;

/** Starts two server processes on one database, with small targets so that rounds complete under load. */
export async function startCluster() {
  const database = await createTestServer({ clock: createRunningClock(new Date()) });
  const processes = [];
  onTestFinished(async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
    await database.destroy();
  });

  await database.db.insertInto('gaugeTargets').values({ target: 5000, reason: 'Fault test' }).execute();
  const fans = [];
  for (let index = 0; index < ARTIST_COUNT; index++) {
    fans.push(
      ...(await database.createFans(FANS_PER_ARTIST, {
        artistId: await database.createArtist(`Artist ${index}`),
        points: 1_000_000,
      })),
    );
  }

  async function startProcess(index) {
    processes[index] = await startServerProcess(['--import', 'tsx', 'dev/server.ts'], {
      DATABASE_URL: database.databaseUrl,
      MEDIA_DIRECTORY: database.mediaDirectory,
      SEED: 'none',
    });
  }
  await Promise.all([startProcess(0), startProcess(1)]);
  return { database, fans, processes, startProcess };
}

/** Sends fills until `stop` is called. Like the app, it retries an unanswered fill with the same key. */
export function startFillLoad({ fans, processes }) {
  const acknowledgedFills = [];
  let startedFillCount = 0;
  let retryCount = 0;
  let isStopping = false;

  async function sendFill(fillIndex) {
    const fan = fans[(fillIndex * 7919) % fans.length];
    const idempotencyKey = randomUUID();
    const body = { artistId: fan.artistId, amount: 1 + ((fillIndex * 31) % 97) };
    for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_FILL; attempt++) {
      const response = await processes[(fillIndex + attempt) % processes.length]
        .sendRequest('POST', '/gauge/fill', {
          caller: fan,
          body,
          headers: { 'idempotency-key': idempotencyKey },
        })
        .catch(() => null);
      if (response?.status === 200)
        return { userId: fan.id, idempotencyKey, ...body, receipt: response.body };
      if (response && response.status !== 503)
        throw new Error(`Unexpected fill response: ${JSON.stringify(response)}`);
      retryCount++;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`Fill ${idempotencyKey} was not acknowledged after ${MAX_ATTEMPTS_PER_FILL} attempts`);
  }

  async function runClient() {
    while (!isStopping) acknowledgedFills.push(await sendFill(startedFillCount++));
  }
  const clients = Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));

  async function stop() {
    isStopping = true;
    await clients;
    return { acknowledgedFills, retryCount };
  }
  onTestFinished(async () => void (await stop()));

  async function waitForFills(fillCount) {
    const expectedCount = acknowledgedFills.length + fillCount;
    await Promise.race([
      clients,
      vi.waitUntil(() => acknowledgedFills.length >= expectedCount, { timeout: 60_000, interval: 10 }),
    ]);
  }
  return { waitForFills, stop };
}

export function sumAmountsByKey(rows, getKey) {
  const sums = {};
  for (const row of rows) sums[getKey(row)] = (sums[getKey(row)] ?? 0) + row.amount;
  return sums;
}
