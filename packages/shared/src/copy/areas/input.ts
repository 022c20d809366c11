import { CODE_LENGTH } from '../../rules/accounts';
import { MAX_NICKNAME_LENGTH, MIN_NICKNAME_LENGTH } from '../../rules/nickname';
import type { Messages } from '../language';

export const inputErrors = {
  required: { en: 'This is required.', ko: '필수 항목이에요.' },
  confirmationRequired: { en: 'Please tick this to continue.', ko: '계속하려면 체크해 주세요.' },
  valueInvalid: { en: 'This value is not valid.', ko: '올바른 값이 아니에요.' },
  valueTooSmall: { en: 'The minimum is {{min, number}}.', ko: '{{min, number}} 이상이어야 해요.' },
  valueTooLarge: { en: 'The maximum is {{max, number}}.', ko: '{{max, number}} 이하여야 해요.' },
  textTooLong: {
    en: 'Use {{max, number}} characters or fewer.',
    ko: '{{max, number}}자 이내로 입력해 주세요.',
  },
  tooManyItems: { en: 'Add no more than {{max, number}}.', ko: '최대 {{max, number}}개까지 가능해요.' },
  emailFormat: {
    en: 'Enter an e-mail address like you@example.com.',
    ko: 'you@example.com 형식으로 이메일을 입력해 주세요.',
  },
  codeFormat: {
    en: `Enter all ${CODE_LENGTH} digits of the code.`,
    ko: `인증 코드 ${CODE_LENGTH}자리를 모두 입력해 주세요.`,
  },
  amountEmpty: { en: 'Enter an amount.', ko: '포인트를 입력해 주세요.' },
  amountNotPositive: { en: 'The amount must be at least 1P.', ko: '1P 이상 입력해 주세요.' },
  amountFractional: {
    en: 'Points are whole numbers, like 300 or 1,000.',
    ko: '포인트는 300, 1,000처럼 정수로 입력해 주세요.',
  },
  amountNotNumeric: { en: 'Use digits only, like 300 or 1,000.', ko: '300, 1,000처럼 숫자만 입력해 주세요.' },
  amountTooLarge: { en: 'That number has too many digits.', ko: '숫자가 너무 커요.' },
  dateFormat: {
    en: 'Write the date as year, month, day, like 2004-03-09.',
    ko: '2004-03-09처럼 연, 월, 일 순서로 입력해 주세요.',
  },
  dateYearNotFirst: {
    en: 'Start with the four-digit year, like 2004-03-09, so that day and month are clear.',
    ko: '월과 일이 헷갈리지 않게 2004-03-09처럼 연도 네 자리부터 입력해 주세요.',
  },
  dateNonexistent: {
    en: "That date doesn't exist. Check the month and day.",
    ko: '달력에 없는 날짜예요. 월과 일을 확인해 주세요.',
  },
  nicknameLength: {
    en: `A nickname has ${MIN_NICKNAME_LENGTH} to ${MAX_NICKNAME_LENGTH} characters.`,
    ko: `닉네임은 ${MIN_NICKNAME_LENGTH}~${MAX_NICKNAME_LENGTH}자로 입력해 주세요.`,
  },
  nicknameInvisible: {
    en: "A nickname can't contain invisible characters.",
    ko: '닉네임에는 보이지 않는 문자를 쓸 수 없어요.',
  },
} satisfies Messages;
