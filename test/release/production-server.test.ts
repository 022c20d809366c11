import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../dev/databases';
import { buildDistribution } from '../../scripts/build-distribution';
import { requestSignIn, submitSignUp, verifySignIn } from '../support/accounts';
import { findFreePort, startServerProcess } from '../support/server-process';
import { startSmtpServer } from '../support/smtp-server';
import { createTestDatabase } from '../support/template-database';
import { connectToDatabase, setDatabaseAvailability } from './database-control';
import { findStandIns, readJavaScript } from './stand-ins';

let buildDirectory;

// The build lives outside the repository, so it can resolve only its own production dependencies.
beforeAll(async () => {
  buildDirectory = await mkdtemp(path.join(await realpath(tmpdir()), 'cheerline-dist-'));
  await buildDistribution(buildDirectory);
  execFileSync(
    'npm',
    ['install', '--omit=dev', '--prefer-offline', '--no-audit', '--no-fund', '--loglevel=error'],
    { cwd: buildDirectory },
  );
}, 900_000);
afterAll(() => rm(buildDirectory, { recursive: true }));

async function startProduction() {
  const smtp = await startSmtpServer();
  const environment = {
    DATABASE_URL: await createTestDatabase(),
    APP_SECRET: randomUUID(),
    PUBLIC_URL: 'https://cheerline.example',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Cheerline <mail@cheerline.example>',
    MEDIA_DIRECTORY: path.join(buildDirectory, 'media'),
    OPERATOR_NAME: 'Example Operator',
    OPERATOR_CONTACT: 'help@cheerline.example',
    METRICS_PORT: String(await findFreePort()),
  };
  const server = await startServerProcess(['main.js'], environment, buildDirectory);
  onTestFinished(async () => {
    await server.stop();
    await Promise.all([smtp.stop(), dropDatabase(environment.DATABASE_URL)]);
  });
  return { ...server, smtp, environment };
}

async function signUpByMail(server, nickname) {
  const email = `${nickname}@example.com`;
  await requestSignIn(server, email);
  const [code] = /\d{6}/.exec(server.smtp.messages.at(-1).subject);
  const { body: session } = await verifySignIn(server, { email, code });
  await submitSignUp(server, session, { nickname });
  return { email, code, token: session.token };
}

/** Goes from an empty database to a fan who has an artist and 10P, and returns the function that fills. */
async function prepareFirstFill(server) {
  const owner = await signUpByMail(server, 'firstfan');
  execFileSync(process.execPath, ['ops.js', 'grant-operator', owner.email], {
    cwd: buildDirectory,
    env: { DATABASE_URL: server.environment.DATABASE_URL },
  });
  const request = await server.sendRequest('POST', '/artist-requests', {
    caller: owner,
    body: { name: 'Mint Parade', debutDate: '2021-05-17' },
  });
  const { artistId } = (
    await server.sendRequest('POST', `/admin/artist-requests/${request.body.id}/approve`, { caller: owner })
  ).body;

  const caller = await signUpByMail(server, 'secondfan');
  await server.sendRequest('PUT', '/me/artist', { caller, body: { artistId } });
  await server.sendRequest('POST', '/missions/attendance/claim', { caller });
  return () =>
    server.sendRequest('POST', '/gauge/fill', {
      caller,
      headers: { 'idempotency-key': randomUUID() },
      body: { artistId, amount: 10 },
    });
}

test('an empty database goes through the first operator, the first artist, a fan and a fill', async () => {
  const sendFill = await prepareFirstFill(await startProduction());
  expect((await sendFill()).body).toMatchObject({ balance: 0, gauge: { round: 1, filled: 10 } });
});

test('the server and web bundles contain no stand-in', async () => {
  expect(findStandIns(await readJavaScript(buildDirectory))).toEqual([]);
});

test.for(['main.js', 'ops.js'])('%s is built from no file in dev/', async (fileName) => {
  const { sources } = JSON.parse(await readFile(path.join(buildDirectory, `${fileName}.map`), 'utf8'));
  const rootDirectories = sources.map(
    (source) => path.relative('.', path.resolve(buildDirectory, source)).split(path.sep)[0],
  );

  expect(rootDirectories).toContain('apps');
  expect(rootDirectories).not.toContain('dev');
});

