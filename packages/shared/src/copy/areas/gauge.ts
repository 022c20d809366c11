import type { Messages } from '../language';

export const gaugeCopy = {
  homeEyebrow: { en: 'You cheer for', ko: '내가 응원하는' },
  round: { en: 'Round {{round}}', ko: '{{round}}라운드' },
  previewTitle: {
    en: '{{name}} is {{percent, percent}} of the way to a subway ad',
    ko: '{{name}} 지하철 광고까지 {{percent, percent}} 달성',
  },
  lastStop: { en: 'AD', ko: '광고' },
  lineLabel: { en: 'Progress toward the subway ad', ko: '지하철 광고까지의 진행률' },
  pointsToGo: { en: '{{amount, points}} to go', ko: '{{amount, points}} 남음' },
  fillAction: { en: 'Fill · you have {{balance, points}}', ko: '채우기 · 보유 {{balance, points}}' },
  live: { en: 'Live', ko: '실시간' },
  estimate_one: { en: 'within a day at this pace', ko: '이 속도면 약 1일' },
  estimate_other: { en: 'about {{count}} days at this pace', ko: '이 속도면 약 {{count}}일' },
  estimateOverYear: { en: 'over a year at this pace', ko: '이 속도면 1년 이상' },
  targetChange: {
    en: "From round {{round}} the target is {{target, points}}. This round's stays the same.",
    ko: '{{round}}라운드부터 목표가 {{target, points}}로 바뀌어요. 이번 라운드는 그대로예요.',
  },
  targetChangeReason: { en: 'Reason: {{reason}}', ko: '사유: {{reason}}' },
  shareProgress: { en: 'Share progress', ko: '진행 상황 공유' },
  shareProgressHint: { en: 'Bring friends on board', ko: '친구와 함께 채워요' },
  shareLink: { en: 'Share link', ko: '링크 공유' },
  shareImage: { en: 'Share image', ko: '이미지 공유' },
  shareLinkHint: {
    en: 'Anyone can open the link, even without an account.',
    ko: '가입하지 않은 친구도 링크로 이 게이지를 볼 수 있어요.',
  },
  cardEyebrow: { en: 'Next stop: a subway ad', ko: '다음 역은 지하철 광고' },
  cardSubtitle: { en: 'Help us fill the gauge.', ko: '게이지를 함께 채워 주세요.' },
  fandomTitle: { en: 'Fandom gauge', ko: '팬덤 게이지' },
  joinAction: { en: 'Join and cheer for {{name}}', ko: '가입하고 {{name}} 응원하기' },
  cheerAction: { en: 'Cheer for {{name}}', ko: '{{name}} 응원하기' },
  joinHint: {
    en: 'Earn free points every day and fill this gauge with other fans. Every full gauge wins a subway ad.',
    ko: '매일 무료로 포인트를 모아 팬들과 함께 채워요. 게이지가 가득 차면 지하철 광고가 진행돼요.',
  },
  adsLink: { en: 'Subway ads', ko: '지하철 광고' },
  adsLinkHint: { en: 'Won by this fandom', ko: '이 팬덤이 달성한 광고' },
  photosLink: { en: 'Photo board', ko: '포토 게시판' },
  photosLinkHint: { en: 'Posted and PICKed by fans', ko: '팬들이 올리고 PICK한 사진' },
} satisfies Messages;
