import type { Messages } from '../language';

export const targetCopy = {
  defaultDecision: {
    en: 'Default target set to {{target, points}} for future rounds',
    ko: '다음 라운드부터 기본 목표 {{target, points}} 적용',
  },
  artistDecision: {
    en: "{{name}}'s target set to {{target, points}} for future rounds",
    ko: '{{name}} 다음 라운드부터 목표 {{target, points}} 적용',
  },
  clearDecision: {
    en: '{{name}} returns to the default target for future rounds',
    ko: '{{name}} 다음 라운드부터 기본 목표 적용',
  },
} satisfies Messages;

export const targetErrors = {} satisfies Messages;
