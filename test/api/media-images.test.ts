import { MAX_IMAGE_BYTES } from '@cheerline/shared/rules/limits';
import { toThumbnailUrl } from '@cheerline/shared/rules/media';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import {
  createAnimatedGif,
  createHeicFile,
  createRotatedJpeg,
  createTransparentPng,
  readTopLeftColor,
} from '../support/images';
import { createImage, uploadFile } from '../support/media';

async function uploadAsFan(server, content) {
  return uploadFile(server, await server.createFan(), content);
}

/** Uploads `content` and returns the file that the server then serves. */
async function storeAndDownload(server, content) {
  const { url } = (await uploadAsFan(server, content)).body;
  return (await server.sendRequest('GET', url)).body;
}

test('a JPEG with EXIF orientation 6 is stored upright', async ({ server }) => {
  const storedFile = await storeAndDownload(server, await createRotatedJpeg());
  expect(await sharp(storedFile).metadata()).toMatchObject({ width: 40, height: 60 });
  expect(await readTopLeftColor(storedFile)).toBe('red');
});

test('GPS and all other metadata are removed', async ({ server }) => {
  const original = await createImage()
    .withExif({ IFD0: { Model: 'Phone' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  const listMetadataBlocks = async (file) =>
    Object.keys(await sharp(file).metadata()).filter((key) => ['exif', 'icc', 'xmp'].includes(key));

  expect(await listMetadataBlocks(original)).toHaveLength(3);
  expect(await listMetadataBlocks(await storeAndDownload(server, original))).toEqual([]);
});

test('transparency becomes white', async ({ server }) => {
  expect(await readTopLeftColor(await storeAndDownload(server, await createTransparentPng()))).toBe('white');
});

test.for([
  ['a progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ['a CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
  ['a WebP image', (image) => image.webp()],
])('%s is stored as an sRGB JPEG', async ([, encodeImage], { server }) => {
  const storedFile = await storeAndDownload(server, await encodeImage(createImage()).toBuffer());
  expect(await sharp(storedFile).metadata()).toMatchObject({ format: 'jpeg', space: 'srgb', width: 60 });
});

test('an animated GIF keeps its first frame', async ({ server }) => {
  const storedFile = await storeAndDownload(server, await createAnimatedGif(['red', 'blue', 'white']));
  expect(await sharp(storedFile).metadata()).toMatchObject({ width: 60, height: 40 });
  expect(await readTopLeftColor(storedFile)).toBe('red');
});

test('a HEIC file named a.jpg gets a refusal that names HEIC', async ({ server }) => {
  expect(await uploadAsFan(server, await createHeicFile())).toMatchObject({
    status: 415,
    body: { code: 'imageHeic', message: expect.stringContaining('HEIC') },
  });
});

test.for([
  ['an empty file', async () => Buffer.alloc(0)],
  ['a text file', async () => Buffer.from('not an image')],
  ['an SVG file', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  [
    'a truncated JPEG',
    async () => (await createImage({ width: 900, height: 900 }).jpeg().toBuffer()).subarray(0, 2000),
  ],
])('%s is refused as unreadable', async ([, createFile], { server }) => {
  expect(await uploadAsFan(server, await createFile())).toMatchObject({
    status: 415,
    body: { code: 'imageUnreadable' },
  });
});

test('a large photo is scaled down without cropping', async ({ server }) => {
  const original = await createImage({ width: 3600, height: 1200 }).jpeg().toBuffer();
  expect((await uploadAsFan(server, original)).body).toMatchObject({ width: 1800, height: 600 });
});

test('a 1080×1920 ad design keeps its size', async ({ server }) => {
  const design = await createImage({ width: 1080, height: 1920 }).png().toBuffer();
  const response = await uploadFile(server, await server.createOperator(), design, 'campaign');
  expect(response.body).toMatchObject({ width: 1080, height: 1920 });
});

test('every upload has a thumbnail', async ({ server }) => {
  const { url } = (
    await uploadAsFan(server, await createImage({ width: 1440, height: 720 }).jpeg().toBuffer())
  ).body;
  const thumbnail = (await server.sendRequest('GET', toThumbnailUrl(url))).body;
  expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 720, height: 360 });
});

test('a file of exactly 10 MB is accepted', async ({ server }) => {
  const paddedJpeg = Buffer.concat([await createImage().jpeg().toBuffer()], MAX_IMAGE_BYTES);
  expect((await uploadAsFan(server, paddedJpeg)).status).toBe(200);
});

test('a file over 10 MB gets a refusal that names the limit', async ({ server }) => {
  const paddedJpeg = Buffer.concat([await createImage().jpeg().toBuffer()], MAX_IMAGE_BYTES + 1);
  expect(await uploadAsFan(server, paddedJpeg)).toMatchObject({
    status: 413,
    body: { message: 'An image can be at most 10 MB.' },
  });
});

test('an image over 50 megapixels gets a refusal that names the limit', async ({ server }) => {
  const image = await createImage({ width: 10_000, height: 5_001 })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  expect(await uploadAsFan(server, image)).toMatchObject({
    status: 413,
    body: { message: 'An image can have at most 50 megapixels.' },
  });
});

test('a request without a file asks for one', async ({ server }) => {
  const response = await server.sendRequest('POST', '/media', { caller: await server.createFan(), body: {} });
  expect(response).toMatchObject({ status: 400, body: { code: 'imageRequired' } });
});
