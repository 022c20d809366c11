import { CODE_LENGTH, CODE_TTL_MINUTES, MAX_CODE_ATTEMPTS, MINIMUM_AGE } from '../../rules/accounts';
import { MAX_NICKNAME_LENGTH, MIN_NICKNAME_LENGTH } from '../../rules/nickname';
import type { Messages } from '../language';

export const authCopy = {
  heroTitle: { en: 'Next stop:\nyour artist,', ko: '이번 역은\n내 아티스트의' },
  heroHighlight: { en: 'on the subway.', ko: '지하철 광고입니다.' },
  heroBody: {
    en: 'Earn points each day and fill one gauge together. Every full gauge wins an ad, whatever your rank.',
    ko: '매일 포인트를 모아 하나의 게이지를 함께 채워요. 순위와 상관없이, 게이지만 채우면 광고가 걸려요.',
  },
  signInTitle: { en: 'Sign in or join', ko: '로그인 또는 가입' },
  emailLabel: { en: 'E-mail', ko: '이메일' },
  sendLink: { en: 'Send me a sign-in link', ko: '로그인 링크 받기' },
  signInFootnote: {
    en: `No password. For fans aged ${MINIMUM_AGE} and over.`,
    ko: `비밀번호는 필요 없어요. 만 ${MINIMUM_AGE}세 이상만 가입할 수 있어요.`,
  },
  codeTitle: { en: 'Check your e-mail', ko: '이메일을 확인해 주세요' },
  codeBody: {
    en: `We sent a link and a ${CODE_LENGTH}-digit code to {{email}}. Use either within ${CODE_TTL_MINUTES} minutes.`,
    ko: `{{email}} 주소로 링크와 ${CODE_LENGTH}자리 코드를 보냈어요. ${CODE_TTL_MINUTES}분 안에 둘 중 하나를 사용해 주세요.`,
  },
  codeLabel: { en: 'Code', ko: '인증 코드' },
  continue: { en: 'Continue', ko: '계속' },
  resendCode: { en: 'Send a new code', ko: '코드 다시 받기' },
  codeResent: { en: 'A new code is on its way.', ko: '새 코드를 보냈어요.' },
  linkTitle: { en: 'Sign in to Cheerline', ko: '치어라인 로그인' },
  linkBody: {
    en: 'Tap Continue to sign in on this device. The link works once.',
    ko: '계속을 누르면 이 기기에서 로그인해요. 링크는 한 번만 쓸 수 있어요.',
  },
  linkReplacesAccount: {
    en: 'You are signed in as {{nickname}}. Continuing signs that account out.',
    ko: '지금 {{nickname}} 님으로 로그인되어 있어요. 계속하면 이 계정에서는 로그아웃돼요.',
  },
  requestNewLink: { en: 'Ask for a new link', ko: '새 링크 받기' },
  signUpEyebrow: { en: 'Almost on board', ko: '탑승 준비' },
  signUpTitle: { en: 'Create your profile', ko: '프로필 만들기' },
  nicknameLabel: { en: 'Nickname', ko: '닉네임' },
  nicknameHint: {
    en: `${MIN_NICKNAME_LENGTH} to ${MAX_NICKNAME_LENGTH} characters. Other fans see it.`,
    ko: `${MIN_NICKNAME_LENGTH}~${MAX_NICKNAME_LENGTH}자. 다른 팬들에게 보여요.`,
  },
  birthDateLabel: { en: 'Birth date', ko: '생년월일' },
  birthDateHint: {
    en: 'Used for the age check and compatibility. Other fans never see it.',
    ko: '나이 확인과 궁합에만 쓰여요. 다른 팬에게는 보이지 않아요.',
  },
  acceptTerms: {
    en: 'I accept the terms and the privacy notice.',
    ko: '이용약관과 개인정보 처리방침에 동의합니다.',
  },
  createAccount: { en: 'Join Cheerline', ko: '치어라인 시작하기' },
  useAnotherEmail: { en: 'Use another e-mail', ko: '다른 이메일 사용' },
  signOut: { en: 'Sign out', ko: '로그아웃' },
  mailSubject: { en: '{{code}} is your Cheerline sign-in code', ko: '[치어라인] 로그인 코드 {{code}}' },
  mailBody: {
    en: `Your sign-in code is {{code}}.\n\nYou can also sign in with the link below. The code and the link work once, for ${CODE_TTL_MINUTES} minutes. If you didn't ask for them, ignore this mail.`,
    ko: `로그인 코드는 {{code}}입니다.\n\n아래 링크로도 로그인할 수 있어요. 코드와 링크는 ${CODE_TTL_MINUTES}분 동안 한 번만 쓸 수 있어요. 요청한 적이 없다면 이 메일은 무시해 주세요.`,
  },
} satisfies Messages;

export const authErrors = {
  mailFailed: {
    en: "We couldn't send the mail. Please try again.",
    ko: '메일을 보내지 못했어요. 다시 시도해 주세요.',
  },
  tooManyCodeRequests: {
    en: 'We send at most {{limit}} codes in {{windowMinutes}} minutes. Use one you have, or try again in {{waitMinutes}} min.',
    ko: '코드는 {{windowMinutes}}분에 {{limit}}번까지 받을 수 있어요. 받은 코드를 쓰거나 {{waitMinutes}}분 뒤에 다시 시도해 주세요.',
  },
  tooManyWrongCodes: {
    en: 'After {{limit}} wrong codes in a day, codes are paused. A sign-in link still works.',
    ko: '하루에 코드를 {{limit}}번 틀려 코드 입력이 잠겼어요. 로그인 링크는 계속 쓸 수 있어요.',
  },
  codeWrong: {
    en: "That code isn't right. Check it and try again.",
    ko: '코드가 맞지 않아요. 다시 확인해 주세요.',
  },
  codeExpired: {
    en: `That code has expired, was used, or had ${MAX_CODE_ATTEMPTS} wrong tries. Ask for a new one.`,
    ko: `만료되었거나, 이미 썼거나, ${MAX_CODE_ATTEMPTS}번 틀린 코드예요. 새 코드를 받아 주세요.`,
  },
  linkExpired: {
    en: 'That link has expired or was already used. Ask for a new one.',
    ko: '만료되었거나 이미 사용한 링크예요. 새 링크를 받아 주세요.',
  },
  birthDateInFuture: { en: 'That birth date is in the future.', ko: '생년월일이 미래 날짜예요.' },
  underMinimumAge: {
    en: `You must be ${MINIMUM_AGE} or older to join Cheerline.`,
    ko: `치어라인은 만 ${MINIMUM_AGE}세 이상만 가입할 수 있어요.`,
  },
  nicknameTaken: { en: 'That nickname is taken.', ko: '이미 사용 중인 닉네임이에요.' },
  alreadySignedUp: {
    en: 'This e-mail address already has an account. Please sign in again.',
    ko: '이미 가입된 이메일이에요. 다시 로그인해 주세요.',
  },
} satisfies Messages;
