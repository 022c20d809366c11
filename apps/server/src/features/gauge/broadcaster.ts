import { finished, type Writable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { ApiError } from '@cheerline/shared/api';
import { GAUGE_HEARTBEAT_INTERVAL_MS } from '@cheerline/shared/api/endpoints/gauge';
import { isGaugeAhead, type GaugeProgress } from '@cheerline/shared/rules/gauge';
import type { AppContext } from '../../context';
import { readProgressByArtist } from './gauge';

/** Each poll costs one socket write per watcher, so this is as long as a one-second update allows. */
const POLL_INTERVAL_MS = 700;
/** A query on a dead connection can hang for minutes, so the next poll stops waiting for it. */
const POLL_TIMEOUT_MS = 10_000;
const MAX_WATCHER_COUNT = 10_000;
const RETRY_AFTER_SECONDS = 30;
const HEARTBEAT = Buffer.from(': heartbeat\n\n');

interface Watcher {
  stream: Writable;
  sentProgress: GaugeProgress;
  lastWriteMs: number;
}

function serializeEvent(progress: GaugeProgress): Buffer {
  return Buffer.from(`data: ${JSON.stringify(progress)}\n\n`);
}

/** Disconnects a reader whose buffer is full, which bounds the memory per watcher. */
function writeToWatcher(watcher: Watcher, chunk: Buffer, nowMs: number): void {
  watcher.lastWriteMs = nowMs;
  if (!watcher.stream.write(chunk)) watcher.stream.destroy();
}

function broadcastProgress(watchers: Iterable<Watcher>, progress: GaugeProgress, nowMs: number): void {
  let event: Buffer | undefined;
  for (const watcher of watchers) {
    if (isGaugeAhead(progress, watcher.sentProgress)) {
      event ??= serializeEvent(progress);
      watcher.sentProgress = progress;
      writeToWatcher(watcher, event, nowMs);
    } else if (nowMs - watcher.lastWriteMs >= GAUGE_HEARTBEAT_INTERVAL_MS) {
      writeToWatcher(watcher, HEARTBEAT, nowMs);
    }
  }
}

/**
 * Streams gauges to this process's watchers. Polling sees the writes of every process, coalesces them, and adds
 * nothing to the fill transaction, where NOTIFY would serialize commits on a global lock.
 */
export function createGaugeBroadcaster(
  { db, clock, logger }: AppContext,
  maxWatcherCount = MAX_WATCHER_COUNT,
) {
  const watchersByArtist = new Map<string, Set<Watcher>>();
  let watcherCount = 0;
  let isPolling = false;
  let isClosed = false;

  async function pollGauges(): Promise<void> {
    const progressByArtist = await readProgressByArtist(db, [...watchersByArtist.keys()]);
    const nowMs = clock.now().getTime();
    for (const [artistId, progress] of progressByArtist)
      broadcastProgress(watchersByArtist.get(artistId) ?? [], progress, nowMs);
  }

  /** A failed poll sends no heartbeat, so clients leave a process that has lost its database for long. */
  async function pollWhileWatched(): Promise<void> {
    isPolling = true;
    let isFailing = false;
    while (watcherCount > 0 && !isClosed) {
      try {
        await Promise.race([pollGauges(), setTimeout(POLL_TIMEOUT_MS, undefined, { ref: false })]);
        isFailing = false;
      } catch (error) {
        if (!isFailing) logger.warn({ err: error }, 'Gauge poll failed');
        isFailing = true;
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
    isPolling = false;
  }

  /** Calls `openStream` only when the watcher is accepted, so that a refusal can be an ordinary error response. */
  function addWatcher(artistId: string, progress: GaugeProgress, openStream: () => Writable): void {
    if (isClosed || watcherCount >= maxWatcherCount)
      throw new ApiError(503, 'serverBusy', { retryAfterSeconds: RETRY_AFTER_SECONDS });

    const watcher = { stream: openStream(), sentProgress: progress, lastWriteMs: clock.now().getTime() };
    const watchers = watchersByArtist.get(artistId) ?? new Set();
    watchersByArtist.set(artistId, watchers.add(watcher));
    watcherCount++;
    // Unlike a `close` listener, `finished` also reports a client that disconnected before this call.
    finished(watcher.stream, { readable: false }, () => {
      watcherCount--;
      watchers.delete(watcher);
      if (watchers.size === 0) watchersByArtist.delete(artistId);
    });

    watcher.stream.write(serializeEvent(progress));
    if (!isPolling) void pollWhileWatched();
  }

  function close(): void {
    isClosed = true;
    for (const watchers of watchersByArtist.values()) {
      // `end` alone would wait for a stalled reader.
      for (const { stream } of watchers) stream.end().destroy();
    }
    watchersByArtist.clear();
  }

  return { addWatcher, close };
}

export type GaugeBroadcaster = ReturnType<typeof createGaugeBroadcaster>;
