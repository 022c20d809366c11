import { ApiError } from '@cheerline/shared/api';
import type { mediaEndpoints } from '@cheerline/shared/api/endpoints/media';
import { MAX_IMAGE_BYTES } from '@cheerline/shared/rules/limits';
import type { FastifyError, FastifyRequest } from 'fastify';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { readMediaFile } from './read-file';
import { authorizeUpload, storeUpload } from './upload';

/** Streams the upload to a temporary file, which the multipart plugin removes after the response. */
async function saveUploadedFile(request: FastifyRequest): Promise<string> {
  if (!request.isMultipart()) throw new ApiError(400, 'imageRequired');
  const { files } = await request.saveRequestFiles().catch((error: FastifyError) => {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE'
      ? new ApiError(413, 'imageTooLarge', { maxMegabytes: MAX_IMAGE_BYTES / 2 ** 20 })
      : error;
  });
  if (!files[0]) throw new ApiError(400, 'imageRequired');
  return files[0].filepath;
}

export function createMediaHandlers(context: AppContext): Handlers<typeof mediaEndpoints> {
  return {
    uploadMedia: async ({ user, query: { purpose }, request }) => {
      await authorizeUpload(context, user, purpose);
      return storeUpload(context, { owner: user, purpose, source: await saveUploadedFile(request) });
    },
    getMediaFile: async ({ user, params, reply }) => {
      const { stream, isPublic } = await readMediaFile(context, params.fileName, user);
      // `private` keeps shared caches from serving a file after it has been hidden.
      return reply
        .type('image/jpeg')
        .header('cache-control', isPublic ? 'private, max-age=86400' : 'no-store')
        .send(stream);
    },
  };
}
