import type { LegalSection } from '../../api/endpoints/policy';
import { CODE_TTL_MINUTES, MINIMUM_AGE, SESSION_TTL_DAYS } from '../../rules/accounts';

/** A change in meaning requires a new `TERMS_VERSION`. */
export const privacySections: LegalSection[] = [
  {
    title: { en: 'What we keep, and why', ko: '수집 항목과 목적' },
    paragraphs: [
      {
        en: 'Your e-mail address to sign you in, and a keyed hash of it to allow one account per mailbox. Also your nickname, language, settings, invite code, sign-up time, and which terms you accepted and when.',
        ko: '로그인을 위한 이메일 주소와, 주소당 계정을 하나로 제한하기 위해 이를 비밀 키로 변환한 해시를 보관합니다. 닉네임, 언어, 설정, 초대 코드, 가입 시각, 동의한 약관 버전과 동의 시각도 보관합니다.',
      },
      {
        en: `Your birth date, for the age check and compatibility. No personal data is kept of a sign-up refused for being under ${MINIMUM_AGE}.`,
        ko: `생년월일은 나이 확인과 궁합에 씁니다. 만 ${MINIMUM_AGE}세 미만이라 가입이 거절되면 개인정보를 남기지 않습니다.`,
      },
      {
        en: 'What you do, so that the app works: your artist, missions, points, fills, the wins you have seen, photos, PICKs, reports, blocks, artist requests, inquiries, inbox, who invited you, how many fans you invited, and any suspension with its reason.',
        ko: '서비스 제공을 위해 응원 아티스트, 미션, 포인트, 채우기, 확인한 달성 소식, 사진, PICK, 신고, 차단, 아티스트 요청, 문의, 알림함, 나를 초대한 사람, 내가 초대한 인원, 이용 정지와 그 사유를 기록합니다.',
      },
      {
        en: 'Images are stored without location or other metadata. An upload that you never post or send is deleted after a day. A hidden photo is kept, so that it can be reviewed and restored.',
        ko: '이미지는 위치 등 메타데이터를 지우고 저장합니다. 올리기만 하고 쓰지 않은 이미지는 하루 뒤 삭제합니다. 숨겨진 사진은 검토와 복구를 위해 보관합니다.',
      },
      {
        en: 'Only if you choose: a profile photo, a phone number for sign-in codes, and your device’s push token for notifications. We never ask for your location or contacts.',
        ko: '프로필 사진, 로그인 코드를 받을 휴대폰 번호, 알림용 기기 푸시 토큰은 이용자가 선택한 경우에만 보관합니다. 위치나 연락처는 요청하지 않습니다.',
      },
      {
        en: `Codes last ${CODE_TTL_MINUTES} minutes and a sign-in up to ${SESSION_TTL_DAYS} days; we store both as hashes. The address or number being confirmed is kept as long as its code. Your device keeps your sign-in and a copy of recent screens until you sign out.`,
        ko: `인증 코드는 ${CODE_TTL_MINUTES}분, 로그인은 최대 ${SESSION_TTL_DAYS}일 동안 유효하며 모두 해시로 저장합니다. 인증 중인 주소나 번호는 코드가 유효한 동안 보관합니다. 기기에는 로그아웃할 때까지 로그인 정보와 최근 화면의 사본이 남습니다.`,
      },
      {
        en: 'To limit abuse, we count code requests and wrong codes under a keyed hash of the address or number for up to a day. Signed-out requests are counted by IP address, in the server’s memory only.',
        ko: '남용 방지를 위해 코드 요청과 입력 실패 횟수를 주소나 번호의 해시로 최대 하루 동안 기록합니다. 로그인하지 않은 요청은 IP 주소별로 서버 메모리에서만 집계합니다.',
      },
    ],
  },
  {
    title: { en: 'Who sees it', ko: '공개 범위' },
    paragraphs: [
      {
        en: 'Signed-in fans see your nickname and profile photo with your photos. They also see them with your amounts in the latest fills and supporter lists, unless you turn that off in Settings.',
        ko: '로그인한 팬은 내가 올린 사진과 함께 닉네임과 프로필 사진을 볼 수 있습니다. 최근 채우기와 서포터 목록에도 채운 포인트와 함께 표시되며, 이 표시는 설정에서 숨길 수 있습니다.',
      },
      {
        en: 'Public pages show no fan’s name. Your invite link shows which artist you support. A photo that wins the month is public, and anyone with the address of a board or profile photo can open it.',
        ko: '공개 페이지에는 팬의 이름이 나오지 않습니다. 초대 링크에는 내가 응원하는 아티스트가 표시됩니다. 이달의 사진은 누구에게나 공개되며, 게시판 사진과 프로필 사진은 파일 주소를 아는 누구나 열 수 있습니다.',
      },
      {
        en: 'Operators also see your e-mail address, sign-up date, hidden photos, requests and inquiries. Only you and operators see inquiry images.',
        ko: '운영자는 이메일 주소, 가입일, 숨겨진 사진, 요청, 문의도 볼 수 있습니다. 문의 이미지는 본인과 운영자만 볼 수 있습니다.',
      },
      {
        en: 'Mail, SMS and push providers receive the address, number or token and the message. Where the app shows advertising, that provider’s own notice applies, and it receives your account’s random id to confirm a watched ad. The app sends your data to nobody else, and gives artists and agencies no special access.',
        ko: '메일, 문자, 푸시 발송 업체에는 주소, 번호 또는 토큰과 메시지가 전달됩니다. 상업 광고에는 해당 업체의 방침이 적용되며, 시청 확인을 위해 계정의 임의 식별자가 전달됩니다. 앱은 그 밖의 누구에게도 정보를 보내지 않으며, 아티스트·소속사에 별도의 접근 권한을 주지 않습니다.',
      },
    ],
  },
  {
    title: { en: 'When you delete your account', ko: '탈퇴 시 처리' },
    paragraphs: [
      {
        en: 'We erase your address, nickname, birth date, phone number, push token, sign-ins, invite code and count, profile and board photos, PICKs, blocks, mission results, artist requests, inquiries with their images, and inbox.',
        ko: '이메일 주소, 닉네임, 생년월일, 휴대폰 번호, 푸시 토큰, 로그인 정보, 초대 코드와 초대 인원, 프로필·게시판 사진, PICK, 차단, 미션 결과, 아티스트 요청, 문의와 첨부 이미지, 알림함을 삭제합니다.',
      },
      {
        en: 'Your points history, fills and reports, the account’s dates and settings, and the log of what operators did to it stay under a random id, without your name. This keeps every total right and decisions open to review.',
        ko: '집계 유지와 조치 검토를 위해 포인트 내역, 채우기, 신고, 계정의 날짜 정보와 설정, 운영자의 조치 기록은 이름 없이 임의 식별자로만 남습니다.',
      },
      {
        en: 'We keep a keyed hash of your e-mail address, the time of deletion and whether the account was suspended, with no end date. The hash does not show your address. It only lets us recognise it if you rejoin, so that a suspension continues and you don’t count as a new fan or earn a day’s points twice.',
        ko: '이메일 주소를 비밀 키로 변환한 해시, 탈퇴 시각, 이용 정지 여부는 기한 없이 보관합니다. 해시로는 주소를 알 수 없으며, 재가입을 알아보고 신규 팬 집계와 당일 포인트의 중복을 막고 이용 정지를 이어 가는 데에만 씁니다.',
      },
    ],
  },
  {
    title: { en: 'Rights requests', ko: '권리자 요청' },
    paragraphs: [
      {
        en: 'We keep the requester’s name, role, language and message, and our decision, as a record that only operators see. A decision that changes an artist’s listing or an ad is published with its reason, without the requester’s name.',
        ko: '요청자의 이름, 자격, 언어, 요청 내용과 결정은 운영자만 보는 기록으로 보관합니다. 아티스트 등록 정보나 광고를 바꾸는 결정은 요청자의 이름 없이 사유와 함께 공개합니다.',
      },
      {
        en: 'The e-mail address is erased once the decision is sent. To limit abuse, we keep a keyed hash of the IP address for an hour, and of the e-mail address for a day.',
        ko: '이메일 주소는 결정을 보낸 뒤 삭제합니다. 남용 방지를 위해 IP 주소의 해시는 한 시간, 이메일 주소의 해시는 하루 동안 보관합니다.',
      },
    ],
  },
  {
    title: { en: 'Your choices', ko: '이용자의 권리' },
    paragraphs: [
      {
        en: 'Camera, photos and notifications are optional. On My Page you can edit your profile, remove your phone number, turn pushes off or delete your account. For a copy or a correction of your data, send an inquiry or write to the contact below.',
        ko: '카메라, 사진, 알림 권한은 선택 사항입니다. 마이 페이지에서 프로필 수정, 휴대폰 번호 삭제, 푸시 끄기, 탈퇴를 할 수 있습니다. 정보 열람이나 정정은 1:1 문의 또는 아래 연락처로 요청해 주세요.',
      },
    ],
  },
];
