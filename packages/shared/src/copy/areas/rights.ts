import { CODE_LENGTH, CODE_TTL_MINUTES } from '../../rules/accounts';
import type { Messages } from '../language';
import { artistListingCopy } from './artist-listing';
import { rightsReviewCopy } from './rights-review';

const formCopy = {
  entryTitle: { en: 'For artists, agencies and photographers', ko: '아티스트·소속사·사진 권리자이신가요?' },
  entryHint: { en: 'Ask us to correct or remove something', ko: '정정이나 삭제를 요청할 수 있어요' },
  title: { en: 'Rights request', ko: '권리자 요청' },
  intro: {
    en: 'An operator reads every request and answers by e-mail. A request changes nothing until then, and gives no say over ranks or ads.',
    ko: '운영자가 모든 요청을 읽고 이메일로 답해요. 결정 전에는 아무것도 바뀌지 않고, 요청으로 순위나 광고에 관여할 수는 없어요.',
  },
  chooseSubject: { en: 'What does it concern?', ko: '어떤 항목에 대한 요청인가요?' },
  chooseSubjectHint: {
    en: 'Choose a type and an artist. No account is needed.',
    ko: '항목과 아티스트를 선택해 주세요. 계정은 필요 없어요.',
  },
  artistTab: { en: 'Artist listing', ko: '아티스트' },
  campaignTab: { en: 'Ad design', ko: '광고 디자인' },
  boardTab: { en: 'Photo', ko: '사진' },
  photoTab: { en: 'Photo', ko: '사진' },
  chooseAd: { en: 'Which ad?', ko: '어떤 광고인가요?' },
  noDesignsTitle: { en: 'No ad designs', ko: '공개된 광고 디자인이 없어요' },
  noDesignsBody: {
    en: 'No design has been published for this artist.',
    ko: '이 아티스트의 광고 디자인은 아직 공개되지 않았어요.',
  },
  noMatchBody: {
    en: 'Try another spelling or the group’s name. A hidden artist can be opened from the decision log.',
    ko: '다른 표기나 그룹 이름으로 검색해 보세요. 숨겨진 아티스트는 결정 기록에서 열 수 있어요.',
  },
  artistSubject: { en: 'Artist listing', ko: '아티스트 등록 정보' },
  campaignSubject: { en: 'Ad design, round {{round}}', ko: '{{round}}라운드 광고 디자인' },
  photoSubject: { en: 'Board photo', ko: '게시판 사진' },
  boardSubject: { en: 'A photo on the board', ko: '게시판에 올라온 사진' },
  imageUnavailable: { en: 'This item has no image to show.', ko: '표시할 이미지가 없는 항목이에요.' },
  roleLabel: { en: 'Who are you?', ko: '요청하는 분' },
  artistRole: { en: 'The artist', ko: '아티스트 본인' },
  agencyRole: { en: 'The agency', ko: '소속사' },
  photographerRole: { en: 'The photographer or designer', ko: '사진가 또는 디자이너' },
  otherRole: { en: 'Another rights holder', ko: '그 밖의 권리자' },
  nameLabel: { en: 'Name or company', ko: '이름 또는 회사명' },
  remedyLabel: { en: 'What should we do?', ko: '원하는 조치' },
  correctionRemedy: { en: 'Correction', ko: '정정' },
  removalRemedy: { en: 'Removal', ko: '삭제' },
  explanationLabel: { en: 'Why?', ko: '요청 사유' },
  explanationHint: {
    en: 'Say what is wrong and which right you hold. Only operators see this.',
    ko: '무엇이 문제인지, 어떤 권리가 있는지 적어 주세요. 운영자만 볼 수 있어요.',
  },
  boardExplanationHint: {
    en: 'Describe the photo so that we can find it, and say which right you hold. Only operators see this.',
    ko: '사진을 찾을 수 있게 설명하고, 어떤 권리가 있는지 적어 주세요. 운영자만 볼 수 있어요.',
  },
  emailHint: {
    en: 'We confirm it with a code, and erase it once we have answered.',
    ko: '인증 코드로 확인하고, 답변을 보낸 뒤에는 삭제해요.',
  },
  formIncomplete: { en: 'Please check the marked answers above.', ko: '위에 표시된 항목을 확인해 주세요.' },
  sendCode: { en: 'Send me a code', ko: '인증 코드 받기' },
  codeBody: {
    en: `We sent a ${CODE_LENGTH}-digit code to {{email}}. Enter it within ${CODE_TTL_MINUTES} minutes to send your request.`,
    ko: `{{email}} 주소로 ${CODE_LENGTH}자리 코드를 보냈어요. ${CODE_TTL_MINUTES}분 안에 입력하면 요청이 접수돼요.`,
  },
  submit: { en: 'Send request', ko: '요청 보내기' },
  editRequest: { en: 'Edit my request', ko: '요청 내용 수정' },
  sentTitle: { en: 'Request received', ko: '요청이 접수되었어요' },
  sentBody: {
    en: 'We will send the decision and its reason to {{email}}.',
    ko: '결정과 그 사유를 {{email}} 주소로 보내 드릴게요.',
  },
  referenceLabel: { en: 'Your reference', ko: '접수 번호' },
} satisfies Messages;

