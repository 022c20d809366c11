import type { Messages } from '../language';

export const fillCopy = {
  title: { en: 'Fill round {{round}}', ko: '{{round}}라운드 채우기' },
  max: { en: 'Max {{max, points}}', ko: '최대 {{max, points}}' },
  amountLabel: { en: 'Amount', ko: '채울 포인트' },
  submit: { en: 'Fill {{amount, points}}', ko: '{{amount, points}} 채우기' },
  submitEmpty: { en: 'Fill', ko: '채우기' },
  footnote: {
    en: "A fill can't be undone. Points have no cash value.",
    ko: '채운 포인트는 되돌릴 수 없어요. 포인트는 현금 가치가 없어요.',
  },
  receiptTitle: { en: '{{amount, points}} filled', ko: '{{amount, points}} 채웠어요' },
  roundComplete: { en: 'Round {{round}} complete', ko: '{{round}}라운드 달성' },
  roundsComplete: { en: 'Rounds {{first}}–{{last}} complete', ko: '{{first}}~{{last}}라운드 달성' },
  all: { en: 'All', ko: '전부' },
  finishRound: { en: 'Finish the round · {{amount, points}}', ko: '라운드 달성하기 · {{amount, points}}' },
  gaugeLabel: { en: 'Gauge', ko: '게이지' },
  balanceLabel: { en: 'Your balance', ko: '내 포인트' },
  overflowLabel: { en: 'Round {{round}} opens with', ko: '{{round}}라운드로 이월' },
  winLabel: { en: 'This fill wins', ko: '이번에 확정' },
  adCount_one: { en: 'A subway ad', ko: '지하철 광고 1건' },
  adCount_other: { en: '{{count, number}} subway ads', ko: '지하철 광고 {{count, number}}건' },
  creditedRoundLabel: { en: 'Added to', ko: '반영된 라운드' },
  creditedRounds: { en: 'Rounds {{first}}–{{last}}', ko: '{{first}}~{{last}}라운드' },
  creditedDayLabel: { en: 'Ranking day', ko: '랭킹 반영일' },
  creditedDay: { en: '{{dayKey, date}} (KST)', ko: '{{dayKey, date}} (KST)' },
  earnMore: { en: 'Earn more points', ko: '포인트 더 모으기' },
  noPointsTitle: { en: 'No points to fill', ko: '채울 포인트가 없어요' },
  noPointsBody: {
    en: 'Missions give you new points every day.',
    ko: '매일 미션으로 포인트를 모을 수 있어요.',
  },
  goToMissions: { en: 'Go to Missions', ko: '미션 하러 가기' },
  hiddenTitle: { en: 'This gauge is paused', ko: '게이지가 잠시 멈췄어요' },
  unconfirmedTitle: {
    en: 'Checking your {{amount, points}} fill',
    ko: '{{amount, points}} 채우기를 확인하고 있어요',
  },
  unconfirmedBody: {
    en: "We didn't get an answer, so we can't tell yet whether it went through. We'll keep checking and let you know.",
    ko: '응답을 받지 못해 처리 여부를 아직 알 수 없어요. 확인되는 대로 알려 드릴게요.',
  },
  unconfirmedNotice: {
    en: "We're still checking whether your {{amount, points}} fill went through.",
    ko: '{{amount, points}} 채우기가 처리됐는지 확인하고 있어요.',
  },
  resend: { en: 'Send it again', ko: '다시 보내기' },
  resendFootnote: {
    en: 'It counts once, however often you send it.',
    ko: '여러 번 보내도 한 번만 반영돼요.',
  },
  succeeded: {
    en: 'Your {{amount, points}} fill went through.',
    ko: '{{amount, points}} 채우기가 완료됐어요.',
  },
  failed: {
    en: "Your {{amount, points}} fill didn't go through. No points were spent.",
    ko: '{{amount, points}} 채우기가 처리되지 않았어요. 포인트는 차감되지 않았어요.',
  },
  viewDetails: { en: 'Details', ko: '자세히' },
  viewReceipt: { en: 'Receipt', ko: '내역 보기' },
} satisfies Messages;

export const fillErrors = {
  insufficientBalance: {
    en: "That's more than you have. The maximum is {{max, points}}.",
    ko: '보유 포인트보다 많아요. 최대 {{max, points}}까지 채울 수 있어요.',
  },
  notOwnArtist: {
    en: "You can only fill your own artist's gauge.",
    ko: '내가 응원하는 아티스트의 게이지만 채울 수 있어요.',
  },
  idempotencyKeyReused: {
    en: 'This fill was already sent with another amount or artist.',
    ko: '이미 다른 금액이나 아티스트로 보낸 요청이에요.',
  },
  fillCancelled: {
    en: "That fill didn't go through, and no points were spent.",
    ko: '채우기가 처리되지 않았고, 포인트는 차감되지 않았어요.',
  },
} satisfies Messages;
