import { test as baseTest } from 'vitest';
import { createTestServer, type TestServer } from './test-server';

/** A test whose `server` has its own database and a frozen clock. */
export const test = baseTest.extend<{ server: TestServer }>({
  server: async ({}, use) => {
    const server = await createTestServer();
    await use(server);
    await server.destroy();
  },
});
