import { ApiError } from '@cheerline/shared/api';
import { MAX_IMAGE_PIXELS } from '@cheerline/shared/rules/limits';
import pLimit from 'p-limit';
import sharp from 'sharp';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
const THUMBNAIL_SHORT_SIDE = 360;
const JPEG_QUALITY = 85;

// Decoding a 50-megapixel image can take over 100 MB, so images are decoded one at a time and never cached.
const runSerially = pLimit(1);
sharp.cache(false);
// sharp uses every core once MALLOC_ARENA_MAX is set, and each of its threads holds its own buffers.
sharp.concurrency(1);

async function validateImageHeader(source: string | Buffer): Promise<void> {
  const { format, compression, width, height } = await sharp(source, { limitInputPixels: false }).metadata();
  if (compression === 'hevc') throw new ApiError(415, 'imageHeic');
  if (!SUPPORTED_FORMATS.includes(format)) throw new ApiError(415, 'imageUnreadable');
  if (width * height > MAX_IMAGE_PIXELS)
    throw new ApiError(413, 'imageTooManyPixels', { maxMegapixels: MAX_IMAGE_PIXELS / 1e6 });
}

async function convertToJpeg(source: string | Buffer, maxSide: number) {
  const { data: image, info } = await sharp(source, { autoOrient: true, failOn: 'truncated' })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(image)
    .resize(THUMBNAIL_SHORT_SIDE, THUMBNAIL_SHORT_SIDE, { fit: 'outside', withoutEnlargement: true })
    .toBuffer();
  return { image, thumbnail, width: info.width, height: info.height };
}

/** Re-encodes the first frame of an image as an upright JPEG without metadata, and makes its thumbnail. */
export async function encodeImage(source: string | Buffer, maxSide: number) {
  try {
    await validateImageHeader(source);
    return await runSerially(() => convertToJpeg(source, maxSide));
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError(415, 'imageUnreadable');
  }
}
