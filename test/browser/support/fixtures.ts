import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { createRunningClock } from '../../../dev/stand-ins/clock';
import { createTestServer, START_TIME, type TestServer } from '../../support/test-server';
import { WEB_DIRECTORY } from './export-web-app';

export { expect };

// Chromium itself logs every refused or failed request, which many tests cause on purpose.
const NETWORK_LOG_PREFIX = 'Failed to load resource';

/** Returns an array that collects the console errors and warnings of every page in `context`. */
export function collectConsoleProblems(context) {
  const problems = [];
  context.on('weberror', (webError) => problems.push(webError.error().stack));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !message.text().startsWith(NETWORK_LOG_PREFIX))
      problems.push(message.text());
  });
  return problems;
}

/** Opens `route` signed in as `account`. */
export async function openAppAs(page, account, route = '/') {
  await page.goto('/favicon.png');
  await page.evaluate((token) => localStorage.setItem('cheerline.token', token), account.token);
  await page.goto(route);
}

/** Each test has its own server and database, and fails when the app writes to the console. */
export const test = baseTest.extend<{
  server: TestServer;
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
}>({
  server: async ({}, use) => {
    const server = await createTestServer({
      webDirectory: WEB_DIRECTORY,
      clock: createRunningClock(START_TIME),
    });
    server.context.settings.publicUrl = await server.start({ host: '127.0.0.1', port: 0 });
    await use(server);
    await server.destroy();
  },
  baseURL: ({ server }, use) => use(server.context.settings.publicUrl),
  context: async ({ context }, use) => {
    const problems = collectConsoleProblems(context);
    await use(context);
    expect(problems).toEqual([]);
  },
  /** Opens a page with its own storage, like a second phone. */
  openDevice: async ({ browser, baseURL }, use) => {
    const devices = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL, ...options });
      devices.push({ context, problems: collectConsoleProblems(context) });
      return context.newPage();
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(devices.flatMap(({ problems }) => problems)).toEqual([]);
  },
});