test('no SMS, push or ad port is handed in', async () => {
  const server = await startProduction();

  expect((await server.sendRequest('GET', '/features')).body).toEqual({
    sms: false,
    push: false,
    rewardedAds: false,
  });
});

test('the web bundle is at most 1.2 MB gzipped', async () => {
  expect(gzipSync(await readJavaScript(path.join(buildDirectory, 'web'))).length).toBeLessThanOrEqual(
    1_200_000,
  );
});

test('the dev console is absent', async () => {
  const server = await startProduction();
  expect((await server.sendRequest('GET', '/dev/mail')).status).toBe(404);
  expect((await server.sendRequest('POST', '/dev/fans', { body: { count: 1 } })).status).toBe(404);
});

test('the server refuses to start without its secret', async () => {
  const { environment } = await startProduction();
  const result = spawnSync(process.execPath, ['main.js'], {
    cwd: buildDirectory,
    env: { ...environment, APP_SECRET: '' },
    encoding: 'utf8',
  });
  expect(result).toMatchObject({ status: 1, stderr: 'Invalid settings: APP_SECRET is required\n' });
});

test('the web app is served with security headers', async () => {
  const server = await startProduction();
  const response = await fetch(`${server.url}/ranking`, { headers: { accept: 'text/html' } });
  expect(await response.text()).toContain('<div id="root">');
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
});

test('metrics are served on their own port only', async () => {
  const server = await startProduction();
  const metrics = await fetch(`http://127.0.0.1:${server.environment.METRICS_PORT}/metrics`);
  expect(await metrics.text()).toContain(
    'cheerline_request_duration_seconds_count{method="GET",route="/health",status="200"}',
  );
  expect((await server.sendRequest('GET', '/metrics')).status).toBe(404);
});

test('the log holds no address, code or token', async () => {
  const server = await startProduction();
  const { email, code, token } = await signUpByMail(server, 'loggedfan');
  await server.smtp.stop();
  await requestSignIn(server, email);

  await expect.poll(server.getOutput).toContain('Mail delivery failed');
  expect(server.getOutput()).not.toMatch(new RegExp(`${email}|\\b${code}\\b|${token}`));
});

test('sign-in recovers by itself after the mail server was down', async () => {
  const server = await startProduction();
  await server.smtp.stop();
  expect((await requestSignIn(server, 'fan@example.com')).status).toBe(503);
  const restartedSmtp = await startSmtpServer({ port: server.smtp.port });
  onTestFinished(async () => void (await restartedSmtp.stop()));
  expect((await requestSignIn(server, 'fan@example.com')).status).toBe(200);
});

test('fills recover by themselves after the database was down', async () => {
  const server = await startProduction();
  const sendFill = await prepareFirstFill(server);
  await setDatabaseAvailability(server.environment.DATABASE_URL, false);
  expect((await sendFill()).status).toBe(503);
  await setDatabaseAvailability(server.environment.DATABASE_URL, true);
  expect((await sendFill()).status).toBe(200);
});

test('shutdown finishes a fill that is in flight', async () => {
  const server = await startProduction();
  const sendFill = await prepareFirstFill(server);
  const client = await connectToDatabase(server.environment.DATABASE_URL);
  await client.query('begin; select from artists for no key update');
  const blockedFill = sendFill();
  await expect
    .poll(
      async () =>
        (await client.query('select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))'))
          .rowCount,
      { timeout: 5000 },
    )
    .toBeGreaterThan(0);

  const exitCode = server.stop('SIGTERM');
  await expect
    .poll(
      () =>
        fetch(server.url).then(
          () => 'listening',
          () => 'closed',
        ),
      { timeout: 5000 },
    )
    .toBe('closed');
  await client.end();
  expect((await blockedFill).status).toBe(200);
  expect(await exitCode).toBe(0);
});
