import { expect } from 'vitest';
import { test } from '../support/api-test';
import {
  AD_END_DATE,
  AD_START_DATE,
  announceCampaign,
  createAnnouncedCampaign,
  createPendingCampaign,
} from '../support/campaigns';
import { uploadImage } from '../support/media';

test('the required fields alone announce an ad', async ({ server }) => {
  const { artistId, campaign } = await createAnnouncedCampaign(server, { rightsBasis: 'licensed' });
  expect((await server.getJson(`/campaigns?artistId=${artistId}`)).items).toMatchObject([
    {
      id: campaign.id,
      artistId,
      round: 1,
      status: 'scheduled',
      station: 'Hapjeong',
      startDate: AD_START_DATE,
      endDate: AD_END_DATE,
      designUrl: expect.stringMatching(/^\/media\//),
    },
  ]);
});

test('an unlisted station keeps the Korean name and lines that were entered', async ({ server }) => {
  const { campaign } = await createAnnouncedCampaign(server, {
    station: 'Gongdeok',
    stationKoreanName: '공덕',
    stationLines: ['6', '5'],
  });
  expect(campaign.stationSign).toEqual({ name: 'Gongdeok', koreanName: '공덕', lines: ['5', '6'] });
});

test.for([
  ['campaignEndsBeforeStart', { endDate: '2030-03-14' }],
  ['dateNonexistent', { endDate: '2030-04-31' }],
  ['campaignStartsBeforeWin', { startDate: '2030-03-09' }],
  ['campaignTooLong', { endDate: '2032-03-20' }],
  ['campaignDesignRequired', { designUrl: null }],
  ['campaignLicenceNoteRequired', { rightsBasis: 'licensed', licenceNote: ' ' }],
  ['confirmationRequired', { fanAdConfirmed: false }],
  ['required', { rightsBasis: undefined }],
])('an announcement is refused with %s', async ([code, fields], { server }) => {
  const { operator, campaign } = await createPendingCampaign(server);
  expect(await announceCampaign(server, operator, campaign.id, fields)).toMatchObject({
    status: 400,
    body: { code },
  });
});

test('dates that have already passed are refused', async ({ server }) => {
  const { operator, campaign } = await createPendingCampaign(server);
  await server.advanceDays(11);
  expect((await announceCampaign(server, operator, campaign.id)).body.code).toBe('campaignEndsInPast');
});

test('the dates of an ended ad are final', async ({ server }) => {
  const { operator, campaign } = await createAnnouncedCampaign(server);
  await server.advanceDays(11);
  const response = await announceCampaign(server, operator, campaign.id, {
    endDate: '2030-04-20',
    reason: 'Extended.',
  });
  expect(response.body.code).toBe('campaignAlreadyEnded');
});

test('a text-only ad needs no image', async ({ server }) => {
  const { campaign } = await createAnnouncedCampaign(server, { rightsBasis: 'textOnly', designUrl: null });
  expect(campaign).toMatchObject({ status: 'scheduled', rightsBasis: 'textOnly', designUrl: null });
});

test('a board photo is refused as a design', async ({ server }) => {
  const { operator, campaign } = await createPendingCampaign(server);
  const designUrl = await uploadImage(server, operator, 'photo');
  expect((await announceCampaign(server, operator, campaign.id, { designUrl })).body.code).toBe(
    'uploadNotFound',
  );
});

test('only operators can read the licence note', async ({ server }) => {
  const licenceNote = 'Contract 2030-17 with the photographer';
  const { campaign, fan } = await createAnnouncedCampaign(server, { rightsBasis: 'licensed', licenceNote });
  expect(campaign.licenceNote).toBe(licenceNote);
  for (const url of ['/campaigns', `/campaigns/${campaign.id}`, '/me/tickets', '/decisions'])
    expect(JSON.stringify(await server.getJson(url, fan)), url).not.toContain(licenceNote);
});

test('an announcement is pushed to the fandom and to supporters who left it', async ({ server }) => {
  const { artistId, operator, campaign, fan: formerFan } = await createPendingCampaign(server);
  const otherArtistId = await server.createArtist('ORBIT7');
  await server.sendRequest('PUT', '/me/artist', { caller: formerFan, body: { artistId: otherArtistId } });
  const currentFan = await server.createFan({ artistId });
  const otherFan = await server.createFan({ artistId: otherArtistId });
  for (const caller of [formerFan, currentFan, otherFan])
    await server.sendRequest('PUT', '/me/push-token', { caller, body: { token: caller.id } });

  await announceCampaign(server, operator, campaign.id);
  await server.runQueuedJobs();
  expect(server.outbox.push.map((push) => push.userId).sort()).toEqual([formerFan.id, currentFan.id].sort());
});

test('a retried announcement notifies once', async ({ server }) => {
  const { operator, campaign } = await createAnnouncedCampaign(server, { expectedVersion: 1 });
  const retry = await announceCampaign(server, operator, campaign.id, {
    designUrl: campaign.designUrl,
    expectedVersion: 1,
  });
  expect(retry.status).toBe(200);
  expect(await server.db.selectFrom('notifications').select('link').execute()).toEqual([
    { link: `/ad/${campaign.id}` },
  ]);
});

test('changing announced details needs a reason', async ({ server }) => {
  const { operator, campaign } = await createAnnouncedCampaign(server);
  const response = await announceCampaign(server, operator, campaign.id, { station: 'Jamsil' });
  expect(response.body.code).toBe('campaignReasonRequired');
});

test("a second operator's reschedule appears in the history with its reason", async ({ server }) => {
  const { campaign } = await createAnnouncedCampaign(server);
  await announceCampaign(server, await server.createOperator(), campaign.id, {
    designUrl: campaign.designUrl,
    endDate: '2030-03-22',
    reason: 'The board was under repair.',
  });
  expect((await server.getJson(`/campaigns/${campaign.id}`)).changes).toMatchObject([
    {
      summary: { en: 'Dates moved to 15 Mar – 22 Mar 2030 (was 15 Mar – 20 Mar 2030)' },
      reason: 'The board was under repair.',
    },
    { summary: { en: 'Booked at Hapjeong, 15 Mar – 20 Mar 2030' }, reason: null },
  ]);
});

test('a reschedule keeps the optional details that it omits', async ({ server }) => {
  const details = { location: 'Transfer passage', licenceNote: 'Contract 17' };
  const { operator, campaign } = await createAnnouncedCampaign(server, {
    rightsBasis: 'licensed',
    ...details,
  });
  const response = await announceCampaign(server, operator, campaign.id, {
    rightsBasis: 'licensed',
    designUrl: campaign.designUrl,
    endDate: '2030-03-22',
    reason: 'Two more days.',
  });
  expect(response.body).toMatchObject(details);
});

test('correcting the licence note is not a public change', async ({ server }) => {
  const { operator, campaign } = await createAnnouncedCampaign(server, { rightsBasis: 'licensed' });
  const response = await announceCampaign(server, operator, campaign.id, {
    rightsBasis: 'licensed',
    designUrl: campaign.designUrl,
    licenceNote: 'Contract 18',
  });
  expect(response.body).toMatchObject({ licenceNote: 'Contract 18', changes: [{ kind: 'announced' }] });
});

test('of two simultaneous edits of one version, one is refused', async ({ server }) => {
  const { campaign } = await createPendingCampaign(server);
  const responses = await Promise.all(
    ['Jamsil', 'Gangnam'].map(async (station) =>
      announceCampaign(server, await server.createOperator(), campaign.id, {
        station,
        reason: 'Booked.',
        expectedVersion: 1,
      }),
    ),
  );
  expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'campaignVersionConflict',
    'scheduled',
  ]);
});

test('a replaced design is no longer served', async ({ server }) => {
  const { operator, campaign } = await createAnnouncedCampaign(server);
  await announceCampaign(server, operator, campaign.id, { reason: 'A typo was fixed.' });
  expect((await server.sendRequest('GET', campaign.designUrl)).status).toBe(404);
});

test('an announcement is a public decision', async ({ server }) => {
  const { artistId } = await createAnnouncedCampaign(server);
  expect(await server.db.selectFrom('operatorActions').selectAll().execute()).toMatchObject([
    { artistId, action: 'announceCampaign', publicSummary: { ko: expect.stringContaining('합정') } },
  ]);
});
