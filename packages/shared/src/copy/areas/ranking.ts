import {
  BONUS_COST_DAY_COUNT,
  LATE_CLOSE_THRESHOLD_MINUTES,
  RANK_HISTORY_DAY_COUNT,
} from '../../rules/ranking';
import type { Messages } from '../language';

const listCopy = {
  closesInShort: {
    en: '{{countdown}} until {{closeTime, time}}',
    ko: '{{closeTime, time}}까지 {{countdown}}',
  },
  closesIn: {
    en: 'Closes in {{countdown}} · {{closeTime, time}} your time',
    ko: '마감까지 {{countdown}} · 내 시간 {{closeTime, time}}',
  },
  today: { en: 'Today', ko: '오늘' },
  yesterday: { en: 'Yesterday', ko: '어제' },
  history: { en: `Our ${RANK_HISTORY_DAY_COUNT} days`, ko: `최근 ${RANK_HISTORY_DAY_COUNT}일` },
  ours: { en: 'Ours', ko: '우리' },
  noRank: { en: 'No rank', ko: '순위 없음' },
  changeNew: { en: 'New', ko: '신규' },
  changeNone: { en: 'No change', ko: '변동 없음' },
  changeUp: { en: 'Up {{difference}}', ko: '{{difference}}계단 상승' },
  changeDown: { en: 'Down {{difference}}', ko: '{{difference}}계단 하락' },
  bonusGiven: { en: '+{{bonus, points}} bonus', ko: '보너스 +{{bonus, points}}' },
  counting: {
    en: '{{dayKey, shortDate}} is being counted. Final ranks and bonuses follow shortly.',
    ko: '{{dayKey, shortDate}} 순위를 집계하고 있어요. 곧 최종 순위와 보너스가 확정돼요.',
  },
  dayTitle: { en: 'Daily ranking', ko: '일간 랭킹' },
  finalRanking: { en: 'Final · {{dayKey, shortDate}}', ko: '{{dayKey, shortDate}} 최종 순위' },
  earlierDays: { en: 'Earlier days', ko: '지난 랭킹' },
  seeToday: { en: "See today's ranking", ko: '오늘 랭킹 보기' },
  previousDay: { en: 'Previous day', ko: '이전 날' },
  nextDay: { en: 'Next day', ko: '다음 날' },
  'phase.upcoming': { en: 'Not started', ko: '시작 전' },
  'phase.open': { en: 'Still open', ko: '진행 중' },
  'phase.counting': { en: 'Being counted', ko: '집계 중' },
  'phase.closed': { en: 'Final', ko: '최종 순위' },
  'emptyTitle.upcoming': { en: "This day hasn't started", ko: '아직 시작되지 않은 날이에요' },
  'emptyTitle.open': { en: 'First place is open', ko: '1위 자리가 비어 있어요' },
  'emptyTitle.ended': { en: 'Nobody filled on this day', ko: '이날은 채운 팬덤이 없어요' },
  emptyBody: {
    en: 'A fandom is ranked from its first fill of the day. Days run on Korean time.',
    ko: '그날 처음 포인트를 채우면 순위에 올라요. 하루의 기준은 한국 시간이에요.',
  },
  dayMinimum: {
    en: 'On this day the bonus took {{minimum}}.',
    ko: '이날의 보너스 최소 조건: {{minimum}}',
  },
} satisfies Messages;

