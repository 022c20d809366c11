import type { Messages } from '../language';

/** Text that the server stores or sends: the change history, notifications and link previews. */
export const campaignChangeCopy = {
  announcedTitle: { en: "{{name}}'s subway ad is booked", ko: '{{name}} 지하철 광고가 확정됐어요' },
  updatedTitle: { en: "{{name}}'s subway ad has changed", ko: '{{name}} 지하철 광고 정보가 바뀌었어요' },
  requeuedTitle: {
    en: "{{name}}'s subway ad will be booked again",
    ko: '{{name}} 지하철 광고를 다시 예약해요',
  },
  designWithdrawnTitle: { en: "{{name}}'s ad design was withdrawn", ko: '{{name}} 광고 디자인이 철회됐어요' },
  announcedSummary: { en: 'Booked at {{booking}}', ko: '광고 확정: {{booking}}' },
  stationChanged: {
    en: 'Station changed from {{before}} to {{after}}',
    ko: '역 변경: {{before}} → {{after}}',
  },
  datesChanged: {
    en: 'Dates moved to {{after}} (was {{before}})',
    ko: '기간 변경: {{after}} (기존 {{before}})',
  },
  locationChanged: { en: 'Directions to the board updated', ko: '광고 위치 안내 변경' },
  designChanged: { en: 'Design replaced', ko: '디자인 교체' },
  rightsBasisChanged: { en: 'Rights basis updated', ko: '권리 근거 변경' },
  requeuedSummary: {
    en: 'Back in the booking queue and still owed',
    ko: '예약 대기로 전환, 광고는 그대로 진행',
  },
  designWithdrawnSummary: { en: 'Design withdrawn', ko: '디자인 철회' },
  notificationBody: { en: 'Round {{round}} · {{summary}}', ko: '{{round}}라운드 · {{summary}}' },
  notificationBodyWithReason: {
    en: 'Round {{round}} · {{summary}}. Reason: {{reason}}',
    ko: '{{round}}라운드 · {{summary}}. 사유: {{reason}}',
  },
  decisionSummary: {
    en: '{{name}}, round {{round}} ad. {{summary}}',
    ko: '{{name}} {{round}}라운드 · {{summary}}',
  },
  announcementReason: {
    en: 'The fandom filled its gauge, and every full gauge wins an ad.',
    ko: '팬덤이 게이지를 모두 채웠고, 게이지를 채우면 광고가 진행돼요.',
  },
  previewTitle: { en: 'Fans of {{name}} won a subway ad', ko: '{{name}} 팬들이 지하철 광고를 달성했어요' },
  previewBooked: { en: 'Round {{round}}: {{booking}}.', ko: '{{round}}라운드: {{booking}}.' },
  previewPending: {
    en: 'Round {{round}} is complete, and the station and dates are being booked.',
    ko: '{{round}}라운드를 달성해 역과 기간을 예약하고 있어요.',
  },
} satisfies Messages;
