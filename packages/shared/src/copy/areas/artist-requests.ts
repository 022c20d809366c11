import type { Messages } from '../language';

export const artistRequestCopy = {
  title: { en: 'Request artist', ko: '아티스트 요청' },
  intro: {
    en: "Artists are usually added within a day. A listing is a fan's request, and no endorsement by the artist or their agency.",
    ko: '보통 하루 안에 등록돼요. 등록은 팬의 요청에 따른 것이며, 아티스트나 소속사의 승인·보증을 뜻하지 않아요.',
  },
  nameLabel: { en: 'Artist name', ko: '아티스트 이름' },
  groupLabel: { en: 'Group', ko: '소속 그룹' },
  debutDateLabel: { en: 'Debut date', ko: '데뷔일' },
  noteLabel: { en: 'Link or note', ko: '링크 또는 메모' },
  aliasesLabel: { en: 'Other names', ko: '다른 이름' },
  aliasesHint: {
    en: 'Separate with commas. Search finds these too.',
    ko: '쉼표로 구분해 주세요. 검색에도 쓰여요.',
  },
  submit: { en: 'Send request', ko: '요청 보내기' },
  sent: { en: "Request sent. We'll tell you the result.", ko: '요청을 보냈어요. 결과를 알려 드릴게요.' },
  ownRequests: { en: 'My requests', ko: '내 요청' },
  pending: { en: 'In review', ko: '검토 중' },
  approved: { en: 'Added', ko: '등록됨' },
  rejected: { en: 'Declined', ko: '반려됨' },
  requestedAt: { en: 'Requested {{createdAt, dateTime}}', ko: '{{createdAt, dateTime}} 요청' },
  queueTitle: { en: 'Artist requests', ko: '아티스트 요청' },
  queueHint: { en: 'Approve or reject', ko: '승인 또는 반려' },
  queueEmptyTitle: { en: 'No requests waiting', ko: '대기 중인 요청이 없어요' },
  queueEmptyBody: {
    en: 'To list an artist yourself, send a request and approve it here.',
    ko: '직접 등록하려면 요청을 보낸 뒤 여기에서 승인하세요.',
  },
  reviewTitle: { en: 'Review request', ko: '요청 검토' },
  similarArtists: { en: 'Possibly listed already', ko: '이미 등록되었을 수 있어요' },
  hiddenArtist: { en: 'Hidden', ko: '숨김' },
  matchingRequests_one: {
    en: '{{count}} more fan asked for this artist. Approving answers them too.',
    ko: '같은 요청이 {{count}}건 더 있어요. 승인하면 함께 처리돼요.',
  },
  matchingRequests_other: {
    en: '{{count}} more fans asked for this artist. Approving answers them too.',
    ko: '같은 요청이 {{count}}건 더 있어요. 승인하면 함께 처리돼요.',
  },
  approveTab: { en: 'Approve', ko: '승인' },
  rejectTab: { en: 'Reject', ko: '반려' },
  approve: { en: 'Approve and open round 1', ko: '승인하고 1라운드 열기' },
  reject: { en: 'Reject request', ko: '요청 반려' },
  rejectReasonLabel: { en: 'Reason, shown to the fan', ko: '반려 사유 (팬에게 전달)' },
  approvedToast: {
    en: 'Artist added. The fan will be told.',
    ko: '아티스트를 등록했어요. 팬에게 알림이 가요.',
  },
  rejectedToast: {
    en: 'Request rejected. The fan will be told.',
    ko: '요청을 반려했어요. 팬에게 알림이 가요.',
  },
  approvedNotificationTitle: { en: '{{name}} is on Cheerline', ko: '{{name}} 등록 완료' },
  approvedNotificationBody: {
    en: 'Your request was approved, and round 1 is open.',
    ko: '요청이 승인되어 1라운드가 열렸어요.',
  },
  rejectedNotificationTitle: { en: "We couldn't add {{name}}", ko: '{{name}} 요청이 반려되었어요' },
  rejectedNotificationBody: { en: 'Reason: {{reason}}', ko: '사유: {{reason}}' },
  listingDecision: { en: '{{name}} was listed', ko: '{{name}} 등록' },
  listingReason: { en: "Listed at a fan's request.", ko: '팬의 요청으로 등록했어요.' },
} satisfies Messages;

export const artistRequestErrors = {
  tooManyOpenRequests: {
    en: 'You have {{max}} requests in review, which is the limit. Please wait for an answer.',
    ko: '검토 중인 요청은 {{max}}건까지 가능해요. 결과를 기다려 주세요.',
  },
  requestAlreadyDecided: { en: 'This request has already been decided.', ko: '이미 처리된 요청이에요.' },
  artistAlreadyListed: {
    en: 'An artist with this name, group and debut date already exists.',
    ko: '이름, 그룹, 데뷔일이 같은 아티스트가 이미 있어요.',
  },
} satisfies Messages;
