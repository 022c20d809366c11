import { readdir } from 'node:fs/promises';
import { MAX_UPLOADS_PER_DAY } from '@cheerline/shared/rules/limits';
import { toThumbnailUrl } from '@cheerline/shared/rules/media';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { createBoard, decidePhoto, deletePhoto, sendPhotoPost, suspendAccount } from '../support/board';
import { createImage, uploadFile, uploadImage } from '../support/media';

const JPEG_FILE = await createImage().jpeg().toBuffer();

/** Returns the response statuses of an image and of its thumbnail. */
function getFileStatuses(server, url, caller?) {
  return Promise.all(
    [url, toThumbnailUrl(url)].map(
      async (path) => (await server.sendRequest('GET', path, { caller })).status,
    ),
  );
}

async function listStoredFiles(server) {
  return (await readdir(server.mediaDirectory, { recursive: true })).filter((name) => name.endsWith('.jpg'));
}

function uploadRepeatedly(server, fan, count) {
  return Promise.all(Array.from({ length: count }, () => uploadFile(server, fan, JPEG_FILE)));
}

test("a route refuses another fan's upload", async ({ server }) => {
  const { poster, viewer } = await createBoard(server);
  const response = await sendPhotoPost(server, viewer, { url: await uploadImage(server, poster) });
  expect(response).toMatchObject({ status: 400, body: { code: 'uploadNotFound' } });
});

test('a route refuses an upload made for another purpose', async ({ server }) => {
  const { poster } = await createBoard(server);
  const response = await sendPhotoPost(server, poster, { url: await uploadImage(server, poster, 'inquiry') });
  expect(response).toMatchObject({ status: 400, body: { code: 'uploadNotFound' } });
});

test('a route refuses every URL but the one that the upload returned', async ({ server }) => {
  const { poster } = await createBoard(server);
  const uploadedUrl = await uploadImage(server, poster);
  for (const url of [
    `https://cheerline.test${uploadedUrl}`,
    toThumbnailUrl(uploadedUrl),
    `${uploadedUrl}\0`,
    'a.jpg',
  ])
    expect((await sendPhotoPost(server, poster, { url })).body.code, url).toBe('uploadNotFound');
});

test('an empty purpose means a board photo', async ({ server }) => {
  await uploadImage(server, await server.createFan(), '');
  expect(await server.db.selectFrom('media').select('purpose').execute()).toEqual([{ purpose: 'photo' }]);
});

test('only operators upload ad designs', async ({ server }) => {
  const response = await uploadFile(server, await server.createFan(), JPEG_FILE, 'campaign');
  expect(response).toMatchObject({ status: 403, body: { code: 'operatorOnly' } });
});

test('a suspended fan can upload for an inquiry only', async ({ server }) => {
  const fan = await server.createFan();
  await suspendAccount(server, fan);
  expect((await uploadFile(server, fan, JPEG_FILE, 'inquiry')).status).toBe(200);
  expect((await uploadFile(server, fan, JPEG_FILE, 'photo')).body.code).toBe('accountSuspended');
});

test('simultaneous uploads stop at the daily limit', async ({ server }) => {
  const responses = await uploadRepeatedly(server, await server.createFan(), MAX_UPLOADS_PER_DAY + 1);
  expect(responses.filter((response) => response.status !== 200)).toMatchObject([
    { status: 429, body: { code: 'tooManyUploads', limit: 30 } },
  ]);
});

test('past the daily limit, a file is refused before it is decoded', async ({ server }) => {
  const fan = await server.createFan();
  await uploadRepeatedly(server, fan, MAX_UPLOADS_PER_DAY);
  expect((await uploadFile(server, fan, Buffer.from('not an image'))).body.code).toBe('tooManyUploads');
});

test('the daily limit ends at midnight KST', async ({ server }) => {
  const fan = await server.createFan();
  await uploadRepeatedly(server, fan, MAX_UPLOADS_PER_DAY);
  await server.advanceTo('2030-03-10T14:59:00Z');
  expect((await uploadFile(server, fan, JPEG_FILE)).headers['retry-after']).toBe('60');
  await server.advanceTo('2030-03-10T15:00:00Z');
  expect((await uploadFile(server, fan, JPEG_FILE)).status).toBe(200);
});

test('an inquiry image is served to its sender and to operators only', async ({ server }) => {
  const [sender, otherFan] = await server.createFans(2);
  const url = await uploadImage(server, sender, 'inquiry');
  expect(await getFileStatuses(server, url, sender)).toEqual([200, 200]);
  expect(await getFileStatuses(server, url, await server.createOperator())).toEqual([200, 200]);
  expect(await getFileStatuses(server, url, otherFan)).toEqual([404, 404]);
  expect(await getFileStatuses(server, url)).toEqual([404, 404]);
});

test('an inquiry image is never cached', async ({ server }) => {
  const sender = await server.createFan();
  const response = await server.sendRequest('GET', await uploadImage(server, sender, 'inquiry'), {
    caller: sender,
  });
  expect(response.headers['cache-control']).toBe('no-store');
});

test("a hidden photo's files are served to operators only", async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  await decidePhoto(server, photo, 'hide');
  expect(await getFileStatuses(server, photo.url)).toEqual([404, 404]);
  expect(await getFileStatuses(server, photo.url, poster)).toEqual([404, 404]);
  expect(await getFileStatuses(server, photo.url, await server.createOperator())).toEqual([200, 200]);
});

test("a restored photo's files are served again", async ({ server }) => {
  const { photo } = await createBoard(server);
  await decidePhoto(server, photo, 'hide');
  await server.advanceDays(2);
  await decidePhoto(server, photo, 'restore');
  expect(await getFileStatuses(server, photo.url)).toEqual([200, 200]);
});

test('a file name that is not a media id is not found', async ({ server }) => {
  expect((await server.sendRequest('GET', '/media/..%2Fa.jpg')).status).toBe(404);
});

test('an unused upload is removed after 24 hours', async ({ server }) => {
  await uploadImage(server, await server.createFan());
  await server.advanceTo('2030-03-11T02:59:59Z');
  expect(await listStoredFiles(server)).toHaveLength(2);
  await server.advanceTo('2030-03-11T03:00:00Z');
  expect(await listStoredFiles(server)).toEqual([]);
});

test('the cleanup keeps an upload that is in use', async ({ server }) => {
  const { photo } = await createBoard(server);
  await server.advanceDays(2);
  expect(await getFileStatuses(server, photo.url)).toEqual([200, 200]);
});

test("a deleted photo's files stop being served at once, and the cleanup removes them", async ({
  server,
}) => {
  const { poster, photo } = await createBoard(server);
  await deletePhoto(server, poster, photo);
  expect(await getFileStatuses(server, photo.url, await server.createOperator())).toEqual([404, 404]);
  await server.advanceDays(0);
  expect(await listStoredFiles(server)).toEqual([]);
});
