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
} satisfies Messages;