const mailCopy = {
  codeMailSubject: {
    en: '{{code}} is the code for your Cheerline rights request',
    ko: '[치어라인] 권리자 요청 인증 코드 {{code}}',
  },
  codeMailBody: {
    en: `Enter {{code}} to send your rights request. The code works once, for ${CODE_TTL_MINUTES} minutes. If you didn't ask for it, ignore this mail.`,
    ko: `권리자 요청을 접수하려면 인증 코드를 입력해 주세요: {{code}}\n\n코드는 ${CODE_TTL_MINUTES}분 동안 한 번만 쓸 수 있습니다. 요청한 적이 없다면 이 메일은 무시해 주세요.`,
  },
  receiptMailSubject: {
    en: 'We received your rights request {{reference}}',
    ko: '[치어라인] 권리자 요청 접수 안내 ({{reference}})',
  },
  receiptMailBody: {
    en: 'An operator will read your request and send the decision to this address. Nothing changes until then.\n\nReference: {{reference}}\nItem: {{item}}\n\nYou wrote:',
    ko: '운영자가 요청을 검토한 뒤 이 주소로 결정을 보내 드립니다. 그 전에는 아무것도 바뀌지 않습니다.\n\n접수 번호: {{reference}}\n대상: {{item}}\n\n보내신 내용:',
  },
  decisionMailSubject: {
    en: 'Our decision on your rights request {{reference}}',
    ko: '[치어라인] 권리자 요청 처리 결과 ({{reference}})',
  },
  decisionMailBody: {
    en: 'We have reviewed your request about {{name}}.\n\nReference: {{reference}}\nDecision: {{outcome}}\nReason: {{reason}}\n\nIf you disagree, write to {{contact}} and quote the reference.',
    ko: '{{name}} 관련 요청을 검토했습니다.\n\n접수 번호: {{reference}}\n결정: {{outcome}}\n사유: {{reason}}\n\n이의가 있으시면 접수 번호와 함께 연락해 주세요: {{contact}}',
  },
} satisfies Messages;

export const rightsCopy = { ...formCopy, ...mailCopy, ...rightsReviewCopy, ...artistListingCopy };

export const rightsErrors = {
  tooManyRightsRequests: {
    en: 'One address can send {{limit}} requests a day. Please try again tomorrow.',
    ko: '요청은 이메일 주소당 하루 {{limit}}건까지 보낼 수 있어요. 내일 다시 시도해 주세요.',
  },
  tooManyWrongRightsCodes: {
    en: 'After {{limit}} wrong codes in a day, this address is paused. Please try again tomorrow.',
    ko: '하루에 코드를 {{limit}}번 틀려 입력이 잠겼어요. 내일 다시 시도해 주세요.',
  },
  rightsOutcomeNotApplicable: {
    en: 'That decision doesn’t apply to this kind of request.',
    ko: '이 요청에는 적용할 수 없는 결정이에요.',
  },
  rightsPhotoRequired: {
    en: 'Choose the photo to remove from this artist’s board.',
    ko: '이 아티스트의 게시판에서 내릴 사진을 선택해 주세요.',
  },
  artistDetailsUnchanged: {
    en: 'Nothing was changed. Edit a detail, or decline the request.',
    ko: '바뀐 내용이 없어요. 정보를 수정하거나 요청을 반려해 주세요.',
  },
} satisfies Messages;
