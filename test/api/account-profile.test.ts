import { expect } from 'vitest';
import { updateProfile, updateSettings } from '../support/account-settings';
import { test } from '../support/api-test';
import { uploadImage } from '../support/media';

async function createFanWithPhoto(server) {
  const fan = await server.createFan();
  const photoUrl = await uploadImage(server, fan, 'profile');
  await updateProfile(server, fan, { photoUrl });
  return { ...fan, photoUrl };
}

test('changing the nickname keeps the photo', async ({ server }) => {
  const fan = await createFanWithPhoto(server);
  await updateProfile(server, fan, { nickname: ' 하늘빛 ' });
  expect(await server.getJson('/me', fan)).toMatchObject({ nickname: '하늘빛', photoUrl: fan.photoUrl });
});

test("another fan's nickname is taken in any case and width", async ({ server }) => {
  await server.createFan({ nickname: 'sky' });
  const response = await updateProfile(server, await server.createFan(), { nickname: 'ＳＫＹ' });
  expect(response.body.fields.nickname.code).toBe('nicknameTaken');
});

test('a fan may change the case of their own nickname', async ({ server }) => {
  const fan = await server.createFan({ nickname: 'sky' });
  expect((await updateProfile(server, fan, { nickname: 'Sky' })).body.nickname).toBe('Sky');
});

test('a refused nickname leaves the current photo in place', async ({ server }) => {
  await server.createFan({ nickname: 'sky' });
  const fan = await createFanWithPhoto(server);
  await updateProfile(server, fan, { nickname: 'sky', photoUrl: null });
  expect((await server.sendRequest('GET', fan.photoUrl)).status).toBe(200);
});

test('a profile photo survives the cleanup of unused uploads', async ({ server }) => {
  const fan = await createFanWithPhoto(server);
  await server.advanceDays(2);
  expect((await server.sendRequest('GET', fan.photoUrl)).status).toBe(200);
});

test('a removed profile photo is no longer served', async ({ server }) => {
  const fan = await createFanWithPhoto(server);
  expect((await updateProfile(server, fan, { photoUrl: null })).body.photoUrl).toBeNull();
  expect((await server.sendRequest('GET', fan.photoUrl)).status).toBe(404);
});

test("another fan's upload cannot become a profile photo", async ({ server }) => {
  const { photoUrl } = await createFanWithPhoto(server);
  expect((await updateProfile(server, await server.createFan(), { photoUrl })).body.code).toBe(
    'uploadNotFound',
  );
});

test('a settings update keeps the settings that it omits', async ({ server }) => {
  const fan = await server.createFan();
  await updateSettings(server, fan, { isAnonymous: true });
  await updateSettings(server, fan, { language: 'ko' });
  expect(await server.getJson('/me/settings', fan)).toEqual({
    isPushEnabled: true,
    isAnonymous: true,
    language: 'ko',
    phoneNumber: null,
  });
});

test('a settings update cannot store an unverified phone number', async ({ server }) => {
  const response = await updateSettings(server, await server.createFan(), { phoneNumber: '+821023456789' });
  expect(response.body.phoneNumber).toBeNull();
});
