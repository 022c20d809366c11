import type { Messages } from '../language';

export const rightsReviewCopy = {
  queueTitle: { en: 'Rights requests', ko: '권리자 요청' },
  openTab: { en: 'Waiting', ko: '대기 중' },
  answeredTab: { en: 'Answered', ko: '답변 완료' },
  openEmptyTitle: { en: 'No requests waiting', ko: '대기 중인 요청이 없어요' },
  answeredEmptyTitle: { en: 'No answers yet', ko: '답변한 요청이 없어요' },
  queueEmptyBody: {
    en: 'Requests from artists, agencies and photographers arrive here.',
    ko: '아티스트, 소속사, 사진 권리자가 보낸 요청이 여기에 모여요.',
  },
  receivedAt: { en: 'Received {{createdAt, dateTime}}', ko: '{{createdAt, dateTime}} 접수' },
  outcomeLabel: { en: 'Decision', ko: '결정' },
  correctArtistAction: { en: 'Correct the details', ko: '정보 정정' },
  correctArtistEffect: {
    en: 'Changes the name, group, debut date or other names. The fandom is told.',
    ko: '이름, 그룹, 데뷔일, 다른 이름을 고쳐요. 팬덤에 알림이 가요.',
  },
  correctArtistOutcome: { en: 'Details corrected', ko: '정보 정정' },
  hideArtistAction: { en: 'Hide the artist', ko: '아티스트 숨기기' },
  hideArtistEffect: {
    en: 'The gauge freezes, the board closes, and the fandom leaves the lists and the ranking. Ads stay owed. The fandom is told.',
    ko: '게이지가 멈추고 게시판이 닫히며 목록과 랭킹에서 빠져요. 이미 달성한 광고는 유지돼요. 팬덤에 알림이 가요.',
  },
  hideArtistOutcome: { en: 'Artist hidden', ko: '아티스트 숨김' },
  restoreArtistAction: { en: 'Restore the artist', ko: '아티스트 복구' },
  restoreArtistEffect: {
    en: 'The gauge, ranking and board come back as they were. The fandom is told.',
    ko: '게이지, 랭킹, 게시판이 그대로 돌아와요. 팬덤에 알림이 가요.',
  },
  restoreArtistOutcome: { en: 'Artist restored', ko: '아티스트 복구' },
  withdrawDesignAction: { en: 'Withdraw the design', ko: '디자인 철회' },
  withdrawDesignEffect: {
    en: 'The file stops being served. An ad that has not ended stays owed, and its fans are told.',
    ko: '디자인 파일이 더 이상 제공되지 않아요. 끝나지 않은 광고는 다시 진행하고, 팬에게 알림이 가요.',
  },
  withdrawDesignOutcome: { en: 'Design withdrawn', ko: '디자인 철회' },
  designWithdrawnDecision: {
    en: '{{name}}, round {{round}}: the ad design was withdrawn',
    ko: '{{name}} {{round}}라운드 광고 디자인 철회',
  },
  removePhotoAction: { en: 'Remove the photo', ko: '사진 내리기' },
  removePhotoEffect: {
    en: 'It leaves the board and its file stops being served. The poster is told.',
    ko: '게시판에서 내려가고 파일도 제공되지 않아요. 올린 팬에게 알림이 가요.',
  },
  removePhotoOutcome: { en: 'Photo removed', ko: '사진 게시 중단' },
  declineAction: { en: 'Decline', ko: '반려' },
  declineEffect: { en: 'Nothing changes.', ko: '아무것도 바뀌지 않아요.' },
  declineOutcome: { en: 'Declined', ko: '반려' },
  photoLabel: { en: 'Photo to remove', ko: '내릴 사진' },
  morePhotos: { en: 'Show older photos', ko: '이전 사진 보기' },
  noPhotos: { en: 'This board shows no photos.', ko: '이 게시판에는 공개된 사진이 없어요.' },
  privateReasonLabel: { en: 'Reason', ko: '사유' },
  privateReasonHint: { en: 'Only the requester reads this.', ko: '요청한 사람에게만 전달돼요.' },
  sendDecision: { en: 'Apply and send decision', ko: '적용하고 결과 보내기' },
  decisionSent: { en: 'Decided. The requester gets a mail.', ko: '처리했어요. 요청한 사람에게 메일이 가요.' },
} satisfies Messages;
