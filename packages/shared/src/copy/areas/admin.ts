import type { Messages } from '../language';

export const adminCopy = {
  title: { en: 'Admin', ko: '관리자' },
  operatorSection: { en: 'Operator', ko: '운영자 전용' },
  queues: { en: 'Queues', ko: '처리할 일' },
  tools: { en: 'Tools', ko: '운영 도구' },
  lateClose: {
    en: 'The daily close of {{dayKey, date}} is late. Its ranking and bonuses are waiting.',
    ko: '{{dayKey, date}} 일일 마감이 늦어지고 있어요. 순위와 보너스가 아직 확정되지 않았어요.',
  },
  viewLateClose: { en: 'Details', ko: '자세히' },
  campaignsLink: { en: 'Ads to announce', ko: '안내할 광고' },
  campaignsHint: { en: 'Set the station, dates and design', ko: '역, 기간, 디자인 지정' },
  reportsHint: { en: 'Hide, dismiss or restore', ko: '사진 숨김·신고 기각·복구' },
  rightsRequestsHint: { en: 'From agencies and rights holders', ko: '소속사와 권리자의 요청' },
  inquiriesHint: { en: 'Reply to fans one to one', ko: '팬의 1:1 문의에 답변' },
  noticesHint: { en: 'Publish and edit', ko: '공지 게시·수정' },
  targetsHint: { en: 'For rounds that are not yet open', ko: '다음 라운드부터 적용' },
  forecastHint: { en: 'Ads owed now and coming soon', ko: '집행할 광고와 달성 예상' },
  closesHint: { en: 'Results, bonus cost and minimum', ko: '마감 결과, 보너스 규모, 최소 조건' },
  artistsHint: { en: 'Correct, hide or show a listing', ko: '정보 수정·숨김·다시 표시' },
  accountsHint: { en: 'Suspend or restore', ko: '이용 정지·해제' },
  logHint: { en: 'Who did what, and when', ko: '누가 언제 무엇을 했는지' },
} satisfies Messages;
