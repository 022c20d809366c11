import { uploadImage } from './media';

export const AD_START_DATE = '2030-03-15';
export const AD_END_DATE = '2030-03-20';

/** Completes the artist's open round with one new fan's fill, and returns the fan and the pending campaign. */
export async function winCampaign(server, artistId) {
  const { target, filled } = await server.getJson(`/gauge/${artistId}`);
  const fan = await server.createFan({ artistId, points: target - filled });
  await server.fillGauge(fan, target - filled);
  const { items } = await server.getJson(`/campaigns?artistId=${artistId}`);
  return { fan, campaign: items[0] };
}

/** Sends a valid announcement with only the required fields. `fields` overrides or extends it. */
export async function announceCampaign(server, operator, campaignId, fields = {}) {
  return server.sendRequest('PUT', `/admin/campaigns/${campaignId}`, {
    caller: operator,
    body: {
      station: 'Hapjeong',
      startDate: AD_START_DATE,
      endDate: AD_END_DATE,
      designUrl: 'designUrl' in fields ? undefined : await uploadImage(server, operator, 'campaign'),
      rightsBasis: 'ownArtwork',
      ...fields,
    },
  });
}

/** Creates an operator, and an artist whose fandom has won one pending campaign. */
export async function createPendingCampaign(server, artistName?) {
  const artistId = await server.createArtist(artistName);
  return { artistId, operator: await server.createOperator(), ...(await winCampaign(server, artistId)) };
}

export async function createAnnouncedCampaign(server, fields = {}) {
  const fixture = await createPendingCampaign(server);
  const response = await announceCampaign(server, fixture.operator, fixture.campaign.id, fields);
  return { ...fixture, campaign: response.body };
}

export async function setGaugeTarget(server, body) {
  return server.sendRequest('PUT', '/admin/gauge-target', {
    caller: await server.createOperator(),
    body: { reason: 'Board prices changed.', ...body },
  });
}

/** Adds `urls`, or else one new upload. */
export async function addStationPhotos(server, { operator, campaign }, urls?) {
  return server.sendRequest('POST', `/admin/campaigns/${campaign.id}/photos`, {
    caller: operator,
    body: { urls: urls ?? [await uploadImage(server, operator, 'campaign')] },
  });
}
