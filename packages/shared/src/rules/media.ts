export const MEDIA_PURPOSES = ['photo', 'profile', 'inquiry', 'campaign'] as const;
export type MediaPurpose = (typeof MEDIA_PURPOSES)[number];

/** The longest side in pixels. Both the device and the server scale down to it, and neither crops. */
export const MAX_IMAGE_SIDE: Record<MediaPurpose, number> = {
  photo: 1800,
  profile: 640,
  inquiry: 1800,
  campaign: 1920,
};

export function toThumbnailUrl(mediaUrl: string): string {
  return mediaUrl.replace(/\.jpg$/, '.thumb.jpg');
}
