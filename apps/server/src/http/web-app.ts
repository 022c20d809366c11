import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { idParamsSchema } from '@cheerline/shared/api/schemas';
import { getTranslator, resolveLanguage, type Translator } from '@cheerline/shared/copy';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { createDefaultPreview, renderPreviewTags, type LinkPreview, type LinkPreviews } from './link-preview';
import { PAGE_HEADERS } from './response-headers';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route answers browser navigation itself, instead of the web app. */
    handlesNavigation?: boolean;
  }
}

interface WebAppOptions {
  webDirectory: string;
  publicUrl: string;
  linkPreviews: LinkPreviews;
}

const FILE_OR_HEALTH_PATH = /^(\/health|\/\.well-known\/[^?]*|[^?]*\.\w+)(\?|$)/;
const APPLE_ASSOCIATION_PATH = '/.well-known/apple-app-site-association';
const CONTENT_HASH = /[.-][0-9a-f]{32}\b/;

/** The API and the web app share paths such as `/ranking`. Only browser navigation asks for HTML. */
function isPageNavigation(request: FastifyRequest): boolean {
  return (
    request.method === 'GET' &&
    request.headers.accept?.includes('text/html') === true &&
    !request.routeOptions.config.handlesNavigation &&
    !FILE_OR_HEALTH_PATH.test(request.url)
  );
}

export async function registerWebApp(
  app: FastifyInstance,
  { webDirectory, publicUrl, linkPreviews }: WebAppOptions,
): Promise<void> {
  const indexHtml = await readFile(path.join(webDirectory, 'index.html'), 'utf8');

  async function sendPage(
    request: FastifyRequest,
    reply: FastifyReply,
    loadPreview?: (translator: Translator) => Promise<LinkPreview>,
  ) {
    const translator = getTranslator(resolveLanguage(request.headers['accept-language']));
    // The page must load even without its preview; the app then shows its own error state.
    const preview =
      (await loadPreview?.(translator).catch(() => undefined)) ?? createDefaultPreview(translator);
    const html = indexHtml.replace(
      '</head>',
      () => `${renderPreviewTags(preview, translator, publicUrl)}</head>`,
    );
    return reply.headers(PAGE_HEADERS).send(html);
  }

  app.addHook('onRequest', (request, reply, done) => {
    if (isPageNavigation(request)) void sendPage(request, reply);
    else done();
  });

  // Preview crawlers often omit `Accept: text/html`, so shared links need explicit routes.
  const pageRouteOptions = { config: { handlesNavigation: true }, schema: { hide: true } };
  for (const route of ['/', '/invite/:code'])
    app.get(route, pageRouteOptions, (request, reply) => sendPage(request, reply));
  for (const [route, loadPreview] of Object.entries(linkPreviews)) {
    app.get(route, pageRouteOptions, (request, reply) =>
      sendPage(request, reply, async (translator) =>
        loadPreview(idParamsSchema.parse(request.params).id, translator),
      ),
    );
  }

  await app.register(async (files) => {
    files.addHook('onRequest', (request, reply, done) => {
      reply.header(
        'cache-control',
        CONTENT_HASH.test(request.url) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      done();
    });
    // iOS requires the JSON type for this file, which has no extension to derive it from.
    files.addHook('onSend', (request, reply, _payload, done) => {
      if (request.routeOptions.url === APPLE_ASSOCIATION_PATH) reply.type('application/json');
      done();
    });
    await files.register(fastifyStatic, {
      root: path.resolve(webDirectory),
      index: false,
      wildcard: false,
      serveDotFiles: true,
      preCompressed: true,
      cacheControl: false,
    });
  });
}
