import { AUTO_HIDE_REPORT_COUNT, PHOTO_POINTS, PHOTO_REVERSAL_WINDOW_HOURS } from '../../rules/photos';
import type { Messages } from '../language';

export const moderationCopy = {
  reportsTitle: { en: 'Reports', ko: '신고' },
  reportedTab: { en: 'To review', ko: '검토 대기' },
  hiddenTab: { en: 'Hidden', ko: '숨긴 사진' },
  reportedEmptyTitle: { en: 'No reports waiting', ko: '대기 중인 신고가 없어요' },
  reportedEmptyBody: {
    en: `Reported photos appear here, oldest first. ${AUTO_HIDE_REPORT_COUNT} reports hide a photo until you review it.`,
    ko: `신고된 사진이 오래된 순으로 표시돼요. 신고가 ${AUTO_HIDE_REPORT_COUNT}건 쌓이면 검토 전까지 숨겨져요.`,
  },
  hiddenEmptyTitle: { en: 'No hidden photos', ko: '숨긴 사진이 없어요' },
  hiddenEmptyBody: {
    en: 'Hidden photos appear here, and you can restore them.',
    ko: '숨긴 사진은 여기에서 복구할 수 있어요.',
  },
  'photoState.visible': { en: 'On the board', ko: '공개 중' },
  'photoState.reports': { en: 'Hidden until reviewed', ko: '검토 전까지 숨김' },
  'photoState.operator': { en: 'Hidden after review', ko: '검토 후 숨김' },
  'photoState.rightsRequest': { en: 'Removed for a rights holder', ko: '권리자 요청으로 숨김' },
  hidePhoto: { en: 'Hide photo', ko: '사진 숨기기' },
  hidePhotoTitle: { en: 'Hide this photo?', ko: '사진을 숨길까요?' },
  hidePhotoBody: {
    en: `Its reports are closed and the poster is told. A photo under ${PHOTO_REVERSAL_WINDOW_HOURS} hours old loses its ${PHOTO_POINTS}P. You can restore it later.`,
    ko: `신고가 처리되고 올린 팬에게 알림이 가요. 올린 지 ${PHOTO_REVERSAL_WINDOW_HOURS}시간 이내라면 ${PHOTO_POINTS}P가 회수돼요. 나중에 복구할 수 있어요.`,
  },
  hidePhotoToast: { en: 'Photo hidden.', ko: '사진을 숨겼어요.' },
  dismissPhotoReports: { en: 'Dismiss reports', ko: '신고 기각' },
  dismissPhotoReportsTitle: { en: 'Dismiss these reports?', ko: '신고를 기각할까요?' },
  dismissPhotoReportsBody: {
    en: "The photo is shown on the board, and these fans can't report it again.",
    ko: '사진은 게시판에 공개되고, 신고한 팬은 같은 사진을 다시 신고할 수 없어요.',
  },
  dismissPhotoReportsToast: { en: 'Reports dismissed.', ko: '신고를 기각했어요.' },
  restorePhoto: { en: 'Restore photo', ko: '사진 복구' },
  restorePhotoTitle: { en: 'Restore this photo?', ko: '사진을 복구할까요?' },
  restorePhotoBody: {
    en: 'It returns to the board with its PICKs and any points that were taken back. The poster is told.',
    ko: '사진이 PICK과 함께 다시 공개되고, 회수한 포인트도 돌려줘요. 올린 팬에게 알림이 가요.',
  },
  restorePhotoToast: { en: 'Photo restored.', ko: '사진을 복구했어요.' },

  accountsTitle: { en: 'Accounts', ko: '계정' },
  accountTitle: { en: 'Account', ko: '계정 관리' },
  searchLabel: { en: 'Find an account', ko: '계정 찾기' },
  searchPlaceholder: { en: 'Nickname or e-mail', ko: '닉네임 또는 이메일' },
  searchHint: {
    en: 'Type the start of a nickname, or a whole e-mail address.',
    ko: '닉네임 앞부분이나 이메일 주소 전체를 입력해 주세요.',
  },
  suspendedAccounts: { en: 'Suspended accounts', ko: '정지된 계정' },
  noSuspensionsTitle: { en: 'No account is suspended', ko: '정지된 계정이 없어요' },
  noMatchTitle: { en: 'No account found', ko: '계정을 찾지 못했어요' },
  suspendedLabel: { en: 'Suspended', ko: '정지됨' },
  operatorLabel: { en: 'Operator', ko: '운영자' },
  joined: { en: 'Joined', ko: '가입일' },
  suspensionTab: { en: 'Suspension', ko: '이용 정지' },
  nicknameTab: { en: 'Nickname', ko: '닉네임' },
  reasonLabel: { en: 'Reason, shown to the fan', ko: '사유 (팬에게 전달)' },
  reason: { en: 'Reason: {{reason}}', ko: '사유: {{reason}}' },
  suspendAccount: { en: 'Suspend account', ko: '계정 정지' },
  suspendAccountHint: {
    en: "A suspended fan keeps their points and can still read and contact us, but can't earn, fill, post or PICK.",
    ko: '정지되어도 포인트는 그대로이고 둘러보기와 문의는 가능해요. 적립, 채우기, 게시, PICK은 할 수 없어요.',
  },
  suspendAccountToast: {
    en: 'Account suspended. The fan will be told.',
    ko: '계정을 정지했어요. 팬에게 알림이 가요.',
  },
  restoreAccount: { en: 'Restore account', ko: '정지 해제' },
  restoreAccountToast: {
    en: 'Account restored. The fan will be told.',
    ko: '정지를 해제했어요. 팬에게 알림이 가요.',
  },
  resetNickname: { en: 'Reset nickname', ko: '닉네임 초기화' },
  resetNicknameHint: {
    en: 'The fan gets a neutral nickname at once, and can then choose a new one.',
    ko: '임시 닉네임으로 바로 바뀌고, 팬이 새 닉네임을 정할 수 있어요.',
  },
  resetNicknameToast: {
    en: 'Nickname reset. The fan will be told.',
    ko: '닉네임을 초기화했어요. 팬에게 알림이 가요.',
  },

  suspendedTitle: { en: 'Your account is suspended', ko: '계정 이용이 정지되었어요' },
  suspendedBody: {
    en: "Your points are safe. Until this ends, you can't earn, fill, post or PICK.",
    ko: '포인트는 그대로 있어요. 정지가 풀릴 때까지 적립, 채우기, 게시, PICK을 할 수 없어요.',
  },
  rejoinedReason: {
    en: 'Your previous account was suspended when you deleted it.',
    ko: '이전 계정이 정지된 상태에서 탈퇴했어요.',
  },
  contactUs: { en: 'Contact us', ko: '문의하기' },
  accountRestoredTitle: { en: 'Your account is restored', ko: '계정 정지가 해제되었어요' },
  accountRestoredBody: {
    en: 'You can earn, fill, post and PICK again.',
    ko: '이제 적립, 채우기, 게시, PICK을 다시 할 수 있어요.',
  },
  nicknameResetTitle: { en: 'Please choose a new nickname', ko: '새 닉네임을 정해 주세요' },
  nicknameResetBody: {
    en: 'Yours was reset to {{nickname}}. Reason: {{reason}}',
    ko: '닉네임이 초기화되었어요({{nickname}}). 사유: {{reason}}',
  },
} satisfies Messages;

export const moderationErrors = {
  photoAlreadyHidden: {
    en: 'An operator has already hidden this photo. You can restore it under Hidden.',
    ko: '운영자가 이미 숨긴 사진이에요. ‘숨긴 사진’에서 복구할 수 있어요.',
  },
  operatorNotSuspendable: {
    en: "An operator's account can't be suspended.",
    ko: '운영자 계정은 정지할 수 없어요.',
  },
  nicknameAlreadyChanged: {
    en: 'The nickname has already changed to {{nickname}}.',
    ko: '닉네임이 이미 바뀌었어요: {{nickname}}',
  },
} satisfies Messages;
