import { endpoints } from '@cheerline/shared/api';
import { buildPath } from '@cheerline/shared/api/client';
import { GAUGE_HEARTBEAT_INTERVAL_MS, gaugeProgressSchema } from '@cheerline/shared/api/endpoints/gauge';
import { fetch } from 'expo/fetch';
import { create } from 'zustand';
import { resolveServerUrl } from '../api/server-url';
import { openEventStream } from './event-stream';
import { advanceCachedGauge } from './gauge-cache';

/** Whether each artist's stream is delivering, by artist id. */
export const useGaugeStreamStore = create<Record<string, boolean>>(() => ({}));

const streamByArtist = new Map<string, { subscriberCount: number; close: () => void }>();

function openGaugeStream(artistId: string): () => void {
  const url = resolveServerUrl(buildPath(endpoints.streamGauge.path, { artistId }));
  return openEventStream({
    idleTimeoutMs: 2 * GAUGE_HEARTBEAT_INTERVAL_MS,
    connect: async (signal) => {
      const { ok, status, body } = await fetch(url, { signal, headers: { accept: 'text/event-stream' } });
      if (!ok || !body) throw new Error(`GET ${url} returned status ${status} instead of an event stream`);
      return body;
    },
    onData: (data) => {
      advanceCachedGauge(artistId, gaugeProgressSchema.parse(JSON.parse(data)));
      useGaugeStreamStore.setState({ [artistId]: true });
    },
    onDisconnect: () => useGaugeStreamStore.setState({ [artistId]: false }),
  });
}

/** Keeps the cached gauge current. An artist's subscribers share one stream. Returns the unsubscribe function. */
export function subscribeToGauge(artistId: string): () => void {
  const stream = streamByArtist.get(artistId) ?? { subscriberCount: 0, close: openGaugeStream(artistId) };
  streamByArtist.set(artistId, stream);
  stream.subscriberCount++;

  return () => {
    stream.subscriberCount--;
    if (stream.subscriberCount > 0) return;
    streamByArtist.delete(artistId);
    stream.close();
  };
}