const bonusCopy = {
  bonusTitle: { en: 'Rank-rise bonus', ko: '순위 상승 보너스' },
  'status.eligible': { en: 'On course', ko: '달성 중' },
  'status.noRise': { en: 'Not yet', ko: '아직이에요' },
  'status.belowMinimum': { en: 'Below minimum', ko: '최소 조건 미달' },
  'status.new': { en: 'New today', ko: '오늘 진입' },
  'status.noPoints': { en: 'No points yet', ko: '아직 0P' },
  'status.wasFirst': { en: 'First yesterday', ko: '어제 1위' },
  headlineTomorrow: { en: 'Our chance is tomorrow', ko: '내일부터 도전해요' },
  headlineLeading: { en: 'We are in the lead', ko: '지금 선두예요' },
  headlineDefend: { en: 'Defend first place', ko: '1위를 지켜요' },
  rankYesterday: { en: '{{rank, rank}} yesterday,', ko: '어제 {{rank, rank}},' },
  noRankYesterday: { en: 'No rank yesterday,', ko: '어제 순위 없음,' },
  rankNow: { en: '{{rank, rank}}\u00a0now', ko: '지금\u00a0{{rank, rank}}' },
  noRankNow: { en: 'no rank yet', ko: '지금 순위 없음' },
  goalRank: {
    en: 'Finish {{rank, rank}} or better to get it.',
    ko: '{{rank, rank}} 안으로 마감하면 받아요.',
  },
  goalFirst: { en: 'Finish 1st to get it.', ko: '1위로 마감하면 받아요.' },
  margin: { en: 'We are {{margin, points}} clear.', ko: '지금 {{margin, points}} 여유가 있어요.' },
  noMargin: { en: 'We are tied, so 1P could change it.', ko: '동점이라 1P로도 뒤집힐 수 있어요.' },
  pointsNeeded: {
    en: 'It takes {{pointsNeeded, points}} more.',
    ko: '{{pointsNeeded, points}} 더 필요해요.',
  },
  fansNeeded_one: { en: 'One more fan has to fill.', ko: '팬 1명이 더 채워야 해요.' },
  fansNeeded_other: {
    en: '{{count, number}} more fans have to fill.',
    ko: '팬 {{count, number}}명이 더 채워야 해요.',
  },
  'noGoal.new': {
    en: "The bonus needs a rank on both days. Beat today's rank tomorrow to get {{bonus, points}}.",
    ko: '보너스는 이틀 모두 순위가 있어야 받아요. 내일 오늘보다 순위를 올리면 {{bonus, points}} 받아요.',
  },
  'noGoal.newFirst': {
    en: "The bonus needs a rank on both days. Finish 1st to open tomorrow's defence mission.",
    ko: '보너스는 이틀 모두 순위가 있어야 받아요. 1위로 마감하면 내일 1위 지키기 미션이 열려요.',
  },
  'noGoal.noPoints': {
    en: 'Any fill gives us a rank today. Beat it tomorrow to get {{bonus, points}}.',
    ko: '1P만 채워도 오늘 순위에 올라요. 내일 순위를 올리면 {{bonus, points}} 받아요.',
  },
  'noGoal.wasFirst': {
    en: "No rank beats yesterday's, so there is no bonus today. The defence mission is open instead.",
    ko: '어제보다 높은 순위가 없어 오늘은 보너스가 없어요. 대신 1위 지키기 미션이 열려 있어요.',
  },
  todayMinimum: { en: "Today's minimum: {{minimum}}.", ko: '오늘의 최소 조건: {{minimum}}' },
  fillForBonus: {
    en: 'Fill {{amount, points}} to get on course',
    ko: '{{amount, points}} 채우고 보너스 잡기',
  },
  fillForRank: {
    en: 'Fill {{amount, points}} to reach {{rank, rank}}',
    ko: '{{amount, points}} 채우고 {{rank, rank}} 되기',
  },
  fillBalance: { en: 'Fill my {{amount, points}} to get closer', ko: '내 {{amount, points}} 모두 보태기' },
  fillAmount: { en: 'Fill {{amount, points}}', ko: '{{amount, points}} 채우기' },
  fillGauge: { en: 'Fill the gauge', ko: '게이지 채우기' },
  earnPoints: { en: 'Earn points in Missions', ko: '미션에서 포인트 모으기' },
} satisfies Messages;

const summaryCopy = {
  todayRank: { en: "Today's rank", ko: '오늘 순위' },
  shortOnCourse: { en: 'On course for +{{bonus, points}}', ko: '+{{bonus, points}} 달성 중' },
  shortPointsNeeded: {
    en: '{{pointsNeeded, points}} to the bonus',
    ko: '보너스까지 {{pointsNeeded, points}}',
  },
  shortFansNeeded_one: { en: 'One more fan to the bonus', ko: '보너스까지 팬 1명' },
  shortFansNeeded_other: {
    en: '{{count, number}} more fans to the bonus',
    ko: '보너스까지 팬 {{count, number}}명',
  },
  'short.new': { en: 'Bonus chance tomorrow', ko: '보너스는 내일부터' },
  'short.newFirst': { en: 'In the lead today', ko: '오늘 선두예요' },
  'short.noPoints': { en: 'No points yet today', ko: '오늘은 아직 0P' },
  'short.wasFirst': { en: 'First yesterday: defend it', ko: '어제 1위, 오늘도 지켜요' },
  newFansToday: { en: 'New fans today', ko: '오늘 신규 팬' },
  newFanGoal: { en: '+{{bonus, points}} at {{threshold}}', ko: '{{threshold}}명이면 +{{bonus, points}}' },
  newFanBonusGiven: { en: '+{{bonus, points}} added', ko: '+{{bonus, points}} 받았어요' },
  invite: { en: 'Invite', ko: '초대' },
} satisfies Messages;

