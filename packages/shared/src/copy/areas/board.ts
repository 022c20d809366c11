import {
  MAX_CAPTION_LENGTH,
  MAX_REWARDED_PHOTOS_PER_DAY,
  PHOTO_POINTS,
  PHOTO_REVERSAL_WINDOW_HOURS,
} from '../../rules/photos';
import type { Messages } from '../language';

export const boardCopy = {
  title: { en: 'Photo board', ko: '포토 게시판' },
  upload: { en: 'Upload', ko: '올리기' },
  'sort.newest': { en: 'Newest', ko: '최신순' },
  'sort.picks': { en: 'Most PICKs', ko: 'PICK순' },
  pickCount_one: { en: '{{count, number}} PICK', ko: 'PICK {{count, number}}개' },
  pickCount_other: { en: '{{count, number}} PICKs', ko: 'PICK {{count, number}}개' },
  photo: { en: 'Photo', ko: '사진' },
  emptyTitle: { en: 'No photos yet', ko: '아직 사진이 없어요' },
  emptyBody: {
    en: `Post the first one. Your first ${MAX_REWARDED_PHOTOS_PER_DAY} photos each day earn ${PHOTO_POINTS}P each.`,
    ko: `첫 사진을 올려 보세요. 하루 ${MAX_REWARDED_PHOTOS_PER_DAY}장까지 ${PHOTO_POINTS}P씩 받아요.`,
  },
  closedTitle: { en: 'This board is closed', ko: '게시판이 닫혀 있어요' },
  closedBody: {
    en: 'Its photos and PICKs are kept, and return if the artist is listed again.',
    ko: '사진과 PICK은 보관되어 있고, 아티스트가 다시 공개되면 그대로 돌아와요.',
  },
  winnerEyebrow: { en: "This month's photo", ko: '이달의 사진' },
  winnerPoster: { en: 'Posted by {{nickname}}', ko: '{{nickname}} 님의 사진' },
  winnerRule: {
    en: "The photo with the most PICKs this month becomes next month's profile image.",
    ko: '이번 달 PICK을 가장 많이 받은 사진이 다음 달 프로필 사진이 돼요.',
  },

  uploadTitle: { en: 'Post a photo', ko: '사진 올리기' },
  rewardsLeft_one: {
    en: `Earns ${PHOTO_POINTS}P · the last reward today`,
    ko: `${PHOTO_POINTS}P 적립 · 오늘 {{count}}번 남았어요`,
  },
  rewardsLeft_other: {
    en: `Earns ${PHOTO_POINTS}P · {{count}} rewards left today`,
    ko: `${PHOTO_POINTS}P 적립 · 오늘 {{count}}번 남았어요`,
  },
  noRewardsLeft: {
    en: 'No more photo points today. You can still post.',
    ko: '오늘 사진 적립은 끝났지만 계속 올릴 수 있어요.',
  },
  captionLabel: { en: 'Caption', ko: '설명' },
  captionLength: { en: `{{length}} / ${MAX_CAPTION_LENGTH}`, ko: `{{length}} / ${MAX_CAPTION_LENGTH}자` },
  rightsLabel: { en: 'I have the right to post this photo', ko: '이 사진을 올릴 권리가 있어요' },
  rightsDescription: {
    en: "It infringes nobody's copyright or portrait rights.",
    ko: '다른 사람의 저작권이나 초상권을 침해하지 않아요.',
  },
  reversalNote: {
    en: `If a photo is hidden or deleted within ${PHOTO_REVERSAL_WINDOW_HOURS} hours, its ${PHOTO_POINTS}P is taken back.`,
    ko: `${PHOTO_REVERSAL_WINDOW_HOURS}시간 안에 사진이 숨겨지거나 삭제되면 ${PHOTO_POINTS}P가 회수돼요.`,
  },
  post: { en: 'Post photo', ko: '게시하기' },
  posted: { en: 'Photo posted.', ko: '사진을 올렸어요.' },
  postedWithPoints: { en: 'Photo posted. +{{earned, points}}', ko: '사진을 올렸어요. +{{earned, points}}' },

  pick: { en: 'PICK', ko: 'PICK' },
  picked: { en: 'PICKed', ko: 'PICK 완료' },
  withdrawPick: { en: 'PICKed · tap to withdraw', ko: 'PICK 완료 · 누르면 취소' },
  ownPhotoNote: {
    en: 'This is your photo, so only other fans can PICK it.',
    ko: '내 사진에는 다른 팬만 PICK할 수 있어요.',
  },
  report: { en: 'Report photo', ko: '사진 신고' },
  reportHint: { en: "The poster won't see who reported it", ko: '누가 신고했는지는 알려지지 않아요' },
  reported: { en: 'You reported this photo', ko: '신고한 사진이에요' },
  reportReasonLabel: { en: "What's wrong with it?", ko: '어떤 문제가 있나요?' },
  'reportReason.copyright': { en: 'Copyright', ko: '저작권 침해' },
  'reportReason.portrait': { en: 'Portrait rights', ko: '초상권 침해' },
  'reportReason.abuse': { en: 'Abuse', ko: '유해·비방' },
  'reportReason.other': { en: 'Something else', ko: '기타' },
  'reportReasonHint.copyright': {
    en: "Posted without its owner's permission",
    ko: '권리자의 허락 없이 올린 사진',
  },
  'reportReasonHint.portrait': {
    en: 'Shows someone without their consent',
    ko: '본인 동의 없이 사람이 나온 사진',
  },
  'reportReasonHint.abuse': {
    en: 'Hateful, sexual, violent or harassing',
    ko: '혐오, 성적, 폭력적이거나 괴롭히는 내용',
  },
  'reportReasonHint.other': {
    en: 'Spam, or unrelated to the artist',
    ko: '스팸이거나 아티스트와 무관한 사진',
  },
  sendReport: { en: 'Send report', ko: '신고하기' },
  reportSent: { en: "Report sent. We'll review the photo.", ko: '신고를 접수했어요. 사진을 검토할게요.' },
  delete: { en: 'Delete photo', ko: '사진 삭제' },
  deleteTitle: { en: 'Delete this photo?', ko: '사진을 삭제할까요?' },
  deleteBody: {
    en: "Its PICKs go with it. This can't be undone.",
    ko: '받은 PICK도 함께 사라지고, 되돌릴 수 없어요.',
  },
  deleteReversal: {
    en: `You posted it less than ${PHOTO_REVERSAL_WINDOW_HOURS} hours ago, so its ${PHOTO_POINTS}P will be taken back.`,
    ko: `올린 지 ${PHOTO_REVERSAL_WINDOW_HOURS}시간이 지나지 않아 ${PHOTO_POINTS}P가 회수돼요.`,
  },
  confirmDelete: { en: 'Delete', ko: '삭제' },
  deleted: { en: 'Photo deleted.', ko: '사진을 삭제했어요.' },

  block: { en: 'Block this fan', ko: '이 팬 차단' },
  blockHint: { en: 'Stop seeing their photos', ko: '이 팬의 사진을 보지 않아요' },
  blockTitle: { en: 'Block {{nickname}}?', ko: '{{nickname}} 님을 차단할까요?' },
  blockBody: {
    en: "You won't see their photos on any board, and they won't be told. You can undo this under Blocked fans.",
    ko: '모든 게시판에서 이 팬의 사진이 보이지 않고, 상대에게는 알리지 않아요. 차단한 팬 목록에서 해제할 수 있어요.',
  },
  confirmBlock: { en: 'Block', ko: '차단' },
  blocked: { en: 'Blocked {{nickname}}.', ko: '{{nickname}} 님을 차단했어요.' },
  blockedFans: { en: 'Blocked fans', ko: '차단한 팬' },
  unblock: { en: 'Unblock', ko: '차단 해제' },
  unblockFan: { en: 'Unblock {{nickname}}', ko: '{{nickname}} 님 차단 해제' },
  unblocked: { en: 'Unblocked {{nickname}}.', ko: '{{nickname}} 님의 차단을 해제했어요.' },
  noBlocksTitle: { en: "You haven't blocked anyone", ko: '차단한 팬이 없어요' },
  noBlocksBody: {
    en: "To stop seeing a fan's photos, open one of them and choose Block this fan.",
    ko: '보고 싶지 않은 팬이 있다면 그 팬의 사진에서 ‘이 팬 차단’을 눌러 주세요.',
  },

  hiddenTitle: { en: 'Your photo was hidden', ko: '사진이 숨겨졌어요' },
  hiddenWithReversalTitle: {
    en: `Your photo was hidden, and its ${PHOTO_POINTS}P taken back`,
    ko: `사진이 숨겨져 ${PHOTO_POINTS}P가 회수되었어요`,
  },
  'hiddenCause.reports': {
    en: 'Several fans reported it, so it is hidden until we review it.',
    ko: '신고가 여러 건 접수되어 검토가 끝날 때까지 숨겨져요.',
  },
  'hiddenCause.operator': {
    en: 'We reviewed it and found that it breaks the board rules.',
    ko: '검토 결과 게시판 규칙에 맞지 않는 사진이에요.',
  },
  'hiddenCause.rightsRequest': {
    en: 'A rights holder asked us to remove it.',
    ko: '권리자의 요청으로 게시가 중단되었어요.',
  },
  restoredTitle: { en: 'Your photo is back on the board', ko: '사진이 다시 공개되었어요' },
  restoredBody: {
    en: 'We reviewed it and restored it with its PICKs.',
    ko: '검토를 마치고 PICK과 함께 복구했어요.',
  },
  restoredWithPointsBody: {
    en: `We reviewed it and restored it with its PICKs and its ${PHOTO_POINTS}P.`,
    ko: `검토를 마치고 PICK과 ${PHOTO_POINTS}P를 함께 복구했어요.`,
  },
} satisfies Messages;

export const boardErrors = {
  ownPhotoPick: { en: "You can't PICK your own photo.", ko: '내 사진은 PICK할 수 없어요.' },
  ownPhotoReport: {
    en: "You can't report your own photo, but you can delete it.",
    ko: '내 사진은 신고할 수 없어요. 대신 삭제할 수 있어요.',
  },
  ownAccountBlock: { en: "You can't block yourself.", ko: '나 자신은 차단할 수 없어요.' },
  photoNotOwned: { en: 'You can delete only your own photos.', ko: '내가 올린 사진만 삭제할 수 있어요.' },
  photoAlreadyPosted: {
    en: 'This upload is already on another board.',
    ko: '이미 다른 게시판에 올린 사진이에요.',
  },
  photoListExpired: {
    en: 'This list is out of date. Refresh it to see more.',
    ko: '오래된 목록이에요. 새로고침한 뒤 이어서 볼 수 있어요.',
  },
  reportAlreadyReviewed: {
    en: 'We have already reviewed your report of this photo.',
    ko: '이 사진에 대한 신고는 이미 검토를 마쳤어요.',
  },
} satisfies Messages;
