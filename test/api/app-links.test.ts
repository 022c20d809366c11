import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTestServer } from '../support/test-server';

const ASSOCIATION_PATH = '/.well-known/apple-app-site-association';

test("Apple's app link association file is served as JSON", async () => {
  const webDirectory = await mkdtemp(path.join(tmpdir(), 'cheerline-web-'));
  onTestFinished(() => rm(webDirectory, { recursive: true }));
  await mkdir(path.join(webDirectory, '.well-known'));
  await writeFile(path.join(webDirectory, 'index.html'), '<head></head>');
  await writeFile(path.join(webDirectory, ASSOCIATION_PATH), '{"applinks":{}}');
  const server = await createTestServer({ webDirectory });
  onTestFinished(server.destroy);

  const response = await server.sendRequest('GET', ASSOCIATION_PATH, { headers: { accept: 'text/html' } });

  expect(response.headers['content-type']).toContain('application/json');
  expect(response.body).toEqual({ applinks: {} });
});
