export const REQUESTER_EMAIL = 'legal@agency.example';

export function requestRightsCode(server, email = REQUESTER_EMAIL, headers = {}) {
  return server.sendRequest('POST', '/rights-requests/code', { body: { email }, headers });
}

/** Requests a code, and returns a valid request body that contains it. `fields` needs a `subjectId`. */
export async function prepareRightsRequest(server, { email = REQUESTER_EMAIL, ...fields }, headers = {}) {
  await requestRightsCode(server, email, headers);
  return {
    subjectType: 'artist',
    requesterRole: 'agency',
    requesterName: 'Harbour Agency',
    remedy: 'removal',
    explanation: 'We did not agree to this.',
    email,
    code: server.readMailedCredentials(email).code,
    ...fields,
  };
}

export function sendRightsRequest(server, body, headers = {}) {
  return server.sendRequest('POST', '/rights-requests', { body, headers });
}

/** Files a request through the public API, and returns its `id` and `reference`. */
export async function fileRightsRequest(server, fields, headers = {}) {
  const response = await sendRightsRequest(
    server,
    await prepareRightsRequest(server, fields, headers),
    headers,
  );
  return server.db
    .selectFrom('rightsRequests')
    .select(['id', 'reference'])
    .where('reference', '=', response.body.reference)
    .executeTakeFirstOrThrow();
}

export async function decideRightsRequest(server, request, outcome, fields = {}) {
  return server.sendRequest('POST', `/admin/rights-requests/${request.id}/decision`, {
    caller: await server.createOperator(),
    body: { outcome, reason: 'The rights holder objected.', ...fields },
  });
}

export async function setArtistStatus(server, artistId, status, reason = 'The agency asked for it.') {
  return server.sendRequest('PUT', `/admin/artists/${artistId}/status`, {
    caller: await server.createOperator(),
    body: { status, reason },
  });
}
