import type { Messages } from '../language';

export const targetCopy = {
  title: { en: 'Gauge targets', ko: '게이지 목표' },
  futureOnly: {
    en: 'An open round keeps its target. A change applies from the next round, and fans see it with your reason beforehand.',
    ko: '진행 중인 라운드의 목표는 바뀌지 않아요. 다음 라운드부터 적용되고, 팬들에게 사유와 함께 미리 공개돼요.',
  },
  defaultLabel: { en: 'Default target', ko: '기본 목표' },
  defaultHint: {
    en: 'For every artist without its own target.',
    ko: '개별 목표가 없는 모든 아티스트에게 적용돼요.',
  },
  changeDefault: { en: 'Change the default', ko: '기본 목표 변경' },
  ownSection: { en: "Artists' own targets", ko: '아티스트별 목표' },
  addOwn: { en: 'Add artist', ko: '아티스트 추가' },
  ownEmptyTitle: { en: 'One target for everyone', ko: '모두 같은 목표예요' },
  ownEmptyBody: {
    en: 'Add an artist to give its future rounds another target.',
    ko: '아티스트를 추가하면 다음 라운드부터 다른 목표를 적용할 수 있어요.',
  },
  chooseTitle: { en: 'Choose an artist', ko: '아티스트 선택' },
  artistTitle: { en: "Artist's target", ko: '아티스트 목표' },
  openRound: { en: 'Round {{round}}, open now', ko: '진행 중인 {{round}}라운드' },
  nextRounds: { en: 'From round {{round}}', ko: '{{round}}라운드부터' },
  targetLabel: { en: 'New target', ko: '새 목표' },
  targetRange: { en: '{{min, points}} to {{max, points}}', ko: '{{min, points}} ~ {{max, points}}' },
  useDefault: {
    en: 'Return to the default of {{target, points}}',
    ko: '기본 목표({{target, points}})로 되돌리기',
  },
  reasonLabel: { en: 'Public reason', ko: '공개 사유' },
  reasonHint: { en: 'Shown beside the gauge and in the decision log.', ko: '게이지와 결정 기록에 공개돼요.' },
  save: { en: 'Save for future rounds', ko: '다음 라운드부터 적용' },
  savedToast: { en: 'Saved for future rounds.', ko: '다음 라운드부터 적용돼요.' },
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
