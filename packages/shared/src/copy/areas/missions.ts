import type { Messages } from '../language';

export const missionCopy = {
  newDayIn: { en: 'New day in {{countdown}}', ko: '새 미션까지 {{countdown}}' },
  attendance: { en: 'Attendance', ko: '출석 체크' },
  doneToday: { en: 'Done today', ko: '오늘 완료' },
  streak: { en: '{{streak}}-day streak', ko: '{{streak}}일 연속 출석' },
  noStreak: { en: 'Start a streak', ko: '연속 출석을 시작해요' },
  stampDay: { en: 'Day {{day}}', ko: '{{day}}일차' },
  todayStamp: { en: "Today's stamp", ko: '오늘의 도장' },
  checkIn: { en: 'Check in · +{{amount, points}}', ko: '출석하기 · +{{amount, points}}' },
  daysToBonus_one: {
    en: 'One more day to the {{bonus, points}} bonus',
    ko: '하루만 더 출석하면 보너스 {{bonus, points}}',
  },
  daysToBonus_other: {
    en: '{{count}} more days to the {{bonus, points}} bonus',
    ko: '{{count}}일 더 출석하면 보너스 {{bonus, points}}',
  },
  bonusEarned: { en: 'You earned the {{bonus, points}} bonus', ko: '보너스 {{bonus, points}}를 받았어요' },
  earned: { en: '+{{amount, points}} earned', ko: '+{{amount, points}} 적립' },
} satisfies Messages;

export const missionErrors = {
  alreadyDoneToday: { en: 'already done today', ko: '오늘은 이미 완료했어요' },
  defendUnavailable: {
    en: "This mission is for yesterday's first-place fandom.",
    ko: '어제 1위를 한 팬덤만 참여할 수 있는 미션이에요.',
  },
  defendIncomplete: {
    en: 'Fill {{remaining, points}} more today to finish this mission.',
    ko: '오늘 {{remaining, points}} 더 채우면 미션을 완료할 수 있어요.',
  },
  extraSpinsUnavailable: { en: 'Extra spins are not available.', ko: '지금은 추가 기회를 받을 수 없어요.' },
  extraSpinLimitReached: {
    en: 'You can earn up to {{max}} extra spins a day.',
    ko: '추가 기회는 하루 {{max}}번까지 받을 수 있어요.',
  },
  adReceiptInvalid: {
    en: "We couldn't confirm that the ad was watched to the end.",
    ko: '광고를 끝까지 봤는지 확인하지 못했어요.',
  },
  adReceiptUsed: { en: 'That ad has already earned its spin.', ko: '이미 추가 기회를 받은 광고예요.' },
  rejoinedToday: {
    en: 'An account that rejoins on the day it was deleted earns points from the next day (KST).',
    ko: '탈퇴한 날 다시 가입한 계정은 다음 날(한국 시간)부터 포인트를 받을 수 있어요.',
  },
} satisfies Messages;
