import { decidePhoto, reportPhoto, suspendAccount } from '../board';
import { AD_END_DATE, AD_START_DATE, announceCampaign, setGaugeTarget, winCampaign } from '../campaigns';
import { uploadImage } from '../media';
import { fileRightsRequest } from '../rights';

const reason = 'A stated reason.';
const notice = { title: 'Maintenance', body: 'Tonight at two.' };

async function createResource(server, caller, url, body) {
  return (await server.sendRequest('POST', url, { caller, body })).body;
}

function createArtistRequest({ server, fan }) {
  return createResource(server, fan, '/artist-requests', { name: 'ORBIT7', debutDate: '2019-03-04' });
}

async function createRunningCampaign({ server, artistId, operator }) {
  const { campaign } = await winCampaign(server, artistId);
  await announceCampaign(server, operator, campaign.id);
  await server.advanceTo(AD_START_DATE);
  return campaign;
}

async function prepareStationPhotos(fixture) {
  const params = await createRunningCampaign(fixture);
  return { params, body: { urls: [await uploadImage(fixture.server, fixture.operator, 'campaign')] } };
}

export const operatorScenarios = {
  approveArtistRequest: async (fixture) => ({ params: await createArtistRequest(fixture) }),
  rejectArtistRequest: async (fixture) => ({ params: await createArtistRequest(fixture), body: { reason } }),
  correctArtist: ({ artistId }) => ({
    params: { id: artistId },
    body: { name: 'MINT PARADE', debutDate: '2021-05-17', aliases: [], reason },
  }),
  setArtistStatus: ({ artistId }) => ({ params: { id: artistId }, body: { status: 'hidden', reason } }),
  decideRightsRequest: async ({ server, artistId }) => ({
    params: await fileRightsRequest(server, { subjectId: artistId }),
    body: { outcome: 'hideArtist', reason },
  }),

  announceCampaign: async ({ server, artistId }) => ({
    params: (await winCampaign(server, artistId)).campaign,
    body: {
      station: 'Hapjeong',
      startDate: AD_START_DATE,
      endDate: AD_END_DATE,
      designUrl: null,
      rightsBasis: 'textOnly',
    },
  }),
  requeueCampaign: async (fixture) => ({ params: await createRunningCampaign(fixture), body: { reason } }),
  addStationPhotos: prepareStationPhotos,
  removeStationPhoto: async (fixture) => {
    const { params, body } = await prepareStationPhotos(fixture);
    const { photos } = await createResource(
      fixture.server,
      fixture.operator,
      `/admin/campaigns/${params.id}/photos`,
      body,
    );
    return { params: { id: params.id, photoId: photos[0].id } };
  },
  setGaugeTarget: ({ artistId }) => ({ body: { artistId, target: 1_000, reason } }),
  clearGaugeTarget: async ({ server, artistId }) => {
    await setGaugeTarget(server, { artistId, target: 1_000 });
    return { body: { artistId, reason } };
  },
  setBonusMinimum: () => ({ body: { fanCount: 3, points: 500, reason } }),

  hidePhoto: ({ photo }) => ({ params: photo }),
  dismissPhotoReports: async ({ server, otherFan, photo }) => {
    await reportPhoto(server, otherFan, photo);
    return { params: photo };
  },
  restorePhoto: async ({ server, photo }) => {
    await decidePhoto(server, photo, 'hide');
    return { params: photo };
  },
  suspendAccount: ({ fan }) => ({ params: fan, body: { reason } }),
  restoreAccount: async ({ server, fan }) => {
    await suspendAccount(server, fan);
    return { params: fan };
  },
  resetNickname: ({ fan }) => ({ params: fan, body: { currentNickname: fan.nickname, reason } }),

  replyToInquiry: async ({ server, fan }) => ({
    params: await createResource(server, fan, '/inquiries', { body: 'A question.' }),
    body: { reply: 'An answer.' },
  }),
  createNotice: () => ({ body: notice }),
  updateNotice: async ({ server, operator }) => ({
    params: await createResource(server, operator, '/admin/notices', notice),
    body: { ...notice, body: 'Tonight at three.', revision: 1 },
  }),
};
