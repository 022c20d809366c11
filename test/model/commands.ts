import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect } from 'vitest';
import { uploadImage } from '../support/media';
import { earnExtraSpin } from '../support/missions';
import { applyFill, closeDay, getArtistOf, HOUR_MS } from './reference-model';

export const FAN_COUNT = 6;
export const ARTIST_COUNT = 3;

const FIXED_REWARDS = { attendance: 10, fortune: 5, compat: 5, defend: 30 };
const ROULETTE_PRIZES = [5, 10, 20, 30, 50, 100];

async function sendFill(model, server, { fanIndex, amount }) {
  const fan = model.fans[fanIndex];
  const isAccepted = applyFill(model, fan, amount);
  const idempotencyKey = randomUUID();
  const { status, body } = await server.fillGauge(fan, amount, idempotencyKey);
  expect(status === 200).toBe(isAccepted);
  if (isAccepted) fan.fills.push({ artistId: fan.artistId, amount, idempotencyKey, receipt: body });
}

async function sendSimultaneousFills(model, server, { amount }) {
  await Promise.all(model.fans.map((_fan, fanIndex) => sendFill(model, server, { fanIndex, amount })));
}

async function retryFirstFill(model, server, { fanIndex }) {
  const fan = model.fans[fanIndex];
  const [fill] = fan.fills;
  if (!fill || fan.isDeleted) return;
  const { body } = await server.fillGauge(
    { ...fan, artistId: fill.artistId },
    fill.amount,
    fill.idempotencyKey,
  );
  expect(body).toEqual(fill.receipt);
}

async function reuseKeyWithOtherAmount(model, server, { fanIndex }) {
  const fan = model.fans[fanIndex];
  const fill = fan.fills.at(-1);
  if (!fill || fan.isDeleted) return;
  const { body } = await server.fillGauge(fan, fill.amount + 1, fill.idempotencyKey);
  expect(body.code).toBe('idempotencyKeyReused');
}

async function sendCancelledFill(model, server, { fanIndex, amount }) {
  const fan = model.fans[fanIndex];
  if (fan.isDeleted) return;
  const idempotencyKey = randomUUID();
  await server.sendRequest('POST', `/gauge/fills/${idempotencyKey}/resolve`, { caller: fan });
  expect((await server.fillGauge(fan, amount, idempotencyKey)).body.code).toBe('fillCancelled');
}

function isMissionAvailable(model, fan, kind) {
  const artist = getArtistOf(model, fan);
  if (kind === 'compat') return !artist.isHidden;
  if (kind === 'defend')
    return !artist.isHidden && artist.previousRank === 1 && fan.today.filledByArtist[artist.id] >= 100;
  return true;
}

async function claimMission(model, server, { fanIndex, kind }) {
  const fan = model.fans[fanIndex];
  const claimKey = kind === 'compat' ? `compat ${fan.artistId}` : kind;
  const isAccepted =
    !fan.isDeleted && !fan.today.claims.has(claimKey) && isMissionAvailable(model, fan, kind);
  const { status, body } = await server.sendRequest('POST', `/missions/${kind}/claim`, { caller: fan });
  expect(status === 200).toBe(isAccepted);
  if (!isAccepted) return;

  fan.today.claims.add(claimKey);
  if (kind === 'roulette') expect(ROULETTE_PRIZES).toContain(body.earned);
  fan.balance += FIXED_REWARDS[kind] ?? body.earned;
  if (kind === 'attendance') fan.streak += 1;
  if (kind === 'attendance' && fan.streak === 7) fan.balance += 50;
}

async function spinAfterAd(model, server, { fanIndex }) {
  const fan = model.fans[fanIndex];
  if (fan.isDeleted) return;
  const isGranted = fan.today.extraSpinCount < 2;
  expect((await earnExtraSpin(server, fan)).status === 200).toBe(isGranted);
  if (!isGranted) return;

  const { body } = await server.sendRequest('POST', '/missions/roulette/claim', { caller: fan });
  expect(ROULETTE_PRIZES).toContain(body.earned);
  fan.today.extraSpinCount += 1;
  fan.balance += body.earned;
}

async function changeArtist(model, server, { fanIndex, artistIndex }) {
  const fan = model.fans[fanIndex];
  const artist = model.artists[artistIndex];
  const nowMs = server.clock.now().getTime();
  const canChange = getArtistOf(model, fan).isHidden || nowMs - fan.artistChosenAtMs >= 168 * HOUR_MS;
  await server.sendRequest('PUT', '/me/artist', { caller: fan, body: { artistId: artist.id } });
  if (canChange && !artist.isHidden && artist.id !== fan.artistId)
    Object.assign(fan, { artistId: artist.id, artistChosenAtMs: nowMs });
}

