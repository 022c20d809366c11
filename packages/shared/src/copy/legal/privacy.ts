import type { LegalSection } from '../../api/endpoints/policy';
import { CODE_TTL_MINUTES, MINIMUM_AGE, SESSION_TTL_DAYS } from '../../rules/accounts';

/** A change in meaning requires a new `TERMS_VERSION`. */
export const privacySections: LegalSection[] = [
  {
    title: { en: 'What we keep, and why', ko: '수집 항목과 목적' },
    paragraphs: [
      {
        en: `Your e-mail address to sign you in, your nickname, your language, and the terms version you accepted. Your birth date is for the age check and compatibility. Nothing is kept of a sign-up refused for being under ${MINIMUM_AGE}.`,
        ko: `로그인을 위한 이메일 주소, 닉네임, 언어, 동의한 약관 버전을 보관합니다. 생년월일은 나이 확인과 궁합에 씁니다. 만 ${MINIMUM_AGE}세 미만이라 거절된 가입 정보는 남기지 않습니다.`,
      },
      {
        en: 'What you do, so that the app works: your artist, missions, points, fills, photos, PICKs, reports, blocks, artist requests, inquiries, inbox, and who invited you. Images are stored without location or other metadata.',
        ko: '서비스 제공을 위해 응원 아티스트, 미션, 포인트, 채우기, 사진, PICK, 신고, 차단, 아티스트 요청, 문의, 알림함, 초대한 사람을 기록합니다. 이미지는 위치 등 메타데이터를 지우고 저장합니다.',
      },
      {
        en: 'Only if you choose: a profile photo, a phone number for sign-in codes, and your device’s push token for notifications. We never ask for your location or contacts.',
        ko: '프로필 사진, 로그인 코드를 받을 휴대폰 번호, 알림용 기기 푸시 토큰은 이용자가 선택한 경우에만 보관합니다. 위치나 연락처는 요청하지 않습니다.',
      },
      {
        en: `Codes last ${CODE_TTL_MINUTES} minutes and a sign-in up to ${SESSION_TTL_DAYS} days; we store both as hashes. Your device keeps your sign-in and a copy of recent screens until you sign out.`,
        ko: `인증 코드는 ${CODE_TTL_MINUTES}분, 로그인은 최대 ${SESSION_TTL_DAYS}일 동안 유효하며 모두 해시로 저장합니다. 기기에는 로그아웃할 때까지 로그인 정보와 최근 화면의 사본이 남습니다.`,
      },
    ],
  },
  {
    title: { en: 'Who sees it', ko: '공개 범위' },
    paragraphs: [
      {
        en: 'Signed-in fans see your nickname and profile photo with your photos, and your nickname and amounts in supporter lists unless you hide it in Settings. Public pages show no fan’s name. Anyone with the address of a board or profile photo can open it.',
        ko: '로그인한 팬은 사진과 함께 닉네임과 프로필 사진을, 서포터 목록에서 닉네임과 채운 포인트를 볼 수 있습니다. 서포터 목록의 닉네임은 설정에서 숨길 수 있습니다. 공개 페이지에는 팬의 이름이 나오지 않습니다. 게시판 사진과 프로필 사진은 파일 주소를 아는 누구나 열 수 있습니다.',
      },
      {
        en: 'Operators see your e-mail address, requests and inquiries. Only you and operators see inquiry images.',
        ko: '운영자는 이메일 주소, 요청, 문의를 볼 수 있습니다. 문의 이미지는 본인과 운영자만 볼 수 있습니다.',
      },
      {
        en: 'Mail, SMS and push providers receive the address, number or token and the message. Where the app shows advertising, that provider’s own notice applies, and it receives your account’s random id to confirm a watched ad. We sell no data, and give none to artists or agencies.',
        ko: '메일, 문자, 푸시 발송 업체에는 주소, 번호 또는 토큰과 메시지가 전달됩니다. 상업 광고에는 해당 업체의 방침이 적용되며, 시청 확인을 위해 계정의 임의 식별자가 전달됩니다. 정보를 판매하거나 아티스트·소속사에 제공하지 않습니다.',
      },
    ],
  },
  {
    title: { en: 'When you delete your account', ko: '탈퇴 시 처리' },
    paragraphs: [
      {
        en: 'We erase your address, nickname, birth date, phone number, push token, sign-ins, photos, PICKs, blocks, mission results, artist requests, inquiries and inbox.',
        ko: '이메일 주소, 닉네임, 생년월일, 휴대폰 번호, 푸시 토큰, 로그인 정보, 사진, PICK, 차단, 미션 결과, 아티스트 요청, 문의, 알림함을 삭제합니다.',
      },
      {
        en: 'Point and gauge entries and your reports stay without your name, so that every total holds and reports can be reviewed.',
        ko: '집계 유지와 신고 검토를 위해 포인트·게이지 기록과 신고는 이름 없이 남습니다.',
      },
      {
        en: 'We keep a keyed hash of your e-mail address and the time of deletion for as long as Cheerline runs. The hash does not show your address. It only lets us recognise it if you rejoin, so that you don’t count as a new fan twice.',
        ko: '이메일 주소를 비밀 키로 변환한 해시와 탈퇴 시각은 서비스를 운영하는 동안 보관합니다. 해시로는 주소를 알 수 없으며, 재가입을 알아보고 신규 팬으로 중복 집계하지 않는 데에만 씁니다.',
      },
    ],
  },
  {
    title: { en: 'Rights requests', ko: '권리자 요청' },
    paragraphs: [
      {
        en: 'We keep the requester’s name, role and message, and our decision, as a record that only operators see. The e-mail address is erased once the decision is sent. To limit abuse, we keep a keyed hash of the IP address for an hour, and of the e-mail address for a day.',
        ko: '요청자의 이름, 자격, 요청 내용과 결정은 운영자만 보는 기록으로 보관합니다. 이메일 주소는 결정을 보낸 뒤 삭제합니다. 남용 방지를 위해 IP 주소의 해시는 한 시간, 이메일 주소의 해시는 하루 동안 보관합니다.',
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
