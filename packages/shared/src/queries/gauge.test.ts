import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { createGaugeQueries } from './gauge';

/** Refetches a cached gauge, and returns the cache's final value. */
async function refetchGauge({ cached, updateDuringRequest = cached, response }) {
  const client = new QueryClient();
  const options = createGaugeQueries({
    getGauge: async () => {
      client.setQueryData(options.queryKey, updateDuringRequest);
      return response;
    },
  }).getOpen('artist');
  client.setQueryData(options.queryKey, cached);
  await client.fetchQuery(options);
  return client.getQueryData(options.queryKey);
}

test('a delayed response keeps the progress that arrived during its request', async () => {
  const gauge = await refetchGauge({
    cached: { round: 1, target: 1000, filled: 100, newFansToday: 1 },
    updateDuringRequest: { round: 2, target: 2000, filled: 50, newFansToday: 1 },
    response: { round: 1, target: 1000, filled: 900, newFansToday: 2 },
  });
  expect(gauge).toEqual({ round: 2, target: 2000, filled: 50, newFansToday: 2 });
});

test('a response replaces a gauge that was cached before its request', async () => {
  const response = { round: 1, target: 1000, filled: 900 };
  expect(await refetchGauge({ cached: { round: 5, target: 1000, filled: 0 }, response })).toEqual(response);
});