async function advanceDays(model, server, { dayCount }) {
  for (let day = 0; day < dayCount; day++) closeDay(model);
  await server.advanceDays(dayCount);
}

async function setTarget(model, server, { artistIndex, target }) {
  const artist = model.artists[artistIndex];
  if (artist) artist.ownTarget = target;
  else model.defaultTarget = target;
  await server.sendRequest('PUT', '/admin/gauge-target', {
    caller: model.operator,
    body: { artistId: artist?.id, target, reason: 'Model test' },
  });
}

async function toggleArtistStatus(model, server, { artistIndex }) {
  const artist = model.artists[artistIndex];
  artist.isHidden = !artist.isHidden;
  await server.sendRequest('PUT', `/admin/artists/${artist.id}/status`, {
    caller: model.operator,
    body: { status: artist.isHidden ? 'hidden' : 'active', reason: 'Model test' },
  });
}

async function postPhoto(model, server, { fanIndex }) {
  const fan = model.fans[fanIndex];
  const body = {
    artistId: fan.artistId,
    url: await uploadImage(server, fan),
    caption: '',
    rightsConfirmed: true,
  };
  const response = await server.sendRequest('POST', '/photos', { caller: fan, body });
  if (fan.isDeleted || getArtistOf(model, fan).isHidden) return;

  const reward = fan.today.postCount < 3 ? 10 : 0;
  fan.today.postCount += 1;
  fan.balance += reward;
  fan.photos.push({ id: response.body.id, reward, postedAtMs: server.clock.now().getTime() });
}

async function deleteNewestPhoto(model, server, { fanIndex }) {
  const fan = model.fans[fanIndex];
  const photo = fan.photos.pop();
  if (!photo) return;
  await server.sendRequest('DELETE', `/photos/${photo.id}`, { caller: fan });
  if (server.clock.now().getTime() - photo.postedAtMs < 24 * HOUR_MS) fan.balance -= photo.reward;
}

async function deleteAccount(model, server, { fanIndex }) {
  model.fans[fanIndex].isDeleted = true;
  await server.sendRequest('DELETE', '/me', { caller: model.fans[fanIndex] });
}

function defineCommand(weight, execute, parameterArbitraries) {
  const arbitrary = fc.record(parameterArbitraries).map((parameters) => ({
    run: (model, server) => execute(model, server, parameters),
    toString: () => `${execute.name}(${JSON.stringify(parameters)})`,
  }));
  return { weight, arbitrary };
}

const fanIndex = fc.nat(FAN_COUNT - 1);
const artistIndex = fc.nat(ARTIST_COUNT - 1);
// Round amounts produce ties and exact completions; large ones overflow several rounds.
const amount = fc.oneof(fc.constantFrom(100, 500, 1000), fc.integer({ min: 1, max: 5000 }));

export const commandArbitrary = fc.oneof(
  defineCommand(20, sendFill, { fanIndex, amount }),
  defineCommand(6, sendSimultaneousFills, { amount }),
  defineCommand(5, retryFirstFill, { fanIndex }),
  defineCommand(2, reuseKeyWithOtherAmount, { fanIndex }),
  defineCommand(2, sendCancelledFill, { fanIndex, amount }),
  defineCommand(20, claimMission, {
    fanIndex,
    kind: fc.constantFrom('roulette', ...Object.keys(FIXED_REWARDS)),
  }),
  // Two fans only, so that histories reach the daily limit.
  defineCommand(8, spinAfterAd, { fanIndex: fc.nat(1) }),
  defineCommand(5, changeArtist, { fanIndex, artistIndex }),
  defineCommand(7, advanceDays, { dayCount: fc.constantFrom(1, 1, 1, 1, 2, 7) }),
  defineCommand(4, setTarget, {
    artistIndex: fc.option(artistIndex, { freq: 2 }),
    target: fc.integer({ min: 1000, max: 9000 }),
  }),
  defineCommand(2, toggleArtistStatus, { artistIndex }),
  defineCommand(4, postPhoto, { fanIndex }),
  defineCommand(4, deleteNewestPhoto, { fanIndex }),
  defineCommand(1, deleteAccount, { fanIndex }),
);
