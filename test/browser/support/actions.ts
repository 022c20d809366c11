export function getButton(scope, name) {
  return scope.getByRole('button', { name });
}

/** Screens below the top of the stack stay mounted, so text must be filtered by visibility. */
export function getVisibleText(scope, text, options?) {
  return scope.getByText(text, options).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function requestSignInMail(page, email) {
  await page.getByLabel('E-mail').fill(email);
  await getButton(page, 'Send me a sign-in link').click();
  await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
}

export async function enterCode(page, code) {
  await page.getByLabel('Code', { exact: true }).first().fill(code);
}

/** Signs in from the Welcome screen with the mailed code. */
export async function signInWithCode(page, server, email) {
  await requestSignInMail(page, email);
  await enterCode(page, server.readMailedCredentials(email).code);
  await getButton(page, 'Continue').click();
}

export async function submitSignUpForm(page, { nickname = 'newcomer', birthDate = '2004-03-09' } = {}) {
  await page.getByLabel('Nickname').fill(nickname);
  await page.getByLabel('Birth date').fill(birthDate);
  await page.getByRole('checkbox').check();
  await getButton(page, 'Join Cheerline').click();
}

export async function chooseArtist(page, name) {
  await getButton(page, name).click();
  await getButton(page, 'Start cheering').click();
}

export async function submitArtistRequest(page, name) {
  await getButton(page, 'Request artist').click();
  await page.getByRole('textbox', { name: 'Artist name' }).fill(name);
  await page.getByRole('textbox', { name: 'Debut date' }).fill('2026.10.5');
  await getButton(page, 'Send request').click();
  await getVisibleText(page, 'In review').waitFor();
}

/** Opens the Fill sheet from Home and submits `amount`. */
export async function submitFill(page, amount) {
  await getButton(page, /^Fill · /).click();
  const sheet = page.getByRole('dialog', { name: 'Fill' });
  await sheet.getByLabel('Amount').fill(String(amount));
  await getButton(sheet, /^Fill/).click();
}
