import { createLogger } from '@cheerline/server/logger';
import { runEntryPoint, stopOnSignal } from '@cheerline/server/process-lifecycle';
import { createDevServer } from './create-dev-server';
import { createDatabaseIfMissing } from './databases';
import { readDevEnvironment } from './environment';
import { seedEmptyDatabase } from './seed';
import { SAMPLE_FAN_EMAIL, SAMPLE_OPERATOR_EMAIL } from './seed/fandoms';
import { openPersistentClock } from './stand-ins/clock';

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

  const sampleAccounts =
    environment.SEED === 'sample' ? `${SAMPLE_FAN_EMAIL}, ${SAMPLE_OPERATOR_EMAIL} or ` : '';
  console.log(`
Cheerline is running.
  App          ${environment.appUrl}
  API          ${environment.apiUrl}
  Dev console  http://localhost:${environment.PORT}/dev
Sign in with ${sampleAccounts}any new address, and read the code in the dev console.
`);
});
