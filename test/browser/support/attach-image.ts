import { getButton } from './actions';
import { choosePhoto } from './board-actions';

/** Adds a generated image to the `ImageField` on screen, and waits for its preview. */
export async function attachImage(page) {
  const removeButtons = getButton(page, 'Remove photo');
  const imageIndex = await removeButtons.count();
  await choosePhoto(page);
  await removeButtons.nth(imageIndex).waitFor();
}
