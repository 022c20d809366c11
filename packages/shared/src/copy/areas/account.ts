import { CODE_LENGTH, CODE_TTL_MINUTES } from '../../rules/accounts';
import { NEW_FAN_BONUS_THRESHOLD } from '../../rules/bonuses';
import type { Messages } from '../language';

const myPageCopy = {
  eyebrow: { en: 'Your pass', ko: '나의 승차권' },
  title: { en: 'My Page', ko: '마이페이지' },
  balance: { en: 'Balance', ko: '보유 포인트' },
  artist: { en: 'You cheer for', ko: '응원 중' },
  noArtist: { en: 'Not chosen yet', ko: '선택 전' },
  activitySection: { en: 'Cheering', ko: '응원 활동' },
  supportSection: { en: 'Help and settings', ko: '고객 지원 및 설정' },
  aboutSection: { en: 'About Cheerline', ko: '치어라인 안내' },
  accountSection: { en: 'Account', ko: '계정' },
  editProfile: { en: 'Edit profile', ko: '프로필 수정' },
  photoLabel: { en: 'Profile photo', ko: '프로필 사진' },
  photoHint: {
    en: 'Other fans can see it. Use only a photo that you have the right to use.',
    ko: '다른 팬들에게 보여요. 사용할 권리가 있는 사진만 올려 주세요.',
  },
  removeProfilePhoto: { en: 'Remove current photo', ko: '현재 사진 삭제' },
  profileSaved: { en: 'Profile saved.', ko: '프로필을 저장했어요.' },
} satisfies Messages;

const settingsCopy = {
  settingsTitle: { en: 'Settings', ko: '설정' },
  settingsHint: { en: 'Notifications, language and privacy', ko: '알림, 언어, 공개 범위' },
  anonymousLabel: { en: 'Show me as anonymous', ko: '익명으로 표시' },
  anonymousHint: {
    en: 'Hides your nickname in supporter lists. Your points still count.',
    ko: '서포터 명단에서 닉네임을 숨겨요. 채운 포인트는 그대로 반영돼요.',
  },
  languageLabel: { en: 'Language', ko: '언어' },
  deviceLanguage: { en: 'Same as this device', ko: '기기 설정과 같게' },
  english: { en: 'English', ko: 'English' },
  korean: { en: '한국어', ko: '한국어' },
} satisfies Messages;

const smsCopy = {
  phoneTitle: { en: 'Phone number', ko: '휴대폰 번호' },
  phoneHint: {
    en: 'Add one to get sign-in codes by text',
    ko: '등록하면 로그인 코드를 문자로 받을 수 있어요',
  },
  phoneIntro: {
    en: 'With a verified number, you can have your sign-in code sent by text message. We use it for nothing else.',
    ko: '번호를 인증하면 로그인 코드를 문자로 받을 수 있어요. 다른 용도로는 쓰지 않아요.',
  },
  phoneLabel: { en: 'Mobile number', ko: '휴대폰 번호' },
  phonePlaceholder: { en: '010-0000-0000', ko: '010-0000-0000' },
  phoneFormatHint: {
    en: 'Outside Korea, start with + and the country code.',
    ko: '해외 번호는 +와 국가 번호부터 입력해 주세요.',
  },
  sendPhoneCode: { en: 'Text me a code', ko: '인증 코드 받기' },
  phoneCodeBody: {
    en: `We sent a ${CODE_LENGTH}-digit code to {{phoneNumber}}. Enter it within ${CODE_TTL_MINUTES} minutes.`,
    ko: `{{phoneNumber}} 번호로 ${CODE_LENGTH}자리 코드를 보냈어요. ${CODE_TTL_MINUTES}분 안에 입력해 주세요.`,
  },
  verifyPhone: { en: 'Verify number', ko: '번호 인증' },
  useAnotherPhone: { en: 'Use another number', ko: '다른 번호 사용' },
  phoneVerifiedLabel: { en: 'Verified', ko: '인증됨' },
  phoneVerified: { en: 'Phone number verified.', ko: '휴대폰 번호를 인증했어요.' },
  removePhone: { en: 'Remove', ko: '삭제' },
  phoneRemoved: { en: 'Phone number removed.', ko: '휴대폰 번호를 삭제했어요.' },
  sendSignInSms: { en: 'Send the code by text message', ko: '문자로 코드 받기' },
  signInSmsRequested: {
    en: 'If this address has an account with a verified phone number, a code is on its way there.',
    ko: '이 이메일의 계정에 인증된 휴대폰 번호가 있다면 그 번호로 코드를 보냈어요.',
  },
  signInSms: {
    en: '{{code}} is your Cheerline sign-in code. Never share it.',
    ko: '[치어라인] 로그인 코드 {{code}}\n다른 사람에게 알려 주지 마세요.',
  },
  verificationSms: {
    en: '{{code}} is your Cheerline code for verifying this number. Never share it.',
    ko: '[치어라인] 휴대폰 인증 코드 {{code}}\n다른 사람에게 알려 주지 마세요.',
  },
} satisfies Messages;

