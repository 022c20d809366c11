export function requestSignIn(server, email, referral = {}) {
  return server.sendRequest('POST', '/auth/link', { body: { email, ...referral } });
}

export function verifySignIn(server, body) {
  return server.sendRequest('POST', '/auth/verify', { body });
}

/** Signs in with a mailed code, and returns `{token, user}`. */
export async function signIn(server, email, referral = {}) {
  await requestSignIn(server, email, referral);
  const { code } = server.readMailedCredentials(server.outbox.mail.at(-1).to);
  return (await verifySignIn(server, { email, code })).body;
}

export function submitSignUp(server, session, fields = {}) {
  return server.sendRequest('POST', '/auth/signup', {
    caller: session,
    body: { nickname: 'newcomer', birthDate: '2004-03-09', acceptedTerms: true, ...fields },
  });
}

/** Creates an account through the public API, and returns its profile with its `token`. */
export async function signUp(server, email, fields = {}) {
  const session = await signIn(server, email);
  return { ...(await submitSignUp(server, session, fields)).body, token: session.token };
}
