import type { Messages } from '../language';

export const campaignWinCopy = {
  roundComplete: { en: 'Round {{round}} complete', ko: '{{round}}라운드 달성' },
  winTitle: { en: "We've arrived.\nThe ad is ours.", ko: '드디어 도착!\n우리 광고가 걸려요.' },
  winDetailsDue: {
    en: 'Station and dates will be announced by {{dueDate, shortDate}}.',
    ko: '역과 기간은 {{dueDate, shortDate}}까지 알려 드려요.',
  },
  nextRoundOpen: { en: 'Round {{round}} is already open.', ko: '{{round}}라운드도 벌써 출발했어요.' },
  nextRoundFilled: {
    en: 'Round {{round}} is already open with {{filled, points}}.',
    ko: '{{round}}라운드에도 벌써 {{filled, points}} 모였어요.',
  },
  severalWins: {
    en: "That's {{winCount, number}} new ads, one for each full gauge.",
    ko: '게이지마다 하나씩, 새 광고 {{winCount, number}}개를 달성했어요.',
  },
  ticketEyebrow: { en: 'Supporter ticket · Round {{round}}', ko: '서포터 티켓 · {{round}}라운드' },
  winCardEyebrow: { en: 'Subway ad won · Round {{round}}', ko: '지하철 광고 달성 · {{round}}라운드' },
  filledBy: { en: 'Filled by {{fans}} in {{days}}', ko: '{{fans}} · {{days}} 만에 달성' },
  fanCount_one: { en: '{{count, number}} fan', ko: '팬 {{count, number}}명' },
  fanCount_other: { en: '{{count, number}} fans', ko: '팬 {{count, number}}명' },
  dayCount_one: { en: '{{count, number}} day', ko: '{{count, number}}일' },
  dayCount_other: { en: '{{count, number}} days', ko: '{{count, number}}일' },
  filledByBonuses: { en: 'Filled by bonuses', ko: '보너스로 달성' },
  dateLabel: { en: 'Date', ko: '달성일' },
  shareTicket: { en: 'Share my ticket', ko: '내 티켓 공유하기' },
  shareWin: { en: 'Share the news', ko: '달성 소식 공유하기' },
  followAd: { en: 'Follow this ad', ko: '광고 진행 상황 보기' },
  ticketsTitle: { en: 'Supporter tickets', ko: '서포터 티켓' },
  ticketsHint: {
    en: 'One ticket for every round you helped to fill. They stay yours if you change artist.',
    ko: '함께 채운 라운드마다 한 장씩 드려요. 아티스트를 바꿔도 그대로 남아요.',
  },
  ticketSummary: { en: 'Round {{round}} · {{wonDate, date}}', ko: '{{round}}라운드 · {{wonDate, date}}' },
  ticketsEmptyTitle: { en: 'No tickets yet', ko: '아직 티켓이 없어요' },
  ticketsEmptyBody: {
    en: 'Fill any amount, even 1P. When that round completes, your ticket appears here.',
    ko: '1P라도 채워 보세요. 그 라운드를 달성하면 여기에 티켓이 생겨요.',
  },
} satisfies Messages;
