import { toThumbnailUrl } from '@cheerline/shared/rules/media';

const URL_PREFIX = '/media/';
const FILE_NAME = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(\.thumb)?\.jpg$/;

export function buildFileNames(mediaId: string) {
  const image = `${mediaId}.jpg`;
  return { image, thumbnail: toThumbnailUrl(image) };
}

export function buildMediaUrl(mediaId: string): string {
  return URL_PREFIX + buildFileNames(mediaId).image;
}

export function parseFileName(fileName: string): string | null {
  return FILE_NAME.exec(fileName)?.[1] ?? null;
}

/** Returns the media id, or null unless `url` is exactly what `buildMediaUrl` produces. */
export function parseMediaUrl(url: string): string | null {
  const mediaId = parseFileName(url.slice(URL_PREFIX.length));
  return mediaId !== null && buildMediaUrl(mediaId) === url ? mediaId : null;
}
