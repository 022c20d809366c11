import { publishNotification } from '@cheerline/server/features/notifications/publish';

export function queueNotification(server, audience, title = 'News') {
  return server.db.transaction().execute((trx) =>
    publishNotification(trx, {
      audience,
      title: { en: title, ko: '소식' },
      body: { en: 'Details', ko: '내용' },
      link: '/notices',
      createdAt: server.clock.now(),
    }),
  );
}

/** Publishes a notification and runs its delivery jobs. */
export async function notifyAudience(server, audience, title?) {
  await queueNotification(server, audience, title);
  await server.runQueuedJobs();
}

export function notifyFan(server, fan, title?) {
  return notifyAudience(server, { type: 'user', userId: fan.id }, title);
}
