import { uploadImage } from './media';

export function sendPhotoPost(server, fan, fields) {
  return server.sendRequest('POST', '/photos', {
    caller: fan,
    body: { artistId: fan.artistId, caption: '', rightsConfirmed: true, ...fields },
  });
}

/** Uploads a generated image, posts it to the board of `fan`, and returns the response body with its `url`. */
export async function postPhoto(server, fan, fields = {}) {
  const url = await uploadImage(server, fan);
  return { ...(await sendPhotoPost(server, fan, { url, ...fields })).body, url };
}

/** Creates an artist with two fans and one photo by `poster`. */
export async function createBoard(server, photoFields = {}) {
  const artistId = await server.createArtist();
  const [poster, viewer] = await server.createFans(2, { artistId });
  return { artistId, poster, viewer, photo: await postPhoto(server, poster, photoFields) };
}

export function pickPhoto(server, fan, photo) {
  return server.sendRequest('PUT', `/photos/${photo.id}/pick`, { caller: fan });
}

export function withdrawPick(server, fan, photo) {
  return server.sendRequest('DELETE', `/photos/${photo.id}/pick`, { caller: fan });
}

/** PICKs `photo` from `count` new accounts, and returns them. */
export async function addPicks(server, photo, count) {
  const fans = await server.createFans(count);
  await Promise.all(fans.map((fan) => pickPhoto(server, fan, photo)));
  return fans;
}

export function reportPhoto(server, fan, photo, reason = 'copyright') {
  return server.sendRequest('POST', '/reports', { caller: fan, body: { photoId: photo.id, reason } });
}

/** Reports `photo` from `count` new accounts at once, and returns them. */
export async function addReports(server, photo, count, reason?) {
  const fans = await server.createFans(count);
  await Promise.all(fans.map((fan) => reportPhoto(server, fan, photo, reason)));
  return fans;
}

export function deletePhoto(server, fan, photo) {
  return server.sendRequest('DELETE', `/photos/${photo.id}`, { caller: fan });
}

export function blockPoster(server, fan, photo) {
  return server.sendRequest('POST', '/blocks', { caller: fan, body: { photoId: photo.id } });
}

/** `decision` is `hide`, `dismiss-reports` or `restore`. */
export async function decidePhoto(server, photo, decision) {
  return server.sendRequest('POST', `/admin/photos/${photo.id}/${decision}`, {
    caller: await server.createOperator(),
  });
}

export async function suspendAccount(server, account, reason = 'Spam') {
  return server.sendRequest('PUT', `/admin/accounts/${account.id}/suspension`, {
    caller: await server.createOperator(),
    body: { reason },
  });
}

export async function restoreAccount(server, account) {
  return server.sendRequest('DELETE', `/admin/accounts/${account.id}/suspension`, {
    caller: await server.createOperator(),
  });
}

export async function listPhotoIds(server, fan, sort = 'newest') {
  const { items } = await server.getJson(`/photos?artistId=${fan.artistId}&sort=${sort}`, fan);
  return items.map((photo) => photo.id);
}

export async function getBalance(server, fan) {
  return (await server.getJson('/me', fan)).points;
}

export async function setArtistStatus(server, artistId, status) {
  return server.sendRequest('PUT', `/admin/artists/${artistId}/status`, {
    caller: await server.createOperator(),
    body: { status, reason: "At the agency's request" },
  });
}
