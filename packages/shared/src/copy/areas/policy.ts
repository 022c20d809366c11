import type { Messages } from '../language';
import { operatingPolicyCopy } from './operating-policy';

const independenceCopy = {
  independenceTitle: { en: 'Independence', ko: '독립 운영' },
  heroTitle: { en: 'No tie to any artist\nor agency', ko: '아티스트·소속사와\n무관한 서비스예요' },
  heroBody: {
    en: 'No artist or agency runs, funds or endorses Cheerline. A name appears here only to say who fans cheer for.',
    ko: '어떤 아티스트나 소속사도 치어라인을 운영·후원·보증하지 않아요. 이름은 팬이 누구를 응원하는지 나타낼 뿐이에요.',
  },
  notForSaleTitle: { en: 'Nobody can buy a rank or an ad', ko: '순위도 광고도 살 수 없어요' },
  notForSaleHint: {
    en: 'Points are earned, never sold or cashed',
    ko: '포인트는 판매도 현금화도 하지 않아요',
  },
  picturesTitle: { en: 'Fans choose the pictures', ko: '사진은 팬이 골라요' },
  picturesHint: { en: 'Profile images are won by PICKs', ko: '프로필 사진은 PICK으로 정해져요' },
  onePolicyTitle: { en: 'One policy for every fandom', ko: '모든 팬덤에 같은 기준' },
  onePolicyHint: { en: 'Ads are booked in the order they are won', ko: '광고는 달성한 순서대로 예약해요' },
  adsWon: { en: 'Ads won', ko: '달성 광고' },
  winningFandoms: { en: 'Fandoms', ko: '달성 팬덤' },
  rightsRequests: { en: 'Rights requests', ko: '권리자 요청' },
  answeredRatio: {
    en: '{{answered, number}} of {{received, number}}',
    ko: '{{answered, number}}/{{received, number}}',
  },
  answered: { en: 'answered', ko: '답변' },
  decisionsTitle: { en: 'Decision log', ko: '결정 기록' },
  decisionsHint: { en: 'What operators changed, and why', ko: '운영자가 무엇을 왜 바꿨는지' },
  decisionsIntro: {
    en: 'Every operator decision that affects a fandom, newest first and dated in Korea time. Entries can’t be edited or removed.',
    ko: '팬덤에 영향을 주는 운영자의 모든 결정을 최신순(한국 날짜 기준)으로 공개해요. 기록은 고치거나 지울 수 없어요.',
  },
  decisionsEmptyTitle: { en: 'No decisions yet', ko: '아직 결정 기록이 없어요' },
  decisionsEmptyBody: {
    en: 'Listings, targets and ad changes will appear here.',
    ko: '아티스트 등록, 목표 변경, 광고 변경이 여기에 기록돼요.',
  },
  allFandoms: { en: 'All fandoms', ko: '모든 팬덤' },
} satisfies Messages;

const operatorLogCopy = {
  logTitle: { en: 'Operator log', ko: '운영 기록' },
  logIntro: {
    en: 'Every operator action, newest first. Entries can’t be edited or removed.',
    ko: '운영자의 모든 작업을 최신순으로 기록해요. 기록은 고치거나 지울 수 없어요.',
  },
  logEmptyTitle: { en: 'Nothing is logged yet', ko: '아직 기록이 없어요' },
  logEmptyBody: {
    en: 'Each action in Admin adds an entry here.',
    ko: '관리자 화면에서 한 작업이 여기에 기록돼요.',
  },
  publicEntry: { en: 'Public', ko: '공개' },
  deletedOperator: { en: 'Deleted account', ko: '탈퇴한 계정' },
} satisfies Messages;

const termsCopy = {
  termsTitle: { en: 'Terms', ko: '이용약관' },
  privacyTitle: { en: 'Privacy notice', ko: '개인정보 처리방침' },
  documentVersion: { en: 'Version {{version}}', ko: '버전 {{version}}' },
  operatorHeading: { en: 'Who runs Cheerline', ko: '운영 주체' },
  operatorName: { en: 'Operator', ko: '운영자' },
  operatorContact: { en: 'Contact', ko: '연락처' },
  gateEyebrow: { en: 'Before you carry on', ko: '계속하기 전에' },
  gateTitle: { en: 'Our terms have changed', ko: '약관이 바뀌었어요' },
  gateBody: {
    en: 'Please read the new terms and privacy notice. Your points and your artist are unchanged.',
    ko: '새 이용약관과 개인정보 처리방침을 확인해 주세요. 포인트와 응원하는 아티스트는 그대로예요.',
  },
  gateAccept: { en: 'Accept and continue', ko: '동의하고 계속하기' },
  gateDeleteAccount: { en: 'Delete my account instead', ko: '동의하지 않고 탈퇴하기' },
} satisfies Messages;

export const policyCopy = { ...independenceCopy, ...termsCopy, ...operatingPolicyCopy, ...operatorLogCopy };

export const policyErrors = {
  termsVersionOutdated: {
    en: 'The terms have changed again. Please read the newest version.',
    ko: '약관이 다시 바뀌었어요. 최신 버전을 확인해 주세요.',
  },
  nicknameReservedWord: {
    en: 'A nickname can’t contain “{{word}}”. It could be mistaken for an artist, an agency or our staff.',
    ko: '닉네임에 ‘{{word}}’ 표현은 쓸 수 없어요. 아티스트, 소속사, 운영진으로 오해받을 수 있어요.',
  },
  nicknameIsArtistName: {
    en: 'That reads as an artist’s name, and nobody here may pose as an artist. Add a word of your own, like “fan”.',
    ko: '아티스트 이름과 같아 보이는 닉네임은 쓸 수 없어요. 본인으로 오해받지 않게 ‘팬’ 같은 말을 더해 주세요.',
  },
} satisfies Messages;
