import { createImage } from '../../support/media';
import { getButton } from './actions';

/** Chooses a file in the system picker. Without `buffer`, the file is a generated JPEG. */
export async function choosePhoto(
  page,
  { name = 'a.jpg', mimeType = 'image/jpeg', buffer = undefined } = {},
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photo').click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType, buffer: buffer ?? (await createImage().jpeg().toBuffer()) });
}

export async function submitUploadForm(page) {
  await page.getByRole('img', { name: 'Selected photo' }).waitFor();
  await page.getByRole('checkbox').check();
  await getButton(page, 'Post photo').click();
}

export function confirmDialog(page, label) {
  return getButton(page.getByRole('dialog'), label).click();
}
