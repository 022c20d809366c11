import type { Messages } from '../language';

export const notificationCopy = {
  inboxTitle: { en: 'Inbox', ko: '알림함' },
  inboxWithUnread: { en: 'Inbox, {{unreadCount}} unread', ko: '알림함, 읽지 않은 알림 {{unreadCount}}개' },
  unread: { en: 'New', ko: '새 알림' },
  emptyTitle: { en: 'Nothing here yet', ko: '아직 알림이 없어요' },
  emptyBody: {
    en: 'Ad announcements, request results, replies and notices arrive here.',
    ko: '광고 안내, 요청 결과, 문의 답변, 공지가 여기에 도착해요.',
  },
  openSettings: { en: 'Notification settings', ko: '알림 설정' },
  pushLabel: { en: 'Push notifications', ko: '푸시 알림' },
  pushHint: {
    en: 'Ad announcements, request results, replies and notices. Your inbox always has them.',
    ko: '광고 안내, 요청 결과, 문의 답변, 공지를 알려 드려요. 꺼도 알림함에서는 볼 수 있어요.',
  },
  pushOtherDeviceHint: {
    en: 'Applies to the phone app. On this device, notifications arrive in your inbox.',
    ko: '휴대폰 앱에 적용돼요. 이 기기에서는 알림함에서 확인할 수 있어요.',
  },
  pushUnavailable: {
    en: 'Push notifications are not available. Everything arrives in your inbox.',
    ko: '푸시 알림은 지원하지 않아요. 모든 알림은 알림함에서 볼 수 있어요.',
  },
  pushDenied: {
    en: "This device doesn't allow notifications from Cheerline. Everything still arrives in your inbox.",
    ko: '이 기기에서 치어라인 알림이 꺼져 있어요. 알림함에서는 계속 볼 수 있어요.',
  },
} satisfies Messages;

export const notificationErrors = {} satisfies Messages;
