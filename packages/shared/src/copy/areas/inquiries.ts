import { MAX_INQUIRY_IMAGES } from '../../rules/support';
import type { Messages } from '../language';

export const inquiryCopy = {
  title: { en: '1:1 inquiries', ko: '1:1 문의' },
  detailTitle: { en: 'Inquiry', ko: '문의 내용' },
  newTitle: { en: 'New inquiry', ko: '문의하기' },
  emptyTitle: { en: 'No inquiries yet', ko: '아직 문의가 없어요' },
  emptyBody: {
    en: 'Ask us anything about your account, points or an ad. The reply appears here.',
    ko: '계정, 포인트, 광고 등 무엇이든 물어보세요. 답변은 여기에서 볼 수 있어요.',
  },
  bodyLabel: { en: 'Your message', ko: '문의 내용' },
  bodyPlaceholder: { en: 'What happened, and when?', ko: '언제, 어떤 일이 있었는지 적어 주세요.' },
  imagesLabel: { en: 'Images (optional)', ko: '이미지 (선택)' },
  imagesHint: {
    en: `Up to ${MAX_INQUIRY_IMAGES}. Only you and the operators can see them.`,
    ko: `최대 ${MAX_INQUIRY_IMAGES}장. 본인과 운영자만 볼 수 있어요.`,
  },
  attachment: { en: 'Attached image {{position}}', ko: '첨부 이미지 {{position}}' },
  send: { en: 'Send inquiry', ko: '문의 보내기' },
  sent: {
    en: "Inquiry sent. We'll tell you when we reply.",
    ko: '문의를 보냈어요. 답변이 오면 알려 드릴게요.',
  },
  open: { en: 'Waiting', ko: '답변 대기' },
  answered: { en: 'Answered', ko: '답변 완료' },
  replyHeading: { en: 'Reply from Cheerline', ko: '치어라인의 답변' },
  awaitingReply: {
    en: 'The reply will appear here and in your inbox. You can turn on pushes in Settings.',
    ko: '답변은 이 화면과 알림함에서 볼 수 있어요. 푸시 알림은 설정에서 켤 수 있어요.',
  },
  queueTitle: { en: 'Inquiries', ko: '문의' },
  openEmptyTitle: { en: 'No inquiries waiting', ko: '대기 중인 문의가 없어요' },
  openEmptyBody: {
    en: 'New inquiries appear here, oldest first.',
    ko: '새 문의는 오래된 순서로 여기에 표시돼요.',
  },
  answeredEmptyTitle: { en: 'No replies yet', ko: '아직 답변한 문의가 없어요' },
  answeredEmptyBody: {
    en: 'An inquiry moves here once you reply to it.',
    ko: '답변을 보낸 문의는 여기로 옮겨져요.',
  },
  senderSuspended: {
    en: 'This account is suspended: {{reason}}',
    ko: '이용이 정지된 계정이에요: {{reason}}',
  },
  replyLabel: { en: 'Your reply', ko: '답변' },
  replyHint: { en: "A reply can't be changed once it is sent.", ko: '보낸 답변은 수정할 수 없어요.' },
  sendReply: { en: 'Send reply', ko: '답변 보내기' },
  replySent: { en: 'Reply sent. The fan will be told.', ko: '답변을 보냈어요. 팬에게 알림이 가요.' },
  notificationTitle: { en: 'We answered your inquiry', ko: '문의에 답변이 도착했어요' },
  notificationBody: { en: 'Tap to read the reply.', ko: '눌러서 답변을 확인해 보세요.' },
} satisfies Messages;

export const inquiryErrors = {
  tooManyOpenInquiries: {
    en: 'You have {{max}} inquiries waiting, which is the limit. Please wait for a reply.',
    ko: '답변 대기 중인 문의는 {{max}}건까지 가능해요. 답변을 기다려 주세요.',
  },
  inquiryAlreadyAnswered: { en: 'This inquiry has already been answered.', ko: '이미 답변한 문의예요.' },
} satisfies Messages;
