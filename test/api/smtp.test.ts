import { createSmtpMailSender } from '@cheerline/server/adapters/smtp-mail-sender';
import { expect, onTestFinished, test } from 'vitest';
import { requestSignIn, verifySignIn } from '../support/accounts';
import { startSmtpServer } from '../support/smtp-server';
import { createTestServer } from '../support/test-server';

async function startServers(host) {
  const smtp = await startSmtpServer({ host });
  const server = await createTestServer({
    ports: { mail: createSmtpMailSender(smtp.url, 'Cheerline <mail@cheerline.test>') },
  });
  onTestFinished(async () => {
    await Promise.all([server.destroy(), smtp.stop()]);
  });
  return { smtp, server };
}

test('a Korean mail delivered over SMTP carries a working code', async () => {
  const { smtp, server } = await startServers('127.0.0.1');
  await server.sendRequest('POST', '/auth/link', {
    body: { email: 'fan@example.com' },
    headers: { 'accept-language': 'ko' },
  });

  const [, code] = /^\[치어라인\] 로그인 코드 (\d{6})$/.exec(smtp.messages[0].subject);
  expect((await verifySignIn(server, { email: smtp.messages[0].to.text, code })).status).toBe(200);
});

test('mail is not sent in plain text to a host other than localhost', async () => {
  const { smtp, server } = await startServers('127.0.0.2');
  expect((await requestSignIn(server, 'fan@example.com')).body.code).toBe('mailFailed');
  expect(smtp.messages).toEqual([]);
});
