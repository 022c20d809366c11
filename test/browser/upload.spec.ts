import sharp from 'sharp';
import { CHROMIUM_LAUNCH_OPTIONS } from '../../scripts/chromium';
import { getBalance, listPhotoIds, postPhoto } from '../support/board';
import {
  createAnimatedGif,
  createHeicFile,
  createRotatedJpeg,
  createTransparentPng,
  readTopLeftColor,
} from '../support/images';
import { createImage, uploadFile } from '../support/media';
import { getButton, getVisibleText } from './support/actions';
import { choosePhoto, submitUploadForm } from './support/board-actions';
import { expect, openAppAs, test } from './support/fixtures';

test.use({
  launchOptions: {
    ...CHROMIUM_LAUNCH_OPTIONS,
    args: [...CHROMIUM_LAUNCH_OPTIONS.args, '--use-fake-device-for-media-stream'],
  },
});

async function openUploadScreen(page, server) {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  await openAppAs(page, fan, '/board');
  await getButton(page, 'Upload').click();
  return fan;
}

/** Posts `file` through the upload screen, and returns the file that the server then serves. */
async function postAndDownload(page, server, file) {
  const fan = await openUploadScreen(page, server);
  await choosePhoto(page, file);
  await submitUploadForm(page);
  await getVisibleText(page, 'Photo posted').waitFor();
  const { items } = await server.getJson(`/photos?artistId=${fan.artistId}`, fan);
  return (await server.sendRequest('GET', items[0].url)).body;
}

test('a chosen photo is posted, earns 10P and appears on the board', async ({ page, server }) => {
  await openUploadScreen(page, server);
  await choosePhoto(page);
  await page.getByLabel('Caption').fill('<b>Encore</b>');
  await submitUploadForm(page);
  await expect(getVisibleText(page, 'Photo posted. +10P')).toBeVisible();
  await expect(getButton(page, '<b>Encore</b>, 0 PICKs')).toBeVisible();
});

test('a photo taken with the camera is posted', async ({ page, server, context }) => {
  await context.grantPermissions(['camera']);
  await openUploadScreen(page, server);
  await getButton(page, 'Take photo').click();
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await getButton(page, 'Capture').click();
  await submitUploadForm(page);
  await expect(getButton(page, 'Photo, 0 PICKs')).toBeVisible();
});

test('a photo can still be chosen when the camera is denied', async ({ page, server, context }) => {
  await context.grantPermissions([]);
  await openUploadScreen(page, server);
  await getButton(page, 'Take photo').click();
  await choosePhoto(page);
  await submitUploadForm(page);
  await expect(getButton(page, 'Photo, 0 PICKs')).toBeVisible();
});

test('the form asks for a photo and the rights confirmation', async ({ page, server }) => {
  await openUploadScreen(page, server);
  await getButton(page, 'Post photo').click();
  await expect(page.getByRole('alert')).toHaveText(['Add a photo.', 'Please tick this to continue.']);
});

test('the form says when a photo will earn nothing', async ({ page, server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  await Promise.all(Array.from({ length: 3 }, () => postPhoto(server, fan)));
  await openAppAs(page, fan, '/upload');
  await expect(getVisibleText(page, 'No more photo points today')).toBeVisible();
});

test('an upload that starts from Missions ends on the board', async ({ page, server }) => {
  await openAppAs(page, await server.createFan({ artistId: await server.createArtist() }), '/missions');
  await getButton(page, 'Post a photo').click();
  await choosePhoto(page);
  await submitUploadForm(page);
  await expect(page.getByRole('tab', { name: 'Board', selected: true })).toBeVisible();
});

test("a photo posted from another artist's board appears there", async ({ page, server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  await openAppAs(page, fan, `/photos/${await server.createArtist('ORBIT7')}`);
  await getButton(page, 'Upload').click();
  await choosePhoto(page);
  await submitUploadForm(page);
  await expect(getButton(page, 'Photo, 0 PICKs')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'ORBIT7' })).toBeVisible();
});

test('a lost response keeps the form, and the retry posts once', async ({ page, server }) => {
  const fan = await openUploadScreen(page, server);
  await page.route('**/photos', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await choosePhoto(page);
  await page.getByLabel('Caption').fill('Encore');
  await submitUploadForm(page);
  await expect(page.getByRole('alert')).toContainText("We can't reach Cheerline");
  await expect(page.getByLabel('Caption')).toHaveValue('Encore');

  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Encore')).toBeVisible();
  expect(await listPhotoIds(server, fan)).toHaveLength(1);
  expect(await getBalance(server, fan)).toBe(10);
});

test('a large photo is resized on the device', async ({ page, server }) => {
  await openUploadScreen(page, server);
  await choosePhoto(page, { buffer: await createImage({ width: 2400, height: 800 }).jpeg().toBuffer() });
  await expect(page.getByRole('img', { name: 'Selected photo' })).toHaveJSProperty('naturalWidth', 1800);
});

test('a JPEG with EXIF orientation 6 is posted upright', async ({ page, server }) => {
  const storedFile = await postAndDownload(page, server, { buffer: await createRotatedJpeg() });
  expect(await sharp(storedFile).metadata()).toMatchObject({ width: 40, height: 60 });
  expect(await readTopLeftColor(storedFile)).toBe('red');
});

test('a transparent PNG is posted on white', async ({ page, server }) => {
  const file = { name: 'a.png', mimeType: 'image/png', buffer: await createTransparentPng() };
  expect(await readTopLeftColor(await postAndDownload(page, server, file))).toBe('white');
});

test('an animated GIF is posted as its first frame', async ({ page, server }) => {
  const file = { name: 'a.gif', mimeType: 'image/gif', buffer: await createAnimatedGif(['red', 'blue']) };
  expect(await readTopLeftColor(await postAndDownload(page, server, file))).toBe('red');
});

for (const [name, mimeType, expectedMessage] of [
  ['a.heic', 'image/heic', "HEIC images aren't supported"],
  ['a.pdf', 'application/pdf', "That file can't be read as an image"],
]) {
  test(`an undecodable ${name} is refused with the cause, and the form is kept`, async ({ page, server }) => {
    await openUploadScreen(page, server);
    await page.getByLabel('Caption').fill('Encore');
    await choosePhoto(page, { name, mimeType, buffer: Buffer.from('undecodable') });
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await expect(page.getByLabel('Caption')).toHaveValue('Encore');
  });
}

test('a HEIC file named a.jpg gets a refusal that names HEIC', async ({ page, server }) => {
  await openUploadScreen(page, server);
  const heicHeader = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  await choosePhoto(page, { name: 'a.jpg', mimeType: 'image/jpeg', buffer: heicHeader });
  await expect(page.getByRole('alert')).toContainText("HEIC images aren't supported");
});

test("the server's refusal of HEIC keeps the form and earns nothing", async ({ page, server }) => {
  const fan = await openUploadScreen(page, server);
  // The app converts every image, so the refusal of an unconverted one is replayed.
  const { status, body } = await uploadFile(server, fan, await createHeicFile());
  await page.route('**/media?*', (route) => route.fulfill({ status, json: body }));
  await page.getByLabel('Caption').fill('Encore');
  await choosePhoto(page);
  await submitUploadForm(page);
  await expect(page.getByRole('alert').filter({ hasText: 'HEIC' })).toBeVisible();
  await expect(page.getByLabel('Caption')).toHaveValue('Encore');
  expect(await getBalance(server, fan)).toBe(0);
});
