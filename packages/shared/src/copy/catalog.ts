import { adminCopy } from './areas/admin';
import { artistRequestCopy, artistRequestErrors } from './areas/artist-requests';
import { artistCopy, artistErrors } from './areas/artists';
import { authCopy, authErrors } from './areas/auth';
import { commonCopy, commonErrors } from './areas/common';
import { fillCopy, fillErrors } from './areas/fill';
import { gaugeCopy } from './areas/gauge';
import { inputErrors } from './areas/input';
import { mediaCopy, mediaErrors } from './areas/media';
import { missionCopy, missionErrors } from './areas/missions';
import { pointCopy, pointErrors } from './areas/points';
import { roundCopy, roundErrors } from './areas/rounds';
import { campaignCopy, campaignErrors } from './areas/campaigns';
import { targetCopy, targetErrors } from './areas/targets';
import { rankingCopy, rankingErrors } from './areas/ranking';
import { policyCopy, policyErrors } from './areas/policy';
import { rightsCopy, rightsErrors } from './areas/rights';
import { boardCopy, boardErrors } from './areas/board';
import { moderationCopy, moderationErrors } from './areas/moderation';
import { accountCopy, accountErrors } from './areas/account';
import { inquiryCopy, inquiryErrors } from './areas/inquiries';
import { noticeCopy, noticeErrors } from './areas/notices';
import { notificationCopy, notificationErrors } from './areas/notifications';

const errors = {
  ...artistErrors,
  ...artistRequestErrors,
  ...authErrors,
  ...commonErrors,
  ...fillErrors,
  ...inputErrors,
  ...mediaErrors,
  ...pointErrors,
  ...roundErrors,
  ...campaignErrors,
  ...targetErrors,
  ...rankingErrors,
  ...policyErrors,
  ...rightsErrors,
  ...boardErrors,
  ...moderationErrors,
  ...accountErrors,
  ...inquiryErrors,
  ...noticeErrors,
  ...notificationErrors,
  ...missionErrors,
};

export const catalog = {
  admin: adminCopy,
  artistRequests: artistRequestCopy,
  artists: artistCopy,
  auth: authCopy,
  common: commonCopy,
  errors,
  fill: fillCopy,
  gauge: gaugeCopy,
  media: mediaCopy,
  points: pointCopy,
  rounds: roundCopy,
  campaigns: campaignCopy,
  targets: targetCopy,
  ranking: rankingCopy,
  policy: policyCopy,
  rights: rightsCopy,
  board: boardCopy,
  moderation: moderationCopy,
  account: accountCopy,
  inquiries: inquiryCopy,
  notices: noticeCopy,
  notifications: notificationCopy,
  missions: missionCopy,
};

type Catalog = typeof catalog;
/** `name_one` and `name_other` are addressed as `name`, with a `count` value. */
type WithoutPluralSuffix<Key> = Key extends `${infer Name}_${'one' | 'other'}` ? Name : Key;

export type CopyKey = {
  [Area in keyof Catalog]: `${Area}.${WithoutPluralSuffix<keyof Catalog[Area]> & string}`;
}[keyof Catalog];

export type ErrorCode = keyof typeof errors;

export function isErrorCode(code: string): code is ErrorCode {
  return code in errors;
}