const resultCopy = {
  yesterdayResult: { en: "Yesterday's result", ko: '어제의 결과' },
  dayResult: { en: 'Our result · {{dayKey, shortDate}}', ko: '{{dayKey, shortDate}} 우리 결과' },
  rankMove: { en: '{{previousRank, rank}} to {{rank, rank}}', ko: '{{previousRank, rank}} → {{rank, rank}}' },
  resultBonus: {
    en: '{{previousRank, rank}} to {{rank, rank}}, +{{bonus, points}}',
    ko: '{{previousRank, rank}} → {{rank, rank}}, +{{bonus, points}}',
  },
  resultSameRank: { en: 'Stayed {{rank, rank}}', ko: '{{rank, rank}} 유지' },
  resultNew: { en: 'New at {{rank, rank}}', ko: '{{rank, rank}} 신규 진입' },
  'reason.eligible': {
    en: 'We rose, so the bonus went into our gauge.',
    ko: '순위가 올라 보너스가 게이지에 들어갔어요.',
  },
  'reason.noRise': {
    en: 'No bonus: it takes a better rank than the day before.',
    ko: '전날보다 순위가 오르지 않아 보너스가 없어요.',
  },
  'reason.belowMinimum': {
    en: 'No bonus: we rose, but it also took {{minimum}}. Our points: {{points, points}}. Fans who filled: {{fanCount, number}}.',
    ko: '순위는 올랐지만 최소 조건({{minimum}})에 못 미쳐 보너스가 없어요. 팬 {{fanCount, number}}명이 {{points, points}} 채웠어요.',
  },
  'reason.new': {
    en: 'No bonus: we had no rank the day before to rise from.',
    ko: '전날 순위가 없어 보너스가 없어요.',
  },
  'reason.noPoints': {
    en: 'No bonus: nobody filled our gauge that day.',
    ko: '채운 포인트가 없어 순위와 보너스가 없어요.',
  },
  'reason.wasFirst': {
    en: 'No bonus: we were already first the day before.',
    ko: '전날 이미 1위여서 보너스가 없어요.',
  },
  'reason.hidden': {
    en: 'No bonus: the artist was hidden when the day closed.',
    ko: '마감 때 아티스트가 숨김 상태여서 순위와 보너스가 없어요.',
  },
  dismissResult: { en: 'Dismiss the result', ko: '결과 닫기' },
  seeFinalRanking: { en: 'Final ranking', ko: '최종 순위' },
  shareTitle: { en: 'Share our rise', ko: '순위 상승 자랑하기' },
  shareImage: { en: 'Share the card', ko: '카드 공유하기' },
  rankLabel: { en: 'Rank', ko: '순위' },
  bonusLabel: { en: 'Bonus', ko: '보너스' },
  historyTitle: {
    en: `Our rank, last ${RANK_HISTORY_DAY_COUNT} days`,
    ko: `최근 ${RANK_HISTORY_DAY_COUNT}일 우리 순위`,
  },
  chartLabel: {
    en: 'Chart of our daily rank, between {{bestRank, rank}} and {{worstRank, rank}}. Each day is listed below.',
    ko: '우리 팬덤의 일간 순위 그래프. 최고 {{bestRank, rank}}, 최저 {{worstRank, rank}}. 날짜별 순위는 아래에 있어요.',
  },
  bonusDay: { en: 'Bonus day', ko: '보너스 받은 날' },
  wonByRising: { en: 'Won by rising', ko: '순위 상승으로 받은 포인트' },
  totalBonusCount_one: { en: 'One bonus so far', ko: '지금까지 보너스 1회' },
  totalBonusCount_other: {
    en: '{{count, number}} bonuses so far',
    ko: '지금까지 보너스 {{count, number}}회',
  },
  dayByDay: { en: 'Day by day', ko: '날짜별 순위' },
  historyEmptyTitle: { en: 'No ranks to chart yet', ko: '아직 순위 기록이 없어요' },
  historyEmptyBody: {
    en: "Fill the gauge today, and the day's rank appears here after midnight in Korea.",
    ko: '오늘 게이지를 채우면 자정 마감 후 여기에 순위가 기록돼요.',
  },
} satisfies Messages;

