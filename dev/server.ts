import { createLogger } from '@cheerline/server/logger';
import { runEntryPoint, stopOnSignal } from '@cheerline/server/process-lifecycle';
import { createDevServer } from './create-dev-server';
import { createDatabaseIfMissing } from './databases';
import { readDevEnvironment } from './environment';
import { seedEmptyDatabase } from './seed';
import { openPersistentClock } from './stand-ins/clock';
import { formatStartupMessage } from './startup-message';

runEntryPoint(async () => {
  const environment = readDevEnvironment();
  const logger = createLogger(environment.LOG_LEVEL);
  await createDatabaseIfMissing(environment.DATABASE_URL);

  const clock = await openPersistentClock(environment.DATABASE_URL, logger);
  const server = await createDevServer({
    databaseUrl: environment.DATABASE_URL,
    publicUrl: environment.appUrl,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    webDirectory: environment.WEB_DIRECTORY,
    clock,
    logger,
  });
  if (environment.SEED === 'sample') await seedEmptyDatabase(server);
  await server.start({ host: environment.LAN_HOST ? '0.0.0.0' : '127.0.0.1', port: environment.PORT });
  stopOnSignal(async () => {
    await server.stop();
    await clock.close();
  });

  console.log(formatStartupMessage(environment, process.argv.includes('--with-expo')));
});
