import { z } from 'zod';
import type { ErrorCode } from '../copy/catalog';
import { LANGUAGES } from '../copy/language';
import { CODE_LENGTH } from '../rules/accounts';
import { parseAmount } from '../rules/amount-input';
import { parseDate } from '../rules/date-input';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../rules/limits';
import { parseNickname } from '../rules/nickname';
import type { ParseResult } from '../rules/parse-result';
import {
  countCharacters,
  extractDigits,
  foldCaseAndWidth,
  normalizeMultilineText,
  normalizeSingleLineText,
  removeInvisibleCharacters,
} from '../rules/text';
import { addFieldIssue } from './field-errors';

const MAX_EMAIL_LENGTH = 254;
const MAX_PARSED_INPUT_LENGTH = 500;
export const MAX_REASON_LENGTH = 300;

/** Adapts a typed-input parser from `rules/` to a zod schema. */
export function createParsedSchema<Value>(parseInput: (input: string) => ParseResult<Value, ErrorCode>) {
  return z
    .string()
    .max(MAX_PARSED_INPUT_LENGTH)
    .transform((input, context) => {
      const result = parseInput(input);
      return result.error === undefined ? result.value : addFieldIssue(context, { code: result.error });
    });
}

interface TextOptions {
  maxLength: number;
  isMultiline?: boolean;
  allowsEmpty?: boolean;
}

export function createTextSchema({ maxLength, isMultiline = false, allowsEmpty = false }: TextOptions) {
  return z.string().transform((input, context) => {
    const text = isMultiline ? normalizeMultilineText(input) : normalizeSingleLineText(input);
    if (removeInvisibleCharacters(text).trim() === '') {
      return allowsEmpty ? '' : addFieldIssue(context, { code: 'required' });
    }
    if (countCharacters(text) > maxLength)
      return addFieldIssue(context, { code: 'textTooLong', max: maxLength });
    return text;
  });
}

/** Parses an omitted, `null` or blank value to `null`. */
export function createOptionalTextSchema(options: Omit<TextOptions, 'allowsEmpty'>) {
  return createTextSchema({ ...options, allowsEmpty: true })
    .nullish()
    .transform((text) => text || null);
}

const emailFormatSchema = z.email().max(MAX_EMAIL_LENGTH);

// `*InputSchema` values normalize what people type, and belong in requests only.
export const emailInputSchema = createParsedSchema<string>((input) => {
  const email = foldCaseAndWidth(input).trim();
  return emailFormatSchema.safeParse(email).success ? { value: email } : { error: 'emailFormat' };
});
export const codeInputSchema = createParsedSchema<string>((input) => {
  const code = extractDigits(input);
  return code.length === CODE_LENGTH ? { value: code } : { error: 'codeFormat' };
});
export const dateInputSchema = createParsedSchema(parseDate);
export const nicknameInputSchema = createParsedSchema(parseNickname);
export const amountInputSchema = z
  .union([z.string(), z.number()])
  // The JSON number 1.234 is a fraction, whereas the typed text "1.234" is a grouped integer.
  .transform((input, context) =>
    typeof input === 'number' && !Number.isInteger(input)
      ? addFieldIssue(context, { code: 'amountFractional' })
      : String(input),
  )
  .pipe(createParsedSchema(parseAmount));
export const reasonInputSchema = createTextSchema({ maxLength: MAX_REASON_LENGTH, isMultiline: true });
/** A checkbox that must be ticked. */
export const confirmationInputSchema = z
  .boolean()
  .transform((isChecked, context) => isChecked || addFieldIssue(context, { code: 'confirmationRequired' }));

// Ids are used as map keys, and PostgreSQL returns UUIDs in lower case.
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const dayKeySchema = z.iso.date();
export const timestampSchema = z.iso.datetime();
export const languageSchema = z.enum(LANGUAGES);
export const emptyResponseSchema = z.object({});

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
