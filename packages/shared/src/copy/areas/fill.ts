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
