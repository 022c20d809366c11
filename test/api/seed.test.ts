import { expect } from 'vitest';
import { seedEmptyDatabase } from '../../dev/seed';
import { test } from '../support/api-test';

test('the sample operator log is in chronological order', async ({ server }) => {
  await seedEmptyDatabase(server);
  const { items } = await server.getJson('/admin/log?limit=100', await server.createOperator());
  const timestamps = items.map((item) => item.createdAt);
  expect(timestamps).not.toEqual([]);
  expect(timestamps).toEqual(timestamps.toSorted().reverse());
});
