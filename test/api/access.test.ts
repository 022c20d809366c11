import { randomUUID } from 'node:crypto';
import { endpoints } from '@cheerline/shared/api';
import { expect } from 'vitest';
import { signIn } from '../support/accounts';
import { test } from '../support/api-test';

const DENIAL_CODES = ['unauthorized', 'signUpRequired', 'operatorOnly'];

/** Calls every endpoint with a new caller, and returns the names of those that deny access. */
async function listDeniedEndpoints(server, createCaller) {
  const deniedNames = [];
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const response = await server.sendRequest(endpoint.method, endpoint.path.replace(/:\w+/g, randomUUID()), {
      caller: await createCaller(),
      // The fill endpoint authenticates after validation, so every write carries a valid fill.
      headers: { 'idempotency-key': randomUUID() },
      body: endpoint.method === 'GET' ? undefined : { artistId: randomUUID(), amount: 1 },
    });
    expect(response.status, name).toBeLessThan(500);
    if (DENIAL_CODES.includes(response.body.code)) deniedNames.push(name);
  }
  return deniedNames;
}

function listEndpointsWithAccess(...accessLevels) {
  return Object.keys(endpoints).filter((name) => accessLevels.includes(endpoints[name].access));
}

test('a stranger reaches only public endpoints', async ({ server }) => {
  expect(await listDeniedEndpoints(server, () => undefined)).toEqual(
    listEndpointsWithAccess('session', 'fan', 'operator'),
  );
});

test('an unknown token reaches only public endpoints', async ({ server }) => {
  expect(await listDeniedEndpoints(server, () => ({ token: 'unknown' }))).toEqual(
    listEndpointsWithAccess('session', 'fan', 'operator'),
  );
});

test('a verified address without an account is denied fan and operator endpoints', async ({ server }) => {
  const createSession = () => signIn(server, `${randomUUID()}@example.com`);
  expect(await listDeniedEndpoints(server, createSession)).toEqual(
    listEndpointsWithAccess('fan', 'operator'),
  );
});

test('a fan is denied exactly the operator endpoints', async ({ server }) => {
  expect(await listDeniedEndpoints(server, () => server.createFan())).toEqual(
    listEndpointsWithAccess('operator'),
  );
});

test('an operator reaches every endpoint', async ({ server }) => {
  expect(await listDeniedEndpoints(server, () => server.createOperator())).toEqual([]);
});

test('the paths under /admin are exactly the operator endpoints', () => {
  const adminNames = Object.keys(endpoints).filter((name) => endpoints[name].path.startsWith('/admin'));
  expect(adminNames).toEqual(listEndpointsWithAccess('operator'));
});
