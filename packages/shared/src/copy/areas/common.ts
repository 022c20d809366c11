import type { Messages } from '../language';

export const commonCopy = {
  appName: { en: 'Cheerline', ko: '치어라인' },
  independenceStatement: {
    en: 'Cheerline has no tie to any artist or agency.',
    ko: '치어라인은 어떤 아티스트·소속사와도 관련이 없습니다.',
  },
  everyGaugeWins: {
    en: 'Rank never decides an ad. Every full gauge wins one.',
    ko: '광고는 순위와 상관없어요. 게이지만 채우면 무조건 진행돼요.',
  },
  learnMore: { en: 'Learn\u00a0more', ko: '자세히\u00a0보기' },
  back: { en: 'Back', ko: '뒤로' },
  close: { en: 'Close', ko: '닫기' },
  cancel: { en: 'Cancel', ko: '취소' },
  done: { en: 'Done', ko: '완료' },
  save: { en: 'Save', ko: '저장' },
  share: { en: 'Share', ko: '공유' },
  retry: { en: 'Try again', ko: '다시 시도' },
  loading: { en: 'Loading', ko: '불러오는 중' },
  slowLoading: { en: 'This is taking longer than usual…', ko: '평소보다 오래 걸리고 있어요…' },
  optionalLabel: { en: '{{label}} (optional)', ko: '{{label}} (선택)' },
  datePlaceholder: { en: 'YYYY-MM-DD', ko: '예: 2004-03-09' },
  loadFailedTitle: { en: "We couldn't load this", ko: '불러오지 못했어요' },
  refreshFailed: {
    en: "We couldn't refresh. This may be out of date.",
    ko: '새로고침하지 못했어요. 최신 정보가 아닐 수 있어요.',
  },
  offlineTitle: { en: "You're offline", ko: '오프라인 상태예요' },
  offlineBody: {
    en: 'This will load as soon as you are back online.',
    ko: '인터넷에 연결되면 바로 불러올게요.',
  },
  offlineBanner: {
    en: "You're offline. Earning and spending are paused.",
    ko: '오프라인 상태예요. 포인트 적립과 사용이 잠시 멈춰요.',
  },
  discardTitle: { en: 'Discard what you entered?', ko: '입력한 내용을 지울까요?' },
  discardBody: { en: "It hasn't been sent yet.", ko: '아직 보내지 않은 내용이에요.' },
  discard: { en: 'Discard', ko: '지우고 나가기' },
  keepEditing: { en: 'Keep editing', ko: '계속 작성' },
  notFoundTitle: { en: 'This stop is not on the line', ko: '노선에 없는 역이에요' },
  notFoundBody: { en: 'The link may be old or mistyped.', ko: '오래되었거나 잘못된 링크일 수 있어요.' },
  goHome: { en: 'Go to Home', ko: '홈으로' },
  crashTitle: { en: 'Something went wrong', ko: '문제가 생겼어요' },
  crashBody: { en: 'Your points are safe on the server.', ko: '포인트는 서버에 안전하게 보관되어 있어요.' },
  imageSaved: { en: 'Image saved to your downloads.', ko: '이미지를 다운로드했어요.' },
  linkCopied: { en: 'Link copied.', ko: '링크를 복사했어요.' },
  shareFailed: {
    en: "We couldn't share this. Please try again.",
    ko: '공유하지 못했어요. 다시 시도해 주세요.',
  },
  tabHome: { en: 'Home', ko: '홈' },
  tabMissions: { en: 'Missions', ko: '미션' },
  tabRanking: { en: 'Ranking', ko: '랭킹' },
  tabBoard: { en: 'Board', ko: '게시판' },
  tabMy: { en: 'My', ko: '마이' },
} satisfies Messages;

export const commonErrors = {
  serverUnreachable: {
    en: "We can't reach Cheerline. Check your connection and try again.",
    ko: '치어라인에 연결할 수 없어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
  },
  serverBusy: {
    en: 'Cheerline is very busy. Please try again in a moment.',
    ko: '접속이 몰리고 있어요. 잠시 후 다시 시도해 주세요.',
  },
  serviceUnavailable: {
    en: 'Cheerline is unavailable for a moment. Please try again.',
    ko: '잠시 서비스를 이용할 수 없어요. 다시 시도해 주세요.',
  },
  internalError: {
    en: 'Something went wrong on our side. Please try again.',
    ko: '일시적인 문제가 생겼어요. 다시 시도해 주세요.',
  },
  malformedRequest: { en: "The request can't be read: {{cause}}", ko: '요청을 읽을 수 없어요: {{cause}}' },
  bodyTooLarge: {
    en: 'The request is larger than {{maxKilobytes}} KB.',
    ko: '요청이 {{maxKilobytes}}KB를 넘어요.',
  },
  notFound: {
    en: "We couldn't find that. It may have been removed.",
    ko: '찾을 수 없어요. 삭제되었을 수 있어요.',
  },
  unauthorized: { en: 'Please sign in.', ko: '로그인해 주세요.' },
  signUpRequired: { en: 'Please finish signing up first.', ko: '먼저 가입을 마쳐 주세요.' },
  operatorOnly: { en: 'Only operators can do this.', ko: '운영자만 이용할 수 있어요.' },
  accountSuspended: {
    en: 'Your account is suspended: {{reason}}',
    ko: '이용이 정지된 계정이에요: {{reason}}',
  },
  rateLimited: {
    en: 'Too many requests. The limit is {{perSecond}} a second.',
    ko: '요청이 너무 많아요. 초당 {{perSecond}}회까지 가능해요.',
  },
} satisfies Messages;
