import { addHours } from 'date-fns/addHours';
import { calculateAge, type DayKey } from './calendar';

export const MINIMUM_AGE = 14;
export const CODE_LENGTH = 6;
export const CODE_TTL_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const SESSION_TTL_DAYS = 180;
export const ARTIST_CHANGE_COOLDOWN_DAYS = 7;
/** Increment when the terms or the privacy notice change; every account is then asked again. */
export const TERMS_VERSION = 1;

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Maps every spelling of one mailbox to the same string. `email` must be trimmed and lower-cased. */
export function canonicalizeEmail(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  if (!GMAIL_DOMAINS.includes(domain)) return email;
  return `${localPart.replace(/\+.*/, '').replaceAll('.', '')}@gmail.com`;
}

export function findBirthDateError(birthDate: DayKey, today: DayKey) {
  if (birthDate > today) return 'birthDateInFuture';
  if (calculateAge(birthDate, today) < MINIMUM_AGE) return 'underMinimumAge';
  return null;
}

export function calculateArtistUnlockTime(chosenAt: Date): Date {
  return addHours(chosenAt, ARTIST_CHANGE_COOLDOWN_DAYS * 24);
}
