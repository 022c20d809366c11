import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { PassThrough, Readable, Writable } from 'node:stream';
import { buildApp } from '@cheerline/server/app';
import { createGaugeBroadcaster } from '@cheerline/server/features/gauge/broadcaster';
import { GAUGE_HEARTBEAT_INTERVAL_MS } from '@cheerline/shared/api/endpoints/gauge';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../support/api-test';
import { fillAsNewFan } from '../support/gauge';

const EMPTY_GAUGE = { round: 1, target: 1_000_000, filled: 0 };

function formatEvent(progress) {
  return `data: ${JSON.stringify({ ...EMPTY_GAUGE, ...progress })}`;
}

/** Returns a function that reads the next non-empty line, or `undefined` at the end of `input`. */
function createLineReader(input) {
  const lines = createInterface({ input })[Symbol.asyncIterator]();
  return async function readLine() {
    const { value } = await lines.next();
    return value === '' ? readLine() : value;
  };
}

/** Streams from a second app, which shares only the database with the one that takes the fills. */
async function openStream(server, artistId) {
  const app = await buildApp(server.context);
  onTestFinished(() => app.close());
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const { headers, body } = await fetch(`${url}/gauge/${artistId}/stream`);
  const readLine = createLineReader(Readable.fromWeb(body));
  return { app, headers, readLine, firstLine: await readLine() };
}

function createBroadcaster(server, maxWatcherCount?) {
  const broadcaster = createGaugeBroadcaster(server.context, maxWatcherCount);
  onTestFinished(broadcaster.close);
  return broadcaster;
}

test('a stream starts with the current gauge', async ({ server }) => {
  const artistId = await server.createArtist();
  await fillAsNewFan(server, artistId, 300);
  expect((await openStream(server, artistId)).firstLine).toBe(formatEvent({ filled: 300 }));
});

test("a stream carries another server's fill for its own artist only", async ({ server }) => {
  const artistId = await server.createArtist();
  const otherArtistId = await server.createArtist('Velvet Hour');
  const stream = await openStream(server, artistId);
  await fillAsNewFan(server, otherArtistId, 5);
  await fillAsNewFan(server, artistId, 1_000_200);
  expect(await stream.readLine()).toBe(formatEvent({ round: 2, filled: 200 }));
});

test('an idle stream gets a heartbeat and no repeated event', async ({ server }) => {
  const stream = await openStream(server, await server.createArtist());
  await server.clock.setTime(addMilliseconds(server.clock.now(), GAUGE_HEARTBEAT_INTERVAL_MS));
  expect(await stream.readLine()).toBe(': heartbeat');
});

test('a stream keeps the CORS and security headers', async ({ server }) => {
  const { headers } = await openStream(server, await server.createArtist());
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'text/event-stream',
    'access-control-allow-origin': '*',
    'x-content-type-options': 'nosniff',
  });
});

test('closing the server ends its streams', async ({ server }) => {
  const stream = await openStream(server, await server.createArtist());
  await stream.app.close();
  expect(await stream.readLine()).toBeUndefined();
});

test('an unknown artist has no stream', async ({ server }) => {
  expect((await server.sendRequest('GET', `/gauge/${randomUUID()}/stream`)).status).toBe(404);
});

test('a HEAD request is answered without opening a stream', async ({ server }) => {
  expect((await server.sendRequest('HEAD', `/gauge/${await server.createArtist()}/stream`)).status).toBe(200);
});

test('a watcher over the limit is refused until another disconnects', async ({ server }) => {
  const artistId = await server.createArtist();
  const broadcaster = createBroadcaster(server, 1);
  const firstStream = new PassThrough();
  broadcaster.addWatcher(artistId, EMPTY_GAUGE, () => firstStream);
  const addSecondWatcher = () => broadcaster.addWatcher(artistId, EMPTY_GAUGE, () => new PassThrough());

  expect(addSecondWatcher).toThrow('serverBusy');
  await once(firstStream.destroy(), 'close');
  expect(addSecondWatcher).not.toThrow();
});

test('a reader whose buffer is full is disconnected', async ({ server }) => {
  const artistId = await server.createArtist();
  const stalledStream = new Writable({ highWaterMark: 64, write() {} });
  createBroadcaster(server).addWatcher(artistId, EMPTY_GAUGE, () => stalledStream);
  expect(stalledStream.destroyed).toBe(false);

  await Promise.all([once(stalledStream, 'close'), fillAsNewFan(server, artistId, 300)]);
  expect(stalledStream.destroyed).toBe(true);
});

test('a stream resumes after its polls have failed', async ({ server }) => {
  const artistId = await server.createArtist();
  const stream = await openStream(server, artistId);
  const logWarning = vi.spyOn(server.context.logger, 'warn');

  await sql`alter table gauges rename to unavailable_gauges`.execute(server.db);
  await vi.waitFor(() => expect(logWarning).toHaveBeenCalled(), { timeout: 20_000 });
  await sql`alter table unavailable_gauges rename to gauges`.execute(server.db);

  await fillAsNewFan(server, artistId, 300);
  expect(await stream.readLine()).toBe(formatEvent({ filled: 300 }));
});
