import { toThumbnailUrl } from '@cheerline/shared/rules/media';
import { addPicks, createBoard, postPhoto } from '../../support/board';
import { getButton, getVisibleText, openTab } from '../support/actions';
import { expect, openAppAs, test } from '../support/fixtures';

test('acceptance 10: the photo with 10 PICKs beats the one with 8 and becomes the profile image', async ({
  page,
  server,
}) => {
  const { artistId, poster, viewer, photo: photoB } = await createBoard(server, { caption: 'Photo B' });
  const photoA = await postPhoto(server, poster, { caption: 'Photo A' });
  await addPicks(server, photoB, 8);
  await addPicks(server, photoA, 9);
  await openAppAs(page, viewer, '/board');
  await getButton(page, 'Photo A').click();
  await getButton(page, /^PICK$/).click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Photo A, 10 PICKs')).toBeVisible();

  await server.advanceTo('2030-04-01T00:00:00+09:00');
  await page.reload();
  await expect(getButton(page, "This month's photo")).toContainText('10 PICKs');
  await openTab(page, 'Home');
  await expect(page.locator(`img[src$="${toThumbnailUrl(photoA.url)}"]:visible`)).toHaveCount(1);
  expect((await server.getJson(`/artists/${artistId}`)).profilePhotoId).toBe(photoA.id);
});

// The system photo picker has no permission to deny, in a browser or on a phone. The camera has.
test('acceptance 11: with the permission denied, Upload explains why and Missions still works', async ({
  page,
  server,
  context,
}) => {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await openAppAs(page, fan, '/board');
  await getButton(page, 'Upload').click();

  await expect(page.getByRole('alert')).toContainText('Camera access is off');
  await getButton(page, 'Open settings').click();
  await expect(getVisibleText(page, 'allow this site in its permissions')).toBeVisible();

  await getButton(page, 'Back').click();
  await openTab(page, 'Missions');
  await getButton(page, 'Check in').click();
  await expect.poll(async () => (await server.getJson('/me', fan)).points).toBe(10);
});
