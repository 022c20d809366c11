import { expect } from 'vitest';
import { signUp } from '../support/accounts';
import { test } from '../support/api-test';
import { runScript } from '../support/run-script';

const OPS_SCRIPT = 'apps/server/src/ops.ts';

test('the server names its missing settings in one line', async () => {
  const result = await runScript('apps/server/src/main.ts', [], { DATABASE_URL: '', APP_SECRET: '' });
  expect(result.exitCode).toBe(1);
  expect(result.output).toMatch(/^Invalid settings: DATABASE_URL is required; APP_SECRET is required;.*\n$/);
});

test('an unreachable database gives one line without the password', async ({ server }) => {
  const databaseUrl = Object.assign(new URL(`${server.databaseUrl}_missing`), {
    username: 'nobody',
    password: 'hunter2',
  });
  const { output } = await runScript(OPS_SCRIPT, ['grant-operator', 'fan@example.com'], {
    DATABASE_URL: databaseUrl.href,
  });
  expect(output).toMatch(/^Cannot connect to PostgreSQL at .*\n$/);
  expect(output).not.toContain('hunter2');
});

test('grant-operator promotes an account by any spelling of its address', async ({ server }) => {
  const fan = await signUp(server, 'sky.fan@gmail.com');
  await runScript(OPS_SCRIPT, ['grant-operator', 'SkyFan@gmail.com'], { DATABASE_URL: server.databaseUrl });
  expect((await server.getJson('/me', fan)).role).toBe('operator');
});

test('grant-operator fails for an unknown address', async ({ server }) => {
  const result = await runScript(OPS_SCRIPT, ['grant-operator', 'nobody@example.com'], {
    DATABASE_URL: server.databaseUrl,
  });
  expect(result).toEqual({
    exitCode: 1,
    output: 'No account has the address nobody@example.com. Sign up in the app first.\n',
  });
});
