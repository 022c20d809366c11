export const PHONE_NUMBER = '+821023456789';

export function updateSettings(server, fan, body) {
  return server.sendRequest('PUT', '/me/settings', { caller: fan, body });
}

export function updateProfile(server, fan, fields) {
  return server.sendRequest('PUT', '/me/profile', {
    caller: fan,
    body: { nickname: fan.nickname, ...fields },
  });
}

export function setArtist(server, fan, artistId) {
  return server.sendRequest('PUT', '/me/artist', { caller: fan, body: { artistId } });
}

export function setPushToken(server, fan, token) {
  return server.sendRequest('PUT', '/me/push-token', { caller: fan, body: { token } });
}

export function deleteAccount(server, fan) {
  return server.sendRequest('DELETE', '/me', { caller: fan });
}

export function readUserRow(server, fan) {
  return server.db.selectFrom('users').selectAll().where('id', '=', fan.id).executeTakeFirstOrThrow();
}

export function readSmsCode(server) {
  return /\d{6}/.exec(server.outbox.sms.at(-1).text)[0];
}

export function requestPhoneCode(server, fan, phoneNumber = PHONE_NUMBER) {
  return server.sendRequest('POST', '/me/phone/code', { caller: fan, body: { phoneNumber } });
}

export function submitPhoneCode(server, fan, code = readSmsCode(server)) {
  return server.sendRequest('PUT', '/me/phone', { caller: fan, body: { code } });
}

export async function createFanWithPhone(server, fanOptions?) {
  const fan = await server.createFan(fanOptions);
  await requestPhoneCode(server, fan);
  await submitPhoneCode(server, fan);
  return fan;
}
