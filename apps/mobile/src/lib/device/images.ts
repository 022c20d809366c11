import { ApiError } from '@cheerline/shared/api';
import { MAX_IMAGE_SIDE, type MediaPurpose } from '@cheerline/shared/rules/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

/** An image on the device, resized and ready to upload. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
  mimeType: string;
  purpose: MediaPurpose;
}

export interface SourceImage {
  uri: string;
  mimeType?: string;
}

const TRANSPARENT_MIME_TYPE = /png|webp|gif/;
const HEIC_MIME_TYPE = /hei[cf]/i;
const JPEG_QUALITY = 0.9;

/** Resolves to null when the fan cancels. The system picker needs no permission. */
export async function pickLibraryImage(): Promise<SourceImage | null> {
  const result = await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' });
  return result.assets?.[0] ?? null;
}

/** Returns the selection of a picker that was open when Android destroyed the app's activity. */
export async function recoverPickedImage(): Promise<SourceImage | null> {
  if (Platform.OS !== 'android') return null;
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets?.[0] ?? null) : null;
}

export async function resizeImage(
  { uri, mimeType = '' }: SourceImage,
  purpose: MediaPurpose,
): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync().catch(() => {
    throw new ApiError(415, HEIC_MIME_TYPE.test(mimeType) ? 'imageHeic' : 'imageUnreadable');
  });

  const maxSide = MAX_IMAGE_SIDE[purpose];
  if (Math.max(image.width, image.height) > maxSide) {
    image = await context
      .resize(image.width >= image.height ? { width: maxSide } : { height: maxSide })
      .renderAsync();
  }
  // JPEG would turn transparency black. The server flattens a PNG onto white.
  const format = TRANSPARENT_MIME_TYPE.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const savedImage = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return {
    uri: savedImage.uri,
    width: savedImage.width,
    height: savedImage.height,
    mimeType: `image/${format}`,
    purpose,
  };
}
