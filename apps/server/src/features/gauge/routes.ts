import type { OutgoingHttpHeaders } from 'node:http';
import type { gaugeEndpoints } from '@cheerline/shared/api/endpoints/gauge';
import { calculatePercent } from '@cheerline/shared/rules/gauge';
import type { FastifyReply } from 'fastify';
import type { AppContext } from '../../context';
import { createNotFoundError } from '../../db/not-found';
import type { Handlers } from '../../http/handlers';
import { createDefaultPreview, type LinkPreviews } from '../../http/link-preview';
import { getArtist } from '../artists/artists';
import type { GaugeBroadcaster } from './broadcaster';
import { getGauge, readProgressByArtist } from './gauge';

/** Takes the response over from Fastify, so that an event costs one socket write and no stream pipeline. */
function openEventStream(reply: FastifyReply) {
  reply.hijack();
  // Chunk framing would turn each event into four buffers. Without it, the body ends with the connection.
  reply.raw.removeHeader('transfer-encoding');
  return reply.raw.writeHead(200, {
    // Includes the CORS and security headers.
    ...(reply.getHeaders() as OutgoingHttpHeaders),
    connection: 'close',
    'content-type': 'text/event-stream',
    'cache-control': 'no-store, no-transform',
    // Disables response buffering in nginx.
    'x-accel-buffering': 'no',
  });
}

export function createGaugeHandlers(
  context: AppContext,
  broadcaster: GaugeBroadcaster,
): Handlers<typeof gaugeEndpoints> {
  return {
    getGauge: ({ params }) => getGauge(context, params.artistId),
    streamGauge: async ({ params: { artistId }, request, reply }) => {
      const progress = (await readProgressByArtist(context.db, [artistId])).get(artistId);
      if (!progress) throw createNotFoundError();
      // Fastify routes HEAD to this handler too, and a HEAD response has no body to stream.
      if (request.method === 'HEAD') return reply.type('text/event-stream').send();
      broadcaster.addWatcher(artistId, progress, () => openEventStream(reply));
    },
  };
}

export function createGaugeLinkPreviews(context: AppContext): LinkPreviews {
  return {
    '/artist/:id': async (artistId, translator) => {
      const { t } = translator;
      const { name, imageUrl, status } = await getArtist(context.db, artistId);
      if (status === 'hidden') return createDefaultPreview(translator);
      const gauge = await getGauge(context, artistId);
      return {
        title: t('gauge.previewTitle', { name, percent: calculatePercent(gauge) }),
        description: t('common.everyGaugeWins'),
        imageUrl,
      };
    },
  };
}
