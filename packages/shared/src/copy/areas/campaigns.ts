import type { Messages } from '../language';
import { campaignChangeCopy } from './campaign-changes';

export const campaignCopy = {
  ...campaignChangeCopy,
  dateRange: {
    en: '{{startDate, shortDate}} – {{endDate, date}}',
    ko: '{{startDate, date}} ~ {{endDate, shortDate}}',
  },
  dateRangeAcrossYears: {
    en: '{{startDate, date}} – {{endDate, date}}',
    ko: '{{startDate, date}} ~ {{endDate, date}}',
  },
} satisfies Messages;

export const campaignErrors = {
  campaignEndsBeforeStart: {
    en: "The last day can't be before the first day.",
    ko: '종료일은 시작일보다 빠를 수 없어요.',
  },
  campaignTooLong: {
    en: 'An ad runs for at most {{max}} days. Check the year.',
    ko: '광고 기간은 최대 {{max}}일이에요. 연도를 확인해 주세요.',
  },
  campaignStartsBeforeWin: {
    en: "The ad can't start before it was won on {{wonDate, date}}.",
    ko: '시작일은 달성일({{wonDate, date}})보다 빠를 수 없어요.',
  },
  campaignEndsInPast: {
    en: 'That day has passed in Seoul, so fans could not see the ad.',
    ko: '이미 지난 날짜라 팬들이 광고를 볼 수 없어요.',
  },
  campaignAlreadyEnded: {
    en: 'This ad has ended, so its dates are final. If it did not run, return it to the queue.',
    ko: '종료된 광고는 기간을 바꿀 수 없어요. 게재되지 않았다면 예약 대기로 돌려 주세요.',
  },
  campaignDesignRequired: {
    en: 'Add the design. Only a text-only ad can go without an image.',
    ko: '디자인을 추가해 주세요. 텍스트 전용 광고만 이미지 없이 등록할 수 있어요.',
  },
  campaignLicenceNoteRequired: {
    en: 'Note who granted the licence and what it covers.',
    ko: '누구에게 어떤 범위로 허락받았는지 적어 주세요.',
  },
  campaignReasonRequired: {
    en: 'This ad is already announced. Give fans a reason for the change.',
    ko: '이미 공개된 광고예요. 팬들에게 알릴 변경 사유를 적어 주세요.',
  },
  campaignVersionConflict: {
    en: 'This ad was changed after you opened it, so nothing was saved.',
    ko: '화면을 연 뒤에 광고 정보가 바뀌어서 저장하지 않았어요.',
  },
  campaignHasNoDesign: {
    en: 'This ad has no design to withdraw.',
    ko: '이 광고에는 철회할 디자인이 없어요.',
  },
  campaignNotStarted: {
    en: 'Station photos can be added once the ad is on screen.',
    ko: '현장 사진은 광고가 시작된 뒤에 추가할 수 있어요.',
  },
  tooManyStationPhotos: {
    en: 'An ad can have {{max}} station photos. Remove one first.',
    ko: '현장 사진은 {{max}}장까지 올릴 수 있어요. 먼저 기존 사진을 삭제해 주세요.',
  },
} satisfies Messages;
