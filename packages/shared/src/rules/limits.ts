import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

export const MAX_JSON_BODY_BYTES = 64 * 1024;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_UPLOADS_PER_DAY = 30;
export const MAX_OPEN_ARTIST_REQUESTS = 5;
export const MAX_OPEN_INQUIRIES = 10;
export const MAX_PAGE_SIZE = 100;
export const DEFAULT_PAGE_SIZE = 30;

export interface RequestRate {
  perSecond: number;
  burst: number;
}

export const ACCOUNT_REQUEST_RATE: RequestRate = { perSecond: 20, burst: 100 };
/** Carrier-grade NAT puts hundreds of fans behind one IP address. */
export const SIGNED_OUT_REQUEST_RATE: RequestRate = { perSecond: 500, burst: 5000 };

/** A sliding-window limit that is counted across all server processes. */
export interface Quota {
  name: string;
  limit: number;
  windowMs: number;
}

export const CODE_REQUEST_QUOTA: Quota = {
  name: 'codeRequest',
  limit: 5,
  windowMs: 15 * millisecondsInMinute,
};
export const WRONG_CODE_QUOTA: Quota = { name: 'wrongCode', limit: 20, windowMs: millisecondsInDay };
export const SMS_QUOTA: Quota = { name: 'sms', limit: 10, windowMs: millisecondsInDay };
