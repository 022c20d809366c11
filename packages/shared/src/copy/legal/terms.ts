import type { LegalSection } from '../../api/endpoints/policy';
import { MINIMUM_AGE } from '../../rules/accounts';
import { PHOTO_REVERSAL_WINDOW_HOURS } from '../../rules/photos';
import { commonCopy } from '../areas/common';

/** A change in meaning requires a new `TERMS_VERSION`. */
export const termsSections: LegalSection[] = [
  {
    title: { en: 'What Cheerline is', ko: '서비스 소개' },
    paragraphs: [
      {
        en: 'Cheerline is a free app in which fans earn points and fill their artist’s shared gauge to win a subway ad. These terms are between you and the operator named below. The operating policy is part of them.',
        ko: '치어라인은 팬들이 포인트를 모아 아티스트의 게이지를 함께 채우고 지하철 광고를 달성하는 무료 앱입니다. 이 약관은 이용자와 아래 운영자 사이에 적용되며, 운영 정책도 약관의 일부입니다.',
      },
      commonCopy.independenceStatement,
      {
        en: 'An artist is listed because a fan asked for it. A listing or an ad is no endorsement, and no account is official.',
        ko: '아티스트는 팬의 요청으로 등록됩니다. 등록이나 광고는 아티스트의 승인·보증을 뜻하지 않으며, 공식 계정은 없습니다.',
      },
    ],
  },
  {
    title: { en: 'Your account', ko: '계정' },
    paragraphs: [
      {
        en: `You must be ${MINIMUM_AGE} or older, and may hold one account. Keep sign-in links and codes to yourself.`,
        ko: `만 ${MINIMUM_AGE}세 이상만 가입할 수 있고, 계정은 한 사람당 하나입니다. 로그인 링크와 코드는 다른 사람에게 알려 주지 마세요.`,
      },
      {
        en: 'You can delete your account on My Page at any time. Your balance is lost, and what you filled stays in its gauges. If you rejoin, you are not a new fan, and you earn nothing on the day of the deletion.',
        ko: '마이 페이지에서 언제든 탈퇴할 수 있습니다. 보유 포인트는 사라지고, 채운 포인트는 게이지에 남습니다. 재가입하면 신규 팬으로 집계되지 않고, 탈퇴한 날에는 포인트를 받을 수 없습니다.',
      },
    ],
  },
  {
    title: { en: 'Points and ads', ko: '포인트와 광고' },
    paragraphs: [
      {
        en: 'Points have no cash value and never expire. They can’t be bought, sold, transferred or withdrawn. A fill can’t be undone.',
        ko: '포인트는 현금 가치와 유효기간이 없습니다. 구매, 판매, 양도, 출금할 수 없으며, 게이지에 채운 포인트는 되돌릴 수 없습니다.',
      },
      {
        en: 'Every completed round wins one ad, at no charge to fans. The operator decides its station, dates and design under the operating policy. If an ad is refused or pulled, we publish why and it stays owed.',
        ko: '라운드를 달성할 때마다 팬의 비용 부담 없이 광고 한 건을 진행합니다. 역, 기간, 디자인은 운영 정책에 따라 운영자가 정합니다. 광고가 거절되거나 중단되면 사유를 공개하고 다시 진행합니다.',
      },
      {
        en: 'The app may show labelled advertising. It gives advertisers no way to change a gauge, a rank or a subway ad.',
        ko: '앱에는 광고임을 표시한 상업 광고가 나올 수 있습니다. 앱에는 광고주가 게이지, 순위, 지하철 광고를 바꿀 수 있는 기능이 없습니다.',
      },
    ],
  },
  {
    title: { en: 'Your photos', ko: '사진' },
    paragraphs: [
      {
        en: 'Post only photos that you have the right to post. Photos that infringe copyright or portrait rights, or abuse anyone, are not allowed.',
        ko: '게시할 권리가 있는 사진만 올려야 합니다. 저작권이나 초상권을 침해하거나 누군가를 괴롭히는 사진은 올릴 수 없습니다.',
      },
      {
        en: 'You keep your rights. Until you delete a photo, you let us show it on the board and, if it wins the month, as the artist’s public profile image. We never use it in an ad.',
        ko: '사진에 대한 권리는 이용자에게 있습니다. 삭제하기 전까지 사진은 게시판에 표시되고, 이달의 사진이 되면 아티스트의 공개 프로필 사진으로 쓰입니다. 광고에는 쓰지 않습니다.',
      },
      {
        en: `A photo can be hidden after reports, at a rights holder’s request, or by an operator for breaking these terms. If it is hidden or deleted within ${PHOTO_REVERSAL_WINDOW_HOURS} hours, its points are taken back, even if your balance goes below zero.`,
        ko: `신고, 권리자 요청, 약관 위반에 대한 운영자 조치로 사진이 숨겨질 수 있습니다. 올린 지 ${PHOTO_REVERSAL_WINDOW_HOURS}시간 안에 숨겨지거나 삭제되면 잔액이 음수가 되더라도 받은 포인트를 회수합니다.`,
      },
    ],
  },
  {
    title: { en: 'Fair play', ko: '이용 제한' },
    paragraphs: [
      {
        en: 'Don’t pose as an artist, an agency or our staff, use several accounts, or automate missions. An operator may reset a nickname or suspend an account, and tells you why. While suspended you can’t earn, fill, post or PICK, but you can still read, send an inquiry and delete your account.',
        ko: '아티스트·소속사·운영진 사칭, 다중 계정, 미션 자동화는 금지됩니다. 운영자는 사유를 알리고 닉네임을 초기화하거나 이용을 정지할 수 있습니다. 정지 중에는 포인트 적립, 채우기, 게시, PICK이 제한되며 열람, 문의, 탈퇴는 할 수 있습니다.',
      },
      {
        en: 'An operator may hide an artist, with a public reason. You keep your points, and ads already won stay owed.',
        ko: '운영자는 사유를 공개하고 아티스트를 숨길 수 있습니다. 보유 포인트와 이미 달성한 광고는 유지됩니다.',
      },
    ],
  },
  {
    title: { en: 'Changes', ko: '약관 변경' },
    paragraphs: [
      {
        en: 'When these terms or the privacy notice change, the app asks you to accept the new version. You can sign out or delete your account instead.',
        ko: '약관이나 개인정보 처리방침이 바뀌면 앱에서 다시 동의를 받습니다. 동의하지 않으면 로그아웃하거나 탈퇴할 수 있습니다.',
      },
    ],
  },
];
