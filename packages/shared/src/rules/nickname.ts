import type { ParseResult } from './parse-result';
import { countCharacters, normalizeSingleLineText, removeInvisibleCharacters } from './text';

export const MIN_NICKNAME_LENGTH = 2;
export const MAX_NICKNAME_LENGTH = 12;

// Variation selectors and zero-width joiners are invisible, but valid inside an emoji sequence.
const EMOJI_WITH_FORMAT_CHARACTERS = /\p{Emoji}[\uFE0E\uFE0F]?\u200D?/gu;

export function parseNickname(input: string): ParseResult<string, 'nicknameInvisible' | 'nicknameLength'> {
  const nickname = normalizeSingleLineText(input);
  const textWithoutEmoji = nickname.replace(EMOJI_WITH_FORMAT_CHARACTERS, '');
  if (removeInvisibleCharacters(textWithoutEmoji) !== textWithoutEmoji) return { error: 'nicknameInvisible' };

  const length = countCharacters(nickname);
  if (length < MIN_NICKNAME_LENGTH || length > MAX_NICKNAME_LENGTH) return { error: 'nicknameLength' };
  return { value: nickname };
}
