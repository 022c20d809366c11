import { z } from 'zod';
import { HIDDEN_CAUSES, MAX_CAPTION_LENGTH, PHOTO_SORTS, REPORT_REASONS } from '../../rules/photos';
import { defineEndpoints } from '../endpoint';
import {
  confirmationInputSchema,
  createPageSchema,
  createTextSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../schemas';
import { mediaUrlInputSchema } from './media';

export const fanSummarySchema = z.object({
  id: idSchema,
  nickname: z.string(),
  photoUrl: z.string().nullable(),
});
export type FanSummary = z.output<typeof fanSummarySchema>;

const photoSummarySchema = z.object({ id: idSchema, url: z.string(), caption: z.string(), picks: z.int() });
const boardPhotoSchema = photoSummarySchema.extend({ isPicked: z.boolean() });
export type BoardPhoto = z.output<typeof boardPhotoSchema>;

export const photoSchema = photoSummarySchema.extend({
  artistId: idSchema,
  artistName: z.string(),
  poster: fanSummarySchema,
  width: z.int(),
  height: z.int(),
  /** `null` while the photo is visible. */
  hiddenCause: z.enum(HIDDEN_CAUSES).nullable(),
  createdAt: timestampSchema,
});

const photoDetailSchema = photoSchema.extend({
  isPicked: z.boolean(),
  isReported: z.boolean(),
  /** True while the artist is hidden. The file is then served only to the poster and operators. */
  isBoardClosed: z.boolean(),
  /** True when the caller is the poster, and deleting the photo now would take its points back. */
  isRewardReversible: z.boolean(),
});
export type PhotoDetail = z.output<typeof photoDetailSchema>;

const monthlyWinnerSchema = z.object({
  photoId: idSchema,
  url: z.string(),
  nickname: z.string(),
  /** The `YYYY-MM` month whose PICKs the photo won with. */
  monthKey: z.string(),
  pickCount: z.int(),
});
export type MonthlyWinner = z.output<typeof monthlyWinnerSchema>;

const pickStateSchema = z.object({ picks: z.int(), isPicked: z.boolean() });

export const boardEndpoints = defineEndpoints({
  listPhotos: {
    method: 'GET',
    path: '/photos',
    summary: "Lists an artist's visible photos; pages sorted by `picks` keep the order of the first page",
    access: 'fan',
    query: pageQuerySchema.extend({ artistId: idSchema, sort: z.enum(PHOTO_SORTS).default('newest') }),
    response: createPageSchema(boardPhotoSchema),
  },
  getMonthlyWinner: {
    method: 'GET',
    path: '/artists/:id/monthly-winner',
    summary: "Returns the winning photo that is the artist's profile image",
    access: 'fan',
    params: idParamsSchema,
    response: z.object({ winner: monthlyWinnerSchema.nullable() }),
  },
  postPhoto: {
    method: 'POST',
    path: '/photos',
    summary: 'Posts an upload to a board; repeating the call with the same `url` returns the same photo',
    access: 'fan',
    body: z.object({
      artistId: idSchema,
      url: mediaUrlInputSchema,
      caption: createTextSchema({
        maxLength: MAX_CAPTION_LENGTH,
        isMultiline: true,
        allowsEmpty: true,
      }).default(''),
      rightsConfirmed: confirmationInputSchema,
    }),
    response: z.object({ id: idSchema, earned: z.int(), balance: z.int() }),
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:id',
    summary: 'Returns one photo; only its poster can read a hidden one',
    access: 'fan',
    params: idParamsSchema,
    response: photoDetailSchema,
  },
  deletePhoto: {
    method: 'DELETE',
    path: '/photos/:id',
    summary: "Deletes the caller's own photo",
    access: 'fan',
    allowsSuspended: true,
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  pickPhoto: {
    method: 'PUT',
    path: '/photos/:id/pick',
    summary: "PICKs another fan's photo",
    access: 'fan',
    params: idParamsSchema,
    response: pickStateSchema,
  },
  withdrawPick: {
    method: 'DELETE',
    path: '/photos/:id/pick',
    summary: "Withdraws the caller's PICK",
    access: 'fan',
    params: idParamsSchema,
    response: pickStateSchema,
  },
  reportPhoto: {
    method: 'POST',
    path: '/reports',
    summary: 'Reports a photo, once per fan',
    access: 'fan',
    body: z.object({ photoId: idSchema, reason: z.enum(REPORT_REASONS) }),
    response: emptyResponseSchema,
  },
  listBlockedFans: {
    method: 'GET',
    path: '/blocks',
    summary: 'Lists the fans whose photos the caller has blocked, newest first',
    access: 'fan',
    query: pageQuerySchema,
    response: createPageSchema(fanSummarySchema),
  },
  blockPoster: {
    method: 'POST',
    path: '/blocks',
    summary: 'Hides all photos by the poster of `photoId` from the caller',
    access: 'fan',
    allowsSuspended: true,
    body: z.object({ photoId: idSchema }),
    response: emptyResponseSchema,
  },
  unblockFan: {
    method: 'DELETE',
    path: '/blocks/:id',
    summary: "Shows a blocked fan's photos again",
    access: 'fan',
    allowsSuspended: true,
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
});
