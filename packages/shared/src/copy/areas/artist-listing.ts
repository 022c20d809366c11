import type { Messages } from '../language';

export const artistListingCopy = {
  artistsTitle: { en: 'Artists', ko: '아티스트 관리' },
  listedTab: { en: 'Listed', ko: '공개' },
  hiddenTab: { en: 'Hidden', ko: '숨김' },
  noHiddenArtistsTitle: { en: 'No artist is hidden', ko: '숨긴 아티스트가 없어요' },
  noHiddenArtistsBody: {
    en: 'To hide an artist, open them under Listed.',
    ko: '숨기려면 공개 탭에서 아티스트를 선택하세요.',
  },
  editArtistTitle: { en: 'Edit artist', ko: '아티스트 수정' },
  detailsTab: { en: 'Details', ko: '정보' },
  visibilityTab: { en: 'Visibility', ko: '공개 여부' },
  publicReasonLabel: { en: 'Public reason', ko: '공개 사유' },
  publicReasonHint: {
    en: 'Anyone can read this in the decision log, and it can’t be edited later. Leave out personal data.',
    ko: '결정 기록에 공개되어 누구나 볼 수 있고, 나중에 고칠 수 없어요. 개인정보는 적지 마세요.',
  },
  artistSaved: { en: 'Saved.', ko: '저장했어요.' },
  reasonLine: { en: 'Reason: {{reason}}', ko: '사유: {{reason}}' },
  artistCorrectedDecision: { en: 'The details of {{name}} were corrected', ko: '{{name}} 정보 정정' },
  artistRenamedDecision: {
    en: '{{previousName}} is now listed as {{name}}',
    ko: '이름 정정: {{previousName}} → {{name}}',
  },
  artistHiddenDecision: { en: '{{name}} was hidden', ko: '{{name}} 숨김 처리' },
  artistHiddenNotification: {
    en: 'You keep every point and can choose another artist now. Reason: {{reason}}',
    ko: '포인트는 그대로이고, 지금 바로 다른 아티스트를 선택할 수 있어요. 사유: {{reason}}',
  },
  artistRestoredDecision: { en: '{{name}} is listed again', ko: '{{name}} 다시 공개' },
  artistRestoredNotification: {
    en: 'The gauge carries on where it stopped. Reason: {{reason}}',
    ko: '게이지는 멈췄던 곳에서 이어져요. 사유: {{reason}}',
  },
  hiddenEyebrow: { en: 'Line paused', ko: '운행 일시 중지' },
  hiddenTitle: { en: '{{name}} is not listed right now', ko: '{{name}} 응원이 잠시 멈췄어요' },
  hiddenBody: {
    en: 'The gauge is frozen with every point in it, and ads already won stay owed. If the artist is listed again, it all comes back.',
    ko: '게이지는 채운 포인트 그대로 멈춰 있고, 이미 달성한 광고도 유지돼요. 다시 공개되면 모두 그대로 돌아와요.',
  },
  hiddenOwnBody: {
    en: 'Your {{balance, points}} stays yours, and you can choose another artist at once.',
    ko: '보유 포인트는 {{balance, points}} 그대로예요. 지금 바로 다른 아티스트를 선택할 수 있어요.',
  },
  frozenRound: {
    en: 'This round is paused while the artist is not listed. Reason: {{hiddenReason}}',
    ko: '아티스트가 숨겨진 동안 이 라운드는 멈춰 있어요. 사유: {{hiddenReason}}',
  },
  chooseAnotherArtist: { en: 'Choose another artist', ko: '다른 아티스트 선택' },
} satisfies Messages;
