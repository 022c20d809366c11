import { FREE_SPINS_PER_DAY, MAX_EXTRA_SPINS_PER_DAY } from '../../rules/missions';
import { MAX_ROULETTE_PRIZE, MIN_ROULETTE_PRIZE } from '../../rules/roulette';
import type { Messages } from '../language';

export const rouletteCopy = {
  roulette: { en: 'Luck roulette', ko: '행운 룰렛' },
  spin: { en: 'Spin', ko: '돌리기' },
  spinning: { en: 'Spinning…', ko: '돌아가는 중…' },
  goodLuck: { en: 'Good luck!', ko: '행운을 빌어요!' },
  spinPrompt: { en: `Win up to ${MAX_ROULETTE_PRIZE}P`, ko: `최대 ${MAX_ROULETTE_PRIZE}P의 행운` },
  spinWon: { en: 'You won {{amount, points}}', ko: '{{amount, points}} 당첨!' },
  freeSpin: {
    en: `${MIN_ROULETTE_PRIZE}–${MAX_ROULETTE_PRIZE}P · ${FREE_SPINS_PER_DAY} free spin`,
    ko: `${MIN_ROULETTE_PRIZE}~${MAX_ROULETTE_PRIZE}P · 무료 ${FREE_SPINS_PER_DAY}회`,
  },
  spinsReady_one: { en: '1 spin ready', ko: '남은 기회 1회' },
  spinsReady_other: { en: '{{count}} spins ready', ko: '남은 기회 {{count}}회' },
  adSpinsLeft_one: { en: '1 more spin with an ad', ko: '광고 보고 1회 더' },
  adSpinsLeft_other: { en: '{{count}} more spins with ads', ko: '광고 보고 {{count}}회 더' },
  noSpinsLeft: { en: 'No spins left today', ko: '오늘 기회를 모두 썼어요' },
  wheelLabel: { en: 'Roulette wheel', ko: '룰렛 판' },
  oddsTitle: { en: 'Roulette odds', ko: '룰렛 당첨 확률' },
  oddsNote: {
    en: 'Every spin wins. The slices look equal, but prizes are drawn with these odds.',
    ko: '꽝은 없어요. 칸의 크기와 상관없이 이 확률로 추첨해요.',
  },
  adOfferTitle: { en: 'Watch an ad for another spin?', ko: '광고를 보고 한 번 더 돌릴까요?' },
  adOfferBody: {
    en: `Watch it to the end and the wheel spins again. Extra spins left today: {{remainingCount}} of ${MAX_EXTRA_SPINS_PER_DAY}.`,
    ko: `광고를 끝까지 보면 룰렛이 한 번 더 돌아가요. 오늘 추가 기회는 ${MAX_EXTRA_SPINS_PER_DAY}회 중 {{remainingCount}}회 남았어요.`,
  },
  watchAd: { en: 'Watch ad', ko: '광고 보기' },
  adDismissed: {
    en: 'The ad was closed early, so no spin was added.',
    ko: '광고를 끝까지 보지 않아 기회가 추가되지 않았어요.',
  },
  adLoadFailed: {
    en: "The ad didn't load, so no spin was added. Please try again.",
    ko: '광고를 불러오지 못해 기회가 추가되지 않았어요. 다시 시도해 주세요.',
  },
  adReceiptSaved: {
    en: "We can't reach Cheerline, but your extra spin is saved on this device.",
    ko: '지금은 연결할 수 없지만, 추가 기회는 이 기기에 저장해 두었어요.',
  },
  rouletteTotal: { en: '{{amount, points}} won today', ko: '오늘 {{amount, points}} 당첨' },
  spinNumber: { en: 'Spin {{number}}', ko: '{{number}}회차' },
} satisfies Messages;
