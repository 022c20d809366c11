import sharp from 'sharp';
import { createImage } from './media';

const COLOR_NAMES = { '100': 'red', '001': 'blue', '111': 'white', '000': 'black' };

/** Stored as 60×40 with EXIF orientation 6. Upright, it is 40×60 and only its top-left corner is red. */
export async function createRotatedJpeg() {
  const marker = await createImage({ width: 20, height: 20, background: 'red' }).png().toBuffer();
  return createImage({ background: 'blue' })
    .composite([{ input: marker, gravity: 'southwest' }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

export function createTransparentPng() {
  return createImage({ background: 'transparent' }).png().toBuffer();
}

export async function createAnimatedGif(frameColors) {
  const frames = await Promise.all(
    frameColors.map((background) => createImage({ background }).png().toBuffer()),
  );
  return sharp(frames, { join: { animated: true } })
    .gif()
    .toBuffer();
}

/** sharp has no HEVC encoder, so this is a HEIF container from its AV1 encoder with the HEIC brand. */
export async function createHeicFile() {
  const avifFile = await createImage().removeAlpha().avif({ effort: 0 }).toBuffer();
  return Buffer.from(avifFile.toString('latin1').replaceAll('avif', 'heic'), 'latin1');
}

/** Names the colour of the first pixel, tolerating JPEG loss. */
export async function readTopLeftColor(file) {
  const channels = [...(await sharp(file).raw().toBuffer()).subarray(0, 3)];
  return COLOR_NAMES[channels.map((value) => Math.round(value / 255)).join('')];
}
