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

const errors = {
  ...artistErrors,
  ...artistRequestErrors,
  ...authErrors,
  ...commonErrors,
  ...fillErrors,
  ...inputErrors,
  ...mediaErrors,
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
