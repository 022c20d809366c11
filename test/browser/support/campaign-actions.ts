import { AD_END_DATE, AD_START_DATE } from '../../support/campaigns';
import { createImage } from '../../support/media';
import { getButton } from './actions';

export function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function chooseCampaignImage(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photo').click();
  const buffer = await createImage({ width: 270, height: 480 }).jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'design.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, 'Remove photo').waitFor();
}

/** Fills the open announcement form with a valid booking at Hapjeong. */
export async function fillAnnouncementForm(page) {
  await page.getByRole('button', { name: 'Hapjeong', exact: true }).click();
  await getTextbox(page, 'Where the board is').fill('CM board, transfer passage');
  await getTextbox(page, 'First day').fill(AD_START_DATE);
  await getTextbox(page, 'Last day').fill(AD_END_DATE);
  await chooseCampaignImage(page);
  await page.getByRole('radio', { name: 'Own artwork' }).check();
  await page.getByRole('checkbox', { name: 'fan ad' }).check();
}
