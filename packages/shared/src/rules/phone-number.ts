// Only the server imports this module, which keeps the numbering metadata out of the app bundle.
import { parsePhoneNumberFromString, parsePhoneNumberWithError } from 'libphonenumber-js/mobile';
import type { ParseResult } from './parse-result';
import { foldCaseAndWidth } from './text';

/** Returns a mobile number in E.164 format. Without a country code, `input` is read as a Korean number. */
export function parseMobileNumber(input: string): ParseResult<string, 'phoneNumberInvalid'> {
  // The library accepts "+" only as the first character, so "(+82) 10…" needs its parentheses removed.
  const text = foldCaseAndWidth(input).replace(/[()]/g, ' ').trim();
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: 'KR', extract: false });
  return phoneNumber?.isValid() ? { value: phoneNumber.number } : { error: 'phoneNumberInvalid' };
}

export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberWithError(e164Number).formatInternational();
}