const inviteCopy = {
  inviteTitle: { en: 'Invite friends', ko: '친구 초대' },
  inviteEyebrow: { en: 'New-fan bonus', ko: '신규 팬 보너스' },
  inviteHeadline: { en: 'Bring a friend on board', ko: '친구와 함께 탑승하세요' },
  inviteBonus: {
    en: `When ${NEW_FAN_BONUS_THRESHOLD} new fans choose an artist in one day, that gauge gets {{bonus, points}}.`,
    ko: `하루에 신규 팬 ${NEW_FAN_BONUS_THRESHOLD}명이 같은 아티스트를 선택하면 게이지에 {{bonus, points}} 보너스가 더해져요.`,
  },
  inviteLinkLabel: { en: 'Your invite link', ko: '내 초대 링크' },
  shareInvite: { en: 'Share my link', ko: '초대 링크 공유' },
  inviteMessage: {
    en: 'Join me on Cheerline, where every full gauge wins a subway ad.',
    ko: '게이지만 채우면 지하철 광고가 걸리는 치어라인, 같이 해요!',
  },
  inviteMessageWithArtist: {
    en: 'Help me put {{name}} on the subway! Join me on Cheerline.',
    ko: '{{name}} 지하철 광고, 치어라인에서 같이 만들어요!',
  },
  inviteCount: { en: 'Successful invites', ko: '초대 성공' },
  newFansToday: { en: 'New fans today', ko: '오늘 신규 팬' },
  inviteRule: {
    en: 'An invite succeeds when a new fan joins by your link and chooses an artist. Invites earn you no points, and someone who rejoins is not a new fan.',
    ko: '내 링크로 가입한 신규 팬이 아티스트를 선택하면 초대 성공이에요. 초대로 받는 개인 포인트는 없고, 재가입은 신규 팬으로 세지 않아요.',
  },
  invitedEyebrow: { en: 'A friend invited you', ko: '친구가 보낸 초대장' },
  invitedArtist: { en: 'Cheer for {{name}} together', ko: '{{name}} 함께 응원해요' },
  invitedWithoutArtist: { en: 'Fill a gauge together', ko: '게이지를 함께 채워요' },
  inviteUnknown: {
    en: 'This invite link is old or mistyped. You can still join.',
    ko: '만료되었거나 잘못된 초대 링크예요. 가입은 그대로 할 수 있어요.',
  },
  acceptInvite: { en: 'Get on board', ko: '탑승하기' },
  alreadyMember: {
    en: 'You already have an account. Invites are for new fans.',
    ko: '이미 가입되어 있어요. 초대는 신규 팬에게만 적용돼요.',
  },
} satisfies Messages;

const deletionCopy = {
  deleteTitle: { en: 'Delete account', ko: '회원 탈퇴' },
  deleteWarning: {
    en: "Deletion takes effect at once and can't be undone.",
    ko: '탈퇴는 즉시 처리되며 되돌릴 수 없어요.',
  },
  lostSection: { en: 'What you lose', ko: '사라지는 것' },
  lostPoints: { en: 'Your balance of {{points, points}}', ko: '보유 포인트 {{points, points}}' },
  lostPointsHint: {
    en: 'With your streak, supporter tickets and invite count',
    ko: '연속 출석, 서포터 티켓, 초대 기록도 함께 사라져요',
  },
  lostContent: { en: 'Your photos and PICKs', ko: '내 사진과 PICK' },
  lostContentHint: {
    en: 'With your inquiries, artist requests and inbox',
    ko: '문의, 아티스트 요청, 알림도 함께 삭제돼요',
  },
  lostProfile: { en: 'Your profile', ko: '내 프로필' },
  lostProfileHint: {
    en: 'E-mail, nickname, birth date, photo and phone number',
    ko: '이메일, 닉네임, 생년월일, 프로필 사진, 휴대폰 번호',
  },
  keptSection: { en: 'What stays', ko: '남는 것' },
  keptFills: { en: 'Points you already filled', ko: '이미 채운 포인트' },
  keptFillsHint: {
    en: 'They stay in their gauges, without your name.',
    ko: '이름 없이 게이지에 그대로 남아요.',
  },
  keptIdentity: { en: 'A one-way code of your e-mail', ko: '복원할 수 없게 변환한 이메일' },
  keptIdentityHint: {
    en: "If you rejoin, you won't count as a new fan, and you earn no points until midnight KST tonight.",
    ko: '다시 가입해도 신규 팬으로 세지 않고, 오늘 자정(한국 시간)까지는 포인트를 받을 수 없어요.',
  },
  keptSuspension: { en: 'Your suspension', ko: '이용 정지' },
  keptSuspensionHint: {
    en: 'If you rejoin, the new account is suspended too.',
    ko: '다시 가입해도 정지는 이어져요.',
  },
  deleteConfirmation: {
    en: 'I understand, and I want to delete my account.',
    ko: '위 내용을 확인했으며 탈퇴하겠습니다.',
  },
  deleteAction: { en: 'Delete my account', ko: '탈퇴하기' },
  deleted: { en: 'Your account has been deleted.', ko: '탈퇴가 완료되었어요.' },
} satisfies Messages;

export const accountCopy = { ...myPageCopy, ...settingsCopy, ...smsCopy, ...inviteCopy, ...deletionCopy };

export const accountErrors = {
  phoneNumberInvalid: {
    en: 'Enter a mobile number like 010-0000-0000. Outside Korea, start with + and the country code.',
    ko: '010-0000-0000처럼 휴대폰 번호를 입력해 주세요. 해외 번호는 +와 국가 번호부터 입력해 주세요.',
  },
  smsUnavailable: {
    en: 'Text messages are not available. Please use e-mail.',
    ko: '문자 발송을 지원하지 않아요. 이메일을 이용해 주세요.',
  },
  smsFailed: {
    en: "We couldn't send the text message. Please try again.",
    ko: '문자를 보내지 못했어요. 다시 시도해 주세요.',
  },
  tooManySmsCodes: {
    en: 'We send at most {{limit}} text messages a day. Signing in by e-mail still works.',
    ko: '문자는 하루에 {{limit}}번까지 받을 수 있어요. 이메일 로그인은 계속 쓸 수 있어요.',
  },
} satisfies Messages;
