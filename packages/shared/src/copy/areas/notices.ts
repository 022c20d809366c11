import type { Messages } from '../language';

export const noticeCopy = {
  title: { en: 'Notices', ko: '공지사항' },
  detailTitle: { en: 'Notice', ko: '공지' },
  editedOn: { en: 'Edited {{editedAt, localDate}}', ko: '{{editedAt, localDate}} 수정됨' },
  emptyTitle: { en: 'No notices yet', ko: '아직 공지가 없어요' },
  emptyBody: { en: 'News about Cheerline will appear here.', ko: '치어라인 소식이 여기에 올라와요.' },
  newTitle: { en: 'New notice', ko: '새 공지' },
  editTitle: { en: 'Edit notice', ko: '공지 수정' },
  titleLabel: { en: 'Title', ko: '제목' },
  bodyLabel: { en: 'Text', ko: '내용' },
  newHint: {
    en: "Publishing notifies every fan. The text is shown as you write it, whatever the fan's language.",
    ko: '게시하면 모든 팬에게 알림이 가요. 팬의 언어와 관계없이 작성한 그대로 보여요.',
  },
  editHint: {
    en: 'Fans see that the notice was edited. Nobody is notified again.',
    ko: '수정된 공지라는 표시가 붙어요. 알림은 다시 가지 않아요.',
  },
  publish: { en: 'Publish notice', ko: '공지 게시' },
  published: { en: 'Notice published.', ko: '공지를 게시했어요.' },
  saved: { en: 'Notice saved.', ko: '공지를 저장했어요.' },
  notificationBody: { en: 'A new notice from Cheerline.', ko: '치어라인의 새 공지예요.' },
} satisfies Messages;

export const noticeErrors = {
  noticeChanged: {
    en: 'This notice was edited after you opened it. Copy your text, then open the notice again.',
    ko: '화면을 연 뒤에 공지가 수정되었어요. 작성한 내용을 복사한 뒤 공지를 다시 열어 주세요.',
  },
} satisfies Messages;
