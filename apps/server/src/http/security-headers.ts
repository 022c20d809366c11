import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { AppSettings } from '../settings';

export function createSecurityHeaderOptions({ publicUrl }: AppSettings): FastifyHelmetOptions {
  return {
    // Link previews and a web app on another origin load images from this server.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        // Picked photos and captured cards are `blob:` and `data:` URLs.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
  };
}
