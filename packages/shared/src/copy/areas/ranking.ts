import type { Messages } from '../language';

export const rankingCopy = {
  minimumPoints: { en: 'at least {{points, points}}', ko: '{{points, points}} 이상' },
  minimumFans: {
    en: 'fills from {{fanCount, number}} or more fans',
    ko: '참여 팬 {{fanCount, number}}명 이상',
  },
  minimumPointsAndFans: {
    en: 'at least {{points, points}} from {{fanCount, number}} or more fans',
    ko: '참여 팬 {{fanCount, number}}명 이상, {{points, points}} 이상',
  },
  decisionMinimumSet: {
    en: 'From {{dayKey, date}}, the rank-rise bonus takes {{minimum}} in the day.',
    ko: '{{dayKey, date}}부터 순위 상승 보너스에 하루 최소 조건({{minimum}})을 적용해요.',
  },
  decisionMinimumRemoved: {
    en: 'From {{dayKey, date}}, the rank-rise bonus has no minimum.',
    ko: '{{dayKey, date}}부터 순위 상승 보너스의 최소 조건이 없어져요.',
  },
} satisfies Messages;

export const rankingErrors = {
  bonusMinimumFormat: {
    en: 'Enter a whole number, like 5 or 1,000, or leave this empty.',
    ko: '5, 1,000처럼 정수로 입력하거나 비워 두세요.',
  },
} satisfies Messages;
