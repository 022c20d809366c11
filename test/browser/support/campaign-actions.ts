import { AD_END_DATE, AD_START_DATE } from '../../support/campaigns';
import { attachImage } from './attach-image';

export function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Fills the open announcement form with a valid booking at Hapjeong. */
export async function fillAnnouncementForm(page) {
  await page.getByRole('button', { name: 'Hapjeong', exact: true }).click();
  await getTextbox(page, 'Where the board is').fill('CM board, transfer passage');
  await getTextbox(page, 'First day').fill(AD_START_DATE);
  await getTextbox(page, 'Last day').fill(AD_END_DATE);
  await attachImage(page);
  await page.getByRole('radio', { name: 'Own artwork' }).check();
  await page.getByRole('checkbox', { name: 'fan ad' }).check();
}
