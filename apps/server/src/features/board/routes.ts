import type { boardEndpoints } from '@cheerline/shared/api/endpoints/board';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { blockPoster, listBlockedFans, unblockFan } from './blocks';
import { listPhotos } from './list-photos';
import { findMonthlyWinner, getPhoto } from './photos';
import { setPick } from './picks';
import { deletePhoto, postPhoto } from './posting';
import { reportPhoto } from './reports';

export function createBoardHandlers(context: AppContext): Handlers<typeof boardEndpoints> {
  const { db } = context;
  return {
    listPhotos: ({ user, query }) => listPhotos(context, { ...query, viewerId: user.id }),
    getMonthlyWinner: async ({ user, params }) => ({
      winner: await findMonthlyWinner(db, user.id, params.id),
    }),
    postPhoto: ({ user, body }) => postPhoto(context, user.id, body),
    getPhoto: ({ user, params }) => getPhoto(context, user.id, params.id),
    deletePhoto: async ({ user, params }) => {
      await deletePhoto(context, user.id, params.id);
      return {};
    },
    pickPhoto: ({ user, params }) =>
      setPick(context, { userId: user.id, photoId: params.id, isPicked: true }),
    withdrawPick: ({ user, params }) =>
      setPick(context, { userId: user.id, photoId: params.id, isPicked: false }),
    reportPhoto: async ({ user, body }) => {
      await reportPhoto(context, user.id, body);
      return {};
    },
    listBlockedFans: ({ user, query }) => listBlockedFans(db, user.id, query),
    blockPoster: async ({ user, body }) => {
      await blockPoster(db, user.id, body.photoId);
      return {};
    },
    unblockFan: async ({ user, params }) => {
      await unblockFan(db, user.id, params.id);
      return {};
    },
  };
}