const operatorCopy = {
  closesTitle: { en: 'Daily closes', ko: '일일 마감' },
  closesUpToDate: { en: 'Every day that has ended is closed.', ko: '지난 날은 모두 마감되었어요.' },
  closeLate: {
    en: `The close of {{dayKey, date}} is more than ${LATE_CLOSE_THRESHOLD_MINUTES} minutes late, and fans are waiting for their bonuses. It is retried every minute. Check the server log.`,
    ko: `{{dayKey, date}} 마감이 ${LATE_CLOSE_THRESHOLD_MINUTES}분 넘게 늦어져 팬들이 보너스를 기다리고 있어요. 1분마다 다시 시도하고 있으니 서버 로그를 확인해 주세요.`,
  },
  recentCost: {
    en: `Rank bonuses, last ${BONUS_COST_DAY_COUNT} days`,
    ko: `최근 ${BONUS_COST_DAY_COUNT}일 순위 보너스`,
  },
  totalCost: { en: 'Rank bonuses, all time', ko: '누적 순위 보너스' },
  costCount: { en: 'Given', ko: '지급 횟수' },
  costPoints: { en: 'In points', ko: '포인트' },
  costAds: { en: 'In ads', ko: '광고 환산' },
  costCompletedRounds: {
    en: 'Rounds that a bonus completed: {{completedRoundCount, number}}.',
    ko: '보너스로 달성된 라운드는 {{completedRoundCount, number}}개예요.',
  },
  costFanPoints: {
    en: 'Fans filled {{fanPoints, points}} in the same days.',
    ko: '같은 기간 팬들은 {{fanPoints, points}} 채웠어요.',
  },
  costAdsNote: {
    en: '“In ads” adds up the share of a gauge that each bonus filled.',
    ko: '광고 환산은 보너스가 채운 게이지 비율을 모두 더한 값이에요.',
  },
  lastCloses: { en: 'Last closes', ko: '최근 마감' },
  closedDaySummary: {
    en: 'Closed {{closedAt, dateTime}}\n{{fandomCount, number}} ranked\n{{bonusPoints, points}} in bonuses',
    ko: '{{closedAt, dateTime}} 마감\n팬덤 {{fandomCount, number}}곳\n보너스 {{bonusPoints, points}}',
  },
  onTime: { en: 'On time', ko: '정시' },
  late: { en: 'Late', ko: '지연' },
  closesEmptyTitle: { en: 'No day has closed yet', ko: '아직 마감된 날이 없어요' },
  closesEmptyBody: {
    en: 'The first close runs at midnight in Korea.',
    ko: '첫 마감은 한국 시간 자정에 진행돼요.',
  },
  minimumTitle: { en: 'Minimum for the bonus', ko: '보너스 최소 조건' },
  fromTomorrow: { en: 'From tomorrow', ko: '내일부터' },
  noMinimum: { en: 'No minimum', ko: '조건 없음' },
  changeMinimum: { en: 'Change', ko: '변경' },
  minimumIntro: {
    en: 'Without a minimum, one person can collect the bonus every other day by alternating small and large fills. A change applies to every fandom from the next day.',
    ko: '최소 조건이 없으면 한 사람이 적게, 많게 번갈아 채워 이틀마다 보너스를 받을 수 있어요. 변경 내용은 다음 날부터 모든 팬덤에 적용돼요.',
  },
  minimumFanLabel: { en: 'Fans who filled that day', ko: '하루 참여 팬 수' },
  minimumPointsLabel: { en: 'Points filled that day', ko: '하루 동안 채운 포인트' },
  minimumFieldHint: { en: 'Leave empty for no minimum.', ko: '비워 두면 조건을 두지 않아요.' },
  minimumReasonLabel: { en: 'Public reason', ko: '공개 사유' },
  minimumReasonHint: { en: 'Everyone can read this in the decision log.', ko: '운영 결정 기록에 공개돼요.' },
  publishMinimum: { en: 'Publish', ko: '공개하고 적용' },
  minimumPublished: {
    en: 'Published. It applies from {{dayKey, shortDate}}.',
    ko: '공개했어요. {{dayKey, shortDate}}부터 적용돼요.',
  },
} satisfies Messages;

const minimumCopy = {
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

export const rankingCopy = {
  ...listCopy,
  ...bonusCopy,
  ...summaryCopy,
  ...resultCopy,
  ...operatorCopy,
  ...minimumCopy,
};

export const rankingErrors = {
  bonusMinimumFormat: {
    en: 'Enter a whole number, like 5 or 1,000, or leave this empty.',
    ko: '5, 1,000처럼 정수로 입력하거나 비워 두세요.',
  },
} satisfies Messages;
