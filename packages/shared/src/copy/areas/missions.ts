import { DEFEND_FILL_THRESHOLD, DEFEND_POINTS } from '../../rules/missions';
import { MAX_REWARDED_PHOTOS_PER_DAY, PHOTO_POINTS } from '../../rules/photos';
import type { Messages } from '../language';
import { fortuneCopy } from './missions-fortune';
import { rouletteCopy } from './missions-roulette';

const overviewCopy = {
  newDayIn: { en: 'New day in {{countdown}}', ko: '새 미션까지 {{countdown}}' },
  stillOpen: { en: 'Still open today', ko: '오늘 남은 미션' },
  doneToday: { en: 'Done today', ko: '오늘 완료' },
  results: { en: "Today's results", ko: '오늘의 결과' },
  reward: { en: '+{{amount, points}}', ko: '+{{amount, points}}' },
  earning: { en: 'Adding {{amount, points}}…', ko: '{{amount, points}} 적립 중…' },
  earned: { en: '{{amount, points}} added to your balance', ko: '{{amount, points}} 적립 완료' },
  shareResult: { en: 'Share this card', ko: '카드 공유하기' },
  alreadyDone: { en: "That's already done today.", ko: '오늘은 이미 완료했어요.' },
  next: { en: 'Next: {{mission}}', ko: '다음 미션: {{mission}}' },
  fillNext: { en: 'Fill the gauge · {{balance, points}}', ko: '게이지 채우기 · 보유 {{balance, points}}' },
  left_one: { en: '1 mission left today', ko: '오늘 남은 미션 1개' },
  left_other: { en: '{{count}} missions left today', ko: '오늘 남은 미션 {{count}}개' },
  minimumReward: { en: 'At least {{amount, points}} to earn', ko: '최소 {{amount, points}} 적립 가능' },
  allDone: { en: 'All missions done', ko: '오늘 미션을 모두 마쳤어요' },
  startTomorrow: { en: 'Your missions start tomorrow', ko: '미션은 내일부터 참여할 수 있어요' },
  nextMissionsAt: { en: 'New missions at {{instant, time}}', ko: '{{instant, time}}에 새 미션이 열려요' },
  moreWays: { en: 'More ways to help', ko: '더 응원하는 방법' },
  postPhoto: { en: 'Post a photo', ko: '사진 올리기' },
  photoProgress: {
    en: `${PHOTO_POINTS}P each · {{rewardedCount}} of ${MAX_REWARDED_PHOTOS_PER_DAY} today`,
    ko: `한 장에 ${PHOTO_POINTS}P · 오늘 {{rewardedCount}}/${MAX_REWARDED_PHOTOS_PER_DAY}장`,
  },
  inviteFriends: { en: 'Invite friends', ko: '친구 초대' },
  newFansNeeded_one: {
    en: 'One more new fan adds {{bonus, points}} today',
    ko: '오늘 신규 팬이 한 명만 더 오면 게이지 +{{bonus, points}}',
  },
  newFansNeeded_other: {
    en: '{{count}} more new fans add {{bonus, points}} today',
    ko: '오늘 신규 팬이 {{count}}명 더 오면 게이지 +{{bonus, points}}',
  },
  newFanBonusWon: {
    en: 'New fans added {{bonus, points}} today',
    ko: '오늘 신규 팬 보너스 {{bonus, points}} 달성',
  },
  sponsored: { en: 'Sponsored', ko: '스폰서 광고' },
} satisfies Messages;

const attendanceCopy = {
  attendance: { en: 'Attendance', ko: '출석 체크' },
  attendanceIntro: {
    en: 'One stamp a day keeps your streak going.',
    ko: '하루에 한 번 도장을 찍고 연속 출석을 이어 가요.',
  },
  attendanceAction: { en: 'Check in · +{{amount, points}}', ko: '출석하기 · +{{amount, points}}' },
  streak: { en: '{{streak}}-day streak', ko: '{{streak}}일 연속 출석' },
  noStreak: { en: 'Start a streak', ko: '연속 출석을 시작해요' },
  stampDay: { en: 'Day {{day}}', ko: '{{day}}일차' },
  todayStamp: { en: "Today's stamp", ko: '오늘의 도장' },
  daysToBonus_one: {
    en: 'One more day to the {{bonus, points}} bonus',
    ko: '하루만 더 출석하면 보너스 {{bonus, points}}',
  },
  daysToBonus_other: {
    en: '{{count}} more days to the {{bonus, points}} bonus',
    ko: '{{count}}일 더 출석하면 보너스 {{bonus, points}}',
  },
  bonusEarned: { en: 'You earned the {{bonus, points}} bonus', ko: '보너스 {{bonus, points}}를 받았어요' },
} satisfies Messages;

const compatibilityCopy = {
  compat: { en: 'Compatibility', ko: '최애 궁합' },
  compatPair: { en: 'You and {{name}}', ko: '나와 {{name}}' },
  compatIntro: {
    en: "See how your birthday matches your artist's debut date.",
    ko: '내 생일과 아티스트의 데뷔일로 궁합을 알아봐요.',
  },
  compatAction: { en: 'See our match · +{{amount, points}}', ko: '궁합 보기 · +{{amount, points}}' },
  compatScore: { en: '{{score}}% match', ko: '궁합 {{score}}%' },
  compatHigh: { en: 'Same line, same stop. It was meant to be.', ko: '같은 노선, 같은 역. 이건 운명이에요.' },
  compatMedium: { en: 'You two run on the same timetable.', ko: '시간표까지 척척 맞는 사이예요.' },
  compatLow: { en: 'One transfer apart, and worth the trip.', ko: '환승 한 번이면 만나는 설레는 사이예요.' },
  compatBasis: {
    en: 'Just for fun: my birthday and their debut date.',
    ko: '생일과 데뷔일로 재미 삼아 보는 궁합이에요.',
  },
} satisfies Messages;

const defendCopy = {
  defend: { en: 'Defend first place', ko: '1위 지키기' },
  defendIntro: {
    en: `We finished first yesterday. Fill ${DEFEND_FILL_THRESHOLD}P today to earn ${DEFEND_POINTS}P.`,
    ko: `어제 우리 팬덤이 1위였어요. 오늘 ${DEFEND_FILL_THRESHOLD}P를 채우면 ${DEFEND_POINTS}P를 받아요.`,
  },
  defendProgress: {
    en: `{{filled, number}} / ${DEFEND_FILL_THRESHOLD}P filled today`,
    ko: `오늘 {{filled, number}} / ${DEFEND_FILL_THRESHOLD}P 채움`,
  },
  defendFill: { en: 'Fill {{amount, points}} to defend', ko: '{{amount, points}} 채워서 1위 지키기' },
  defendNoBalance: {
    en: 'Earn points from the other missions, then fill them.',
    ko: '다른 미션으로 포인트를 모아서 채워 보세요.',
  },
  defendAction: { en: 'Claim · +{{amount, points}}', ko: '보상 받기 · +{{amount, points}}' },
  defendResult: { en: 'I held the line for {{name}}', ko: '{{name}} 1위 지키기 완료' },
  defendYesterday: { en: 'Yesterday', ko: '어제 순위' },
  defendFilled: { en: 'I filled', ko: '내가 채움' },
  defendReward: { en: 'Reward', ko: '보상' },
} satisfies Messages;

export const missionCopy = {
  ...overviewCopy,
  ...attendanceCopy,
  ...fortuneCopy,
  ...compatibilityCopy,
  ...rouletteCopy,
  ...defendCopy,
};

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
