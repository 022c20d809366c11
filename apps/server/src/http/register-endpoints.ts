import { endpoints, type Endpoints } from '@cheerline/shared/api';
import type { Endpoint } from '@cheerline/shared/api/endpoint';
import { resolveLanguage } from '@cheerline/shared/copy';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type { AppContext } from '../context';
import type { RequestLimiters } from '../features/auth/request-limiter';
import { authorizeRequest, type RequestIdentity } from './authorize';
import { registerGracefulClose } from './graceful-close';
import type { Handlers } from './handlers';

declare module 'fastify' {
  interface FastifyRequest {
    identity: RequestIdentity | null;
  }
}

function toRouteSchema(name: string, endpoint: Endpoint): FastifySchema {
  return {
    operationId: name,
    summary: endpoint.summary,
    tags: [endpoint.access],
    security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
    // Fastify warns about a schema key whose value is undefined.
    ...(endpoint.params && { params: endpoint.params }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.headers && { headers: endpoint.headers }),
    ...(endpoint.body && { body: endpoint.body }),
    ...(endpoint.response && { response: { 200: endpoint.response } }),
  };
}

interface EndpointDependencies {
  context: AppContext;
  limiters: RequestLimiters;
  handlers: Handlers<Endpoints>;
}

export function registerEndpoints(
  app: FastifyInstance,
  { context, limiters, handlers }: EndpointDependencies,
): void {
  const trackHandler = registerGracefulClose(app);
  app.decorateRequest('identity', null);

  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    // `Handlers<Endpoints>` checks each handler against its endpoint; the loop erases that pairing.
    const handleRequest = handlers[name as keyof Endpoints] as (input: unknown) => unknown;
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      // Only reads return bodies that are large enough to be worth compressing.
      ...((endpoint.method !== 'GET' || !endpoint.response) && { compress: false }),
      schema: toRouteSchema(name, endpoint),
      // `onRequest` runs before the body is read, so an unauthorized upload is never buffered.
      onRequest: async (request) => {
        request.identity = await authorizeRequest(context, limiters, endpoint, request);
      },
      handler: (request, reply) =>
        trackHandler(
          handleRequest({
            tokenHash: request.identity?.tokenHash,
            session: request.identity?.session,
            user: request.identity?.user,
            params: request.params,
            query: request.query,
            headers: request.headers,
            body: request.body,
            language: resolveLanguage(request.raw.headers['accept-language']),
            request,
            reply,
          }),
        ),
    });
  }
}
