import { createImage } from '../../support/media';
import { getButton } from './actions';

/** Adds a generated image to the `ImageField` on screen. */
export async function attachImage(page) {
  const removeButtons = getButton(page, 'Remove photo');
  const imageIndex = await removeButtons.count();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose photo').click(),
  ]);
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage().jpeg().toBuffer(),
  });
  await removeButtons.nth(imageIndex).waitFor();
}
