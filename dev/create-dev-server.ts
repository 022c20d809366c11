import { createDirectoryMediaStore } from '@cheerline/server/adapters/directory-media-store';
import type { Ports } from '@cheerline/server/ports';
import { createServer } from '@cheerline/server/server';
import type { Logger } from 'pino';
import { devConsolePlugin } from './console/routes';
import { devAdReceiptVerifier } from './stand-ins/ad-receipts';
import type { AdjustableClock } from './stand-ins/clock';
import { createOutboxSenders } from './stand-ins/outbox';

export interface DevServerOptions {
  databaseUrl: string;
  publicUrl: string;
  mediaDirectory: string;
  webDirectory?: string;
  clock: AdjustableClock;
  logger: Logger;
  /** Replaces individual stand-ins. `undefined` removes an optional port. */
  ports?: Partial<Ports>;
}

/** Builds the real server with stand-in ports and the dev console. */
export async function createDevServer({
  databaseUrl,
  publicUrl,
  mediaDirectory,
  webDirectory,
  clock,
  logger,
  ports,
}: DevServerOptions) {
  const { outbox, ...senders } = createOutboxSenders();
  const server = await createServer({
    databaseUrl,
    logger,
    ports: {
      ...senders,
      clock,
      adReceipts: devAdReceiptVerifier,
      media: await createDirectoryMediaStore(mediaDirectory),
      ...ports,
    },
    settings: {
      publicUrl,
      webDirectory,
      secret: 'cheerline-dev-secret-not-for-production',
      operatorName: 'Cheerline Dev',
      operatorContact: 'help@cheerline.test',
      trustedProxies: [],
    },
  });
  await server.app.register(devConsolePlugin, { server, outbox, clock });
  return { ...server, outbox };
}
