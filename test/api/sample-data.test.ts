import { expect } from 'vitest';
import { seedEmptyDatabase } from '../../dev/seed';
import { test } from '../support/api-test';

test('the sample decision log lists the newest entry first', async ({ server }) => {
  await seedEmptyDatabase(server);
  const { items } = await server.getJson('/decisions?limit=100');
  const timestamps = items.map((decision) => decision.createdAt);
  expect(timestamps).toEqual(timestamps.toSorted().reverse());
});
