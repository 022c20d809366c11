import { fileURLToPath } from 'node:url';
import { createDirectoryMediaStore } from './adapters/directory-media-store';
import { createSmtpMailSender } from './adapters/smtp-mail-sender';
import { systemClock } from './adapters/system-clock';
import { serveMetrics } from './http/metrics';
import { createLogger } from './logger';
import { runEntryPoint, stopOnSignal } from './process-lifecycle';
import { createServer } from './server';
import { parseEnvironment, serverEnvironmentSchema } from './settings';

runEntryPoint(async () => {
  const environment = parseEnvironment(serverEnvironmentSchema, process.env);
  const server = await createServer({
    databaseUrl: environment.DATABASE_URL,
    logger: createLogger(environment.LOG_LEVEL),
    ports: {
      clock: systemClock,
      mail: createSmtpMailSender(environment.SMTP_URL, environment.MAIL_FROM),
      media: await createDirectoryMediaStore(environment.MEDIA_DIRECTORY),
    },
    settings: {
      publicUrl: environment.PUBLIC_URL,
      secret: environment.APP_SECRET,
      operatorName: environment.OPERATOR_NAME,
      operatorContact: environment.OPERATOR_CONTACT,
      trustedProxies: environment.TRUSTED_PROXIES,
      webDirectory: fileURLToPath(new URL('web', import.meta.url)),
    },
  });
  if (environment.METRICS_PORT !== undefined) {
    await serveMetrics(server.app, server.pool, {
      host: environment.METRICS_HOST,
      port: environment.METRICS_PORT,
    });
  }
  await server.start({ host: environment.HOST, port: environment.PORT });
  stopOnSignal(server.stop);
});
