import {
  addReports,
  createBoard,
  decidePhoto,
  getBalance,
  postPhoto,
  setArtistStatus,
} from '../support/board';
import { getButton, getVisibleText } from './support/actions';
import { confirmDialog } from './support/board-actions';
import { expect, openAppAs, test } from './support/fixtures';

async function openPhotoAs(page, fan) {
  await openAppAs(page, fan, '/board');
  await getButton(page, 'Encore').click();
}

test('a PICK can be cast and withdrawn', async ({ page, server }) => {
  const { viewer } = await createBoard(server, { caption: 'Encore' });
  await openPhotoAs(page, viewer);
  await getButton(page, /^PICK$/).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Encore, 1 PICK, PICKed').click();
  await getButton(page, 'tap to withdraw').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Encore, 0 PICKs')).toBeVisible();
});

test('a PICK that fails is reverted with a message', async ({ page, server }) => {
  const { viewer } = await createBoard(server, { caption: 'Encore' });
  await openPhotoAs(page, viewer);
  await page.route('**/pick', (route) => route.abort());
  await getButton(page, /^PICK$/).click();
  await expect(getVisibleText(page, "We can't reach Cheerline")).toBeVisible();
  await expect(getVisibleText(page, '0 PICKs')).toBeVisible();
});

test('scrolling the grid loads the next page', async ({ page, server }) => {
  const { viewer } = await createBoard(server, { caption: 'Encore' });
  await Promise.all(Array.from({ length: 30 }, () => postPhoto(server, viewer)));
  await openAppAs(page, viewer, '/board');
  await getButton(page, 'Photo, 0 PICKs').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getButton(page, 'Encore').count()).toBe(1);
  }).toPass();
});

test('loading the next page does not cancel the refresh of a cached grid', async ({ page, server }) => {
  const { poster, viewer } = await createBoard(server, { caption: 'Oldest' });
  await Promise.all(Array.from({ length: 30 }, () => postPhoto(server, viewer)));
  // The first page ends on screen, so the next page is requested without scrolling.
  await page.setViewportSize({ width: 390, height: 1800 });
  // A device clock on another day would cause a second refresh.
  await page.clock.setSystemTime(server.clock.now());
  await openAppAs(page, viewer, '/board');
  await getButton(page, 'Oldest').waitFor();
  await page.waitForFunction(() => localStorage.getItem('cheerline.queries')?.includes('"photos"'));
  await postPhoto(server, poster, { caption: 'Latest' });

  // The refresh is delayed until the end of the cached page has rendered.
  await page.route(
    '**/photos?*',
    async (route) => {
      await getButton(page, 'Photo, 0 PICKs').nth(28).hover();
      await route.continue();
    },
    { times: 1 },
  );
  await page.reload();
  await expect(getButton(page, /^(Latest|Oldest),/)).toHaveCount(2);
});

test('a report is sent with its reason', async ({ page, server }) => {
  const { viewer } = await createBoard(server, { caption: 'Encore' });
  await openPhotoAs(page, viewer);
  await getButton(page, 'Report photo').click();
  await page.getByRole('radio', { name: 'Portrait rights' }).click();
  await confirmDialog(page, 'Send report');
  await getButton(page, 'Encore').click();
  await expect(getVisibleText(page, 'You reported this photo')).toBeVisible();
  expect(await server.db.selectFrom('reports').select('reason').execute()).toEqual([{ reason: 'portrait' }]);
});

test('deleting a new photo warns that its points are taken back', async ({ page, server }) => {
  const { poster } = await createBoard(server, { caption: 'Encore' });
  await openPhotoAs(page, poster);
  await getButton(page, 'Delete photo').click();
  await expect(page.getByRole('dialog')).toContainText('its 10P will be taken back');
  await confirmDialog(page, 'Delete');
  await expect(getVisibleText(page, 'No photos yet')).toBeVisible();
  expect(await getBalance(server, poster)).toBe(0);
});

test('a poster can be blocked and unblocked', async ({ page, server }) => {
  const { poster, viewer } = await createBoard(server, { caption: 'Encore' });
  await openPhotoAs(page, viewer);
  await getButton(page, 'Block this fan').click();
  await confirmDialog(page, 'Block');
  await expect(getVisibleText(page, 'No photos yet')).toBeVisible();

  await page.goto('/blocked');
  await getButton(page, `Unblock ${poster.nickname}`).click();
  await expect(getVisibleText(page, "You haven't blocked anyone")).toBeVisible();
  await page.goto('/board');
  await expect(getButton(page, 'Encore')).toBeVisible();
});

test('the poster of a hidden photo sees why', async ({ page, server }) => {
  const { poster, photo } = await createBoard(server);
  await addReports(server, photo, 5);
  await openAppAs(page, poster, `/photo/${photo.id}`);
  await expect(getVisibleText(page, 'hidden until we review it')).toBeVisible();
});

test('a cached photo disappears once it is hidden', async ({ page, server }) => {
  const { viewer, photo } = await createBoard(server, { caption: 'Encore' });
  await openPhotoAs(page, viewer);
  await expect(page.getByRole('img', { name: 'Encore' })).toBeVisible();
  await decidePhoto(server, photo, 'hide');
  await getButton(page, /^PICK$/).click();
  await expect(page.getByRole('img', { name: 'Encore' })).toBeHidden();
});

test("a hidden artist's board says that it is closed, and offers no upload", async ({ page, server }) => {
  const { artistId, viewer } = await createBoard(server);
  await setArtistStatus(server, artistId, 'hidden');
  await openAppAs(page, viewer, '/board');
  await expect(getVisibleText(page, 'This board is closed')).toBeVisible();
  await expect(getButton(page, 'Upload')).toBeHidden();
});

test('a poster still sees their own photo on a closed board', async ({ page, server }) => {
  const { artistId, poster, photo } = await createBoard(server, { caption: 'Encore' });
  await setArtistStatus(server, artistId, 'hidden');
  await openAppAs(page, poster, `/photo/${photo.id}`);
  await expect(page.getByRole('img', { name: 'Encore' })).toHaveJSProperty('naturalWidth', 60);
});
