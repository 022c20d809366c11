import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createDefaultPreview, renderPreviewTags } from '@cheerline/server/http/link-preview';
import { getTranslator, LANGUAGES } from '@cheerline/shared/copy';
import { catalog } from '@cheerline/shared/copy/catalog';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { decideRightsRequest, fileRightsRequest } from '../support/rights';

const statement = catalog.common.independenceStatement;

function readAppModules() {
  return ['apps/mobile/app', 'apps/mobile/src']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((file) => path.join(directory, file)),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => ({ name: path.parse(file).name, source: readFileSync(file, 'utf8') }));
}

test.for(LANGUAGES)('every mail template carries the statement in %s', async (language, { server }) => {
  const headers = { 'accept-language': language };
  await server.sendRequest('POST', '/auth/link', { body: { email: 'fan@example.com' }, headers });
  const request = await fileRightsRequest(server, { subjectId: await server.createArtist() }, headers);
  await decideRightsRequest(server, request, 'decline');
  await server.runQueuedJobs();

  // A new template adds a subject to the catalog, and fails this test until it is sent above.
  const subjectKeys = Object.values(catalog)
    .flatMap(Object.keys)
    .filter((key) => /mailSubject$/i.test(key));
  expect(server.outbox.mail.map((mail) => mail.text)).toEqual(
    subjectKeys.map(() => expect.stringContaining(statement[language])),
  );
});

test.for(LANGUAGES)('link previews carry the statement in %s', (language) => {
  const translator = getTranslator(language);
  expect(renderPreviewTags(createDefaultPreview(translator), translator, '')).toContain(statement[language]);
});

test.for(LANGUAGES)('the store description opens with the statement in %s', (language) => {
  expect(readFileSync('apps/mobile/STORE_LISTING.md', 'utf8')).toContain(`\n\n> ${statement[language]}`);
});

test('only useShareCard captures a view as an image', () => {
  const capturingModules = readAppModules().filter(({ source }) =>
    /react-native-view-shot|shareViewAsImage/.test(source),
  );
  expect(capturingModules.map(({ name }) => name).sort()).toEqual(['sharing', 'useShare']);
});

test('every captured card is a ShareCard, which carries the statement', () => {
  const modules = readAppModules();
  const rendersShareCard = ({ source }) => /<ShareCard\s+ref=/.test(source);
  const cardComponentNames = ['ShareCard', ...modules.filter(rendersShareCard).map(({ name }) => name)];
  const sharingModules = modules.filter(({ source }) => source.includes('= useShareCard('));

  expect(sharingModules).not.toEqual([]);
  for (const { name, source } of sharingModules) {
    const capturedComponentName = /<(\w+)\s+ref=\{cardRef\}/.exec(source)?.[1];
    expect(cardComponentNames, name).toContain(capturedComponentName);
  }
});
