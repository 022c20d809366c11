import { endpoints } from '@cheerline/shared/api';
import { addSeconds } from 'date-fns/addSeconds';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { START_DAY, START_TIME } from '../support/test-server';

async function countAcceptedRequests(server, fan, requestCount) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, () => server.sendRequest('GET', '/me', { caller: fan })),
  );
  return responses.filter((response) => response.status === 200).length;
}

test('an error response carries the server time and day key', async ({ server }) => {
  const { headers } = await server.sendRequest('GET', '/me');
  expect(headers).toMatchObject({ 'x-server-time': START_TIME.toISOString(), 'x-day-key': START_DAY });
});

test('the OpenAPI document lists exactly the declared endpoints', async ({ server }) => {
  const { paths } = await server.getJson('/openapi.json');
  const operationIds = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map((operation) => operation.operationId),
  );
  expect(operationIds.sort()).toEqual(Object.keys(endpoints).sort());
});

test('a JSON body over 64 KB is refused with the limit', async ({ server }) => {
  const response = await server.sendRequest('POST', '/auth/link', { body: { email: 'a'.repeat(70_000) } });
  expect(response).toMatchObject({ status: 413, body: { message: 'The request is larger than 64 KB.' } });
});

test('malformed JSON is a 400', async ({ server }) => {
  const response = await server.sendRequest('POST', '/auth/link', {
    body: '{"email":',
    headers: { 'content-type': 'application/json' },
  });
  expect(response).toMatchObject({ status: 400, body: { code: 'malformedRequest' } });
});

test('a request without a body may declare a JSON content type', async ({ server }) => {
  const response = await server.sendRequest('POST', '/missions/attendance/claim', {
    caller: await server.createFan(),
    headers: { 'content-type': 'application/json' },
  });
  expect(response.status).toBe(200);
});

test('error messages follow Accept-Language', async ({ server }) => {
  const response = await server.sendRequest('GET', '/me', {
    headers: { 'accept-language': 'ko-KR,ko;q=0.9' },
  });
  expect(response.body).toEqual({ code: 'unauthorized', message: '로그인해 주세요.' });
});

test('a page size over 100 is refused with the limit', async ({ server }) => {
  expect(await server.getJson('/artists?limit=101')).toMatchObject({ code: 'valueTooLarge', max: 100 });
});

test('a corrupt cursor is a 400', async ({ server }) => {
  expect((await server.sendRequest('GET', '/artists?cursor=abc')).status).toBe(400);
});

test('an account may send a burst of 100 requests', async ({ server }) => {
  expect(await countAcceptedRequests(server, await server.createFan(), 110)).toBe(100);
});

test('an account regains 20 requests per second', async ({ server }) => {
  const fan = await server.createFan();
  await countAcceptedRequests(server, fan, 100);
  await server.advanceTo(addSeconds(START_TIME, 1));
  expect(await countAcceptedRequests(server, fan, 30)).toBe(20);
});

test('the dev console does not answer a non-loopback caller', async ({ server }) => {
  const response = await server.app.inject({ url: '/dev/mail', remoteAddress: '192.0.2.1' });
  expect(response.statusCode).toBe(404);
});

test('the dev console does not answer under a non-loopback host name', async ({ server }) => {
  const response = await server.sendRequest('GET', '/dev/mail', { headers: { host: 'other.test' } });
  expect(response.status).toBe(404);
});
