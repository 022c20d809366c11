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
  /** Set in a browser only. */
  file?: File;
}

const TRANSPARENT_MIME_TYPE = /png|webp|gif/;
const HEIC_MIME_TYPE = /hei[cf]/i;
const HEIC_SIGNATURE = /ftyp(hei|hev|mif1|msf1)/;
const SIGNATURE_BYTE_COUNT = 12;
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

/** A browser derives `mimeType` from the file name, so only the signature identifies a renamed file. */
async function isHeicImage({ mimeType = '', file }: SourceImage): Promise<boolean> {
  const signature = (await file?.slice(0, SIGNATURE_BYTE_COUNT).text()) ?? '';
  return HEIC_MIME_TYPE.test(mimeType) || HEIC_SIGNATURE.test(signature);
}

export async function resizeImage(source: SourceImage, purpose: MediaPurpose): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(source.uri);
  const original = await context.renderAsync().catch(async () => {
    throw new ApiError(415, (await isHeicImage(source)) ? 'imageHeic' : 'imageUnreadable');
  });

  const maxSide = MAX_IMAGE_SIDE[purpose];
  if (Math.max(original.width, original.height) > maxSide)
    context.resize(original.width >= original.height ? { width: maxSide } : { height: maxSide });
  const image = await context.renderAsync();
  // JPEG would turn transparency black. The server flattens a PNG onto white.
  const format = TRANSPARENT_MIME_TYPE.test(source.mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });

  // Native bitmaps, up to 200 MB for a camera photo, would otherwise stay allocated until garbage collection.
  for (const nativeObject of [context, original, image]) nativeObject.release();
  return { uri, width, height, mimeType: `image/${format}`, purpose };
}
