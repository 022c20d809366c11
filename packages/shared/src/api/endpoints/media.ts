import { z } from 'zod';
import { MEDIA_PURPOSES } from '../../rules/media';
import { defineEndpoints } from '../endpoint';

/** A URL that `uploadMedia` returned to the same account. */
export const mediaUrlInputSchema = z.string().min(1).max(200);

const DEFAULT_PURPOSE = 'photo' as const;
const purposeInputSchema = z
  .enum(MEDIA_PURPOSES)
  .or(z.literal('').transform(() => DEFAULT_PURPOSE))
  .default(DEFAULT_PURPOSE);

export const mediaEndpoints = defineEndpoints({
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary: 'Stores the multipart image `file` as an upright JPEG without metadata, and returns its path',
    access: 'fan',
    allowsSuspended: true,
    query: z.object({ purpose: purposeInputSchema }),
    isMultipart: true,
    response: z.object({ url: z.string(), width: z.int(), height: z.int() }),
  },
  getMediaFile: {
    method: 'GET',
    path: '/media/:fileName',
    summary: 'Returns an image. An inquiry image needs the bearer token of its sender or of an operator',
    access: 'public',
    params: z.object({ fileName: z.string() }),
  },
});
