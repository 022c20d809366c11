import { addFieldIssue } from '@cheerline/shared/api/field-errors';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { LocalImage } from '../device/images';
import { api } from './client';

/** Form schemas for the value of an `ImageField`. */
export const localImagesSchema = z.array(z.custom<LocalImage>());
export const requiredImageSchema = localImagesSchema.transform(
  (images, context) => images[0] ?? addFieldIssue(context, { code: 'imageRequired' }),
);

const uploadedUrlByImage = new WeakMap<LocalImage, string>();

async function createFormData({ uri, mimeType }: LocalImage): Promise<FormData> {
  const formData = new FormData();
  if (Platform.OS === 'web') formData.append('file', await (await fetch(uri)).blob(), 'image');
  // React Native's FormData streams a file from this descriptor, which the DOM types do not declare.
  else formData.append('file', { uri, name: 'image', type: mimeType } as unknown as Blob);
  return formData;
}

/** Returns the media URL. Each image is uploaded once, so resubmitting a form sends the same URL. */
export async function uploadImage(image: LocalImage): Promise<string> {
  const uploadedUrl = uploadedUrlByImage.get(image);
  if (uploadedUrl !== undefined) return uploadedUrl;
  const { url } = await api.uploadMedia({
    query: { purpose: image.purpose },
    body: await createFormData(image),
  });
  uploadedUrlByImage.set(image, url);
  return url;
}
