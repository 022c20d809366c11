import { STREAK_LENGTH } from '../../rules/attendance';
import { PHOTO_REVERSAL_WINDOW_HOURS } from '../../rules/photos';
import type { Messages } from '../language';

export const pointCopy = {
  title: { en: 'Points history', ko: '포인트 내역' },
  openHistory: { en: '{{balance, points}}, points history', ko: '{{balance, points}}, 포인트 내역' },
  balance: { en: 'Your balance', ko: '보유 포인트' },
  balanceNote: {
    en: "Points never expire. They can't be bought, transferred or cashed.",
    ko: '포인트는 소멸되지 않아요. 구매, 양도, 현금화는 할 수 없어요.',
  },
  negativeBalance: {
    en: "A photo's points were taken back after you had spent them. Your fills stand, and the next points you earn cover the difference.",
    ko: '이미 사용한 사진 포인트가 회수되었어요. 채운 포인트는 그대로이고, 부족한 만큼은 다음 적립에서 메워져요.',
  },
  timeAndBalance: {
    en: '{{createdAt, dateTime}} · Balance\u00a0{{balance, points}}',
    ko: '{{createdAt, dateTime}} · 잔액\u00a0{{balance, points}}',
  },
  openRounds: { en: 'Where my fills went', ko: '내가 채운 포인트' },
  openRoundsHint: { en: 'See your part in each round', ko: '라운드별 내 기여 보기' },
  emptyTitle: { en: 'No points yet', ko: '아직 포인트 내역이 없어요' },
  emptyBody: {
    en: 'Every point you earn or fill will be listed here.',
    ko: '적립하거나 채운 포인트가 모두 여기에 기록돼요.',
  },
  openMissions: { en: 'Go to Missions', ko: '미션 하러 가기' },
  'reason.attendance': { en: 'Attendance', ko: '출석 체크' },
  'reason.streakBonus': {
    en: `${STREAK_LENGTH}-day streak bonus`,
    ko: `${STREAK_LENGTH}일 연속 출석 보너스`,
  },
  'reason.fortune': { en: 'Daily fortune', ko: '오늘의 운세' },
  'reason.compat': { en: 'Compatibility with {{artistName}}', ko: '{{artistName}} 궁합' },
  'reason.roulette': { en: 'Luck roulette', ko: '행운 룰렛' },
  'reason.defend': { en: 'Defended first place for {{artistName}}', ko: '{{artistName}} 1위 지키기' },
  'reason.fill': { en: 'Filled for {{artistName}}', ko: '{{artistName}} 게이지 채움' },
  'reason.photo': { en: 'Photo posted', ko: '사진 올리기' },
  'reason.photoReversal': {
    en: `Taken back: photo hidden or deleted within ${PHOTO_REVERSAL_WINDOW_HOURS} hours`,
    ko: `${PHOTO_REVERSAL_WINDOW_HOURS}시간 안에 숨김·삭제된 사진의 포인트 회수`,
  },
  'reason.photoRestoration': { en: 'Returned: photo restored', ko: '복구된 사진의 포인트 반환' },
} satisfies Messages;

export const pointErrors = {} satisfies Messages;
