import { expect } from 'vitest';
import { signUp } from '../support/accounts';
import { test } from '../support/api-test';

async function signUpBesideArtist(server, nickname) {
  await server.createArtist('Lumi Zero', { group: 'ORBIT7', aliases: ['루미제로'] });
  return signUp(server, 'fan@example.com', { nickname });
}

test.for(['Lumi Zero', 'LUMIZERO', 'ｌｕｍｉ ｚｅｒｏ', 'lumi_zero', 'orbit 7', '0RBIT7', '루미 제로'])(
  'the nickname %s is refused as an artist name',
  async (nickname, { server }) => {
    expect((await signUpBesideArtist(server, nickname)).fields.nickname.code).toBe('nicknameIsArtistName');
  },
);

test.for(['LumiZeroFan', '루미제로사랑해', 'ORBIT7❤️', 'lumi', 'badminton', 'unofficial'])(
  'the fan nickname %s is accepted',
  async (nickname, { server }) => {
    expect((await signUpBesideArtist(server, nickname)).nickname).toBe(nickname);
  },
);

test('the refusal of a staff nickname names the reserved word', async ({ server }) => {
  expect(await signUp(server, 'fan@example.com', { nickname: '운 영 자' })).toMatchObject({
    code: 'nicknameReservedWord',
    message: expect.stringContaining('운영자'),
  });
});
