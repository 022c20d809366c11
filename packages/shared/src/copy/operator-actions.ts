import type { Messages } from './language';

/** Operator log labels by endpoint name. An action with a public decision shows that decision's summary instead. */
export const operatorActionLabels: Messages = {
  rejectArtistRequest: { en: 'Artist request rejected', ko: '아티스트 요청 반려' },
  decideRightsRequest: { en: 'Rights request answered', ko: '권리자 요청 답변' },
  addStationPhotos: { en: 'Station photos added', ko: '현장 사진 추가' },
  removeStationPhoto: { en: 'Station photo removed', ko: '현장 사진 삭제' },
  announceCampaign: { en: 'Private ad details edited', ko: '광고 비공개 정보 수정' },
  hidePhoto: { en: 'Photo hidden', ko: '사진 숨김' },
  dismissPhotoReports: { en: 'Photo reports dismissed', ko: '사진 신고 기각' },
  restorePhoto: { en: 'Photo restored', ko: '사진 복구' },
  suspendAccount: { en: 'Account suspended', ko: '계정 정지' },
  restoreAccount: { en: 'Account restored', ko: '계정 정지 해제' },
  resetNickname: { en: 'Nickname reset', ko: '닉네임 초기화' },
  replyToInquiry: { en: 'Inquiry answered', ko: '문의 답변' },
  createNotice: { en: 'Notice published', ko: '공지 게시' },
  updateNotice: { en: 'Notice edited', ko: '공지 수정' },
};
