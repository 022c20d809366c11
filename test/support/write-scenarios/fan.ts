import { randomUUID } from 'node:crypto';
import { TERMS_VERSION } from '@cheerline/shared/rules/accounts';
import { requestSignIn, signIn } from '../accounts';
import { blockPoster, pickPhoto } from '../board';
import { winCampaign } from '../campaigns';
import { createImage, uploadImage } from '../media';
import { claimMission, createAdReceipt } from '../missions';
import { prepareRightsRequest } from '../rights';

const phoneNumber = '+82 10 2345 6789';

/** The write endpoints that need no operator role. */
export const fanScenarios = {
  requestSignIn: ({ fan }) => ({ body: { email: fan.email } }),
  verifySignIn: async ({ server, fan }) => {
    await requestSignIn(server, fan.email);
    return { body: server.readMailedCredentials(fan.email) };
  },
  signUp: async ({ server, fan }) => ({
    caller: await signIn(server, 'new@example.com'),
    body: {
      nickname: 'newcomer',
      birthDate: '2004-03-09',
      acceptedTerms: true,
      inviteCode: (await server.getJson('/me', fan)).inviteCode,
    },
  }),
  signOut: () => ({}),
  acceptTerms: () => ({ body: { version: TERMS_VERSION } }),
  chooseArtist: async ({ server }) => ({ body: { artistId: await server.createArtist('ORBIT7') } }),
  requestArtist: () => ({ body: { name: 'ORBIT7', debutDate: '2019-03-04' } }),
  updateProfile: async ({ server, fan }) => ({
    body: { nickname: 'renamed', photoUrl: await uploadImage(server, fan, 'profile') },
  }),
  updateAccountSettings: () => ({ body: { isAnonymous: true } }),
  requestPhoneCode: () => ({ body: { phoneNumber } }),
  verifyPhoneNumber: async ({ server, fan }) => {
    await server.sendRequest('POST', '/me/phone/code', { caller: fan, body: { phoneNumber } });
    return { body: { code: /\d{6}/.exec(server.outbox.sms.at(-1).text)[0] } };
  },
  removePhoneNumber: () => ({}),
  deleteAccount: () => ({}),
  setPushToken: () => ({ body: { token: 'device-token' } }),
  markInboxRead: () => ({ body: { lastSequence: 1 } }),
  sendInquiry: () => ({ body: { body: 'A question.' } }),

  claimMission: () => ({ params: { kind: 'attendance' } }),
  grantExtraSpin: async ({ server, fan }) => {
    await claimMission(server, fan, 'roulette');
    return { body: { receipt: await createAdReceipt(server, fan) } };
  },
  fillGauge: ({ artistId }) => ({ body: { artistId, amount: 70 } }),
  resolveFill: () => ({ params: { idempotencyKey: randomUUID() } }),
  markWinSeen: async ({ server, artistId }) => ({ params: (await winCampaign(server, artistId)).campaign }),

  uploadMedia: async () => {
    const body = new FormData();
    body.append('file', new Blob([await createImage().jpeg().toBuffer()]), 'a.jpg');
    return { body };
  },
  postPhoto: async ({ server, fan, artistId }) => ({
    body: { artistId, url: await uploadImage(server, fan), rightsConfirmed: true },
  }),
  deletePhoto: ({ photo }) => ({ params: photo }),
  pickPhoto: ({ otherFan, photo }) => ({ caller: otherFan, params: photo }),
  withdrawPick: async ({ server, otherFan, photo }) => {
    await pickPhoto(server, otherFan, photo);
    return { caller: otherFan, params: photo };
  },
  reportPhoto: ({ otherFan, photo }) => ({ caller: otherFan, body: { photoId: photo.id, reason: 'abuse' } }),
  blockPoster: ({ otherFan, photo }) => ({ caller: otherFan, body: { photoId: photo.id } }),
  unblockFan: async ({ server, fan, otherFan, photo }) => {
    await blockPoster(server, otherFan, photo);
    return { caller: otherFan, params: fan };
  },

  requestRightsCode: () => ({ body: { email: 'legal@agency.example' } }),
  fileRightsRequest: async ({ server, artistId }) => ({
    body: await prepareRightsRequest(server, { subjectId: artistId }),
  }),
};
