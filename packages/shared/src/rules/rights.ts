import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Quota } from './limits';

export const REQUESTER_ROLES = ['artist', 'agency', 'photographer', 'other'] as const;
export type RequesterRole = (typeof REQUESTER_ROLES)[number];

/** `board` is a photo that the requester can only describe; its subject id is the id of the board's artist. */
export const RIGHTS_SUBJECT_TYPES = ['artist', 'campaign', 'photo', 'board'] as const;
export type RightsSubjectType = (typeof RIGHTS_SUBJECT_TYPES)[number];

export const RIGHTS_REMEDIES = ['correction', 'removal'] as const;
export type RightsRemedy = (typeof RIGHTS_REMEDIES)[number];

export const RIGHTS_OUTCOMES = [
  'correctArtist',
  'hideArtist',
  'restoreArtist',
  'withdrawDesign',
  'removePhoto',
  'decline',
] as const;
export type RightsOutcome = (typeof RIGHTS_OUTCOMES)[number];

/** No outcome changes points, a gauge, a rank or the order of ads. */
export const OUTCOMES_BY_SUBJECT_TYPE: Record<RightsSubjectType, RightsOutcome[]> = {
  artist: ['correctArtist', 'hideArtist', 'restoreArtist', 'decline'],
  campaign: ['withdrawDesign', 'decline'],
  photo: ['removePhoto', 'decline'],
  board: ['removePhoto', 'decline'],
};

/** Confirmation codes per IP address. */
export const RIGHTS_CODE_QUOTA: Quota = { name: 'rightsCode', limit: 20, windowMs: millisecondsInHour };
/** Filed requests per confirmed e-mail address. */
export const RIGHTS_REQUEST_QUOTA: Quota = { name: 'rightsRequest', limit: 10, windowMs: millisecondsInDay };
