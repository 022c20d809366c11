import { DAY_KEY_HEADER, SERVER_TIME_HEADER } from '@cheerline/shared/api/headers';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import type { FastifyInstance } from 'fastify';
import type { Clock } from '../ports';

const DEFAULT_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** The headers of an HTML page. Picked photos and captured cards are `blob:` and `data:` URLs. */
export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'self'",
    "img-src 'self' data: blob:",
    "connect-src 'self' data: blob:",
    "style-src 'self' 'unsafe-inline'",
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; '),
  'cross-origin-opener-policy': 'same-origin',
  'permissions-policy': 'microphone=(), geolocation=()',
  // A sign-in link carries its token in the URL.
  'referrer-policy': 'no-referrer',
  'x-frame-options': 'DENY',
};

/** Sets the headers of every response. They are constants, as @fastify/helmet rebuilds its policy per request. */
export function registerResponseHeaders(app: FastifyInstance, clock: Clock): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    const now = clock.now();
    reply.header(SERVER_TIME_HEADER, now.toISOString()).header(DAY_KEY_HEADER, toDayKey(now));
    done();
  });
}
