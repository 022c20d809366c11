import { ARTIST_CHANGE_COOLDOWN_DAYS } from '../../rules/accounts';
import type { Messages } from '../language';

export const artistCopy = {
  pickEyebrow: { en: 'Choose your line', ko: '노선 선택' },
  pickTitle: { en: 'Who do you cheer for?', ko: '누구를 응원하나요?' },
  changeTitle: { en: 'Change artist', ko: '아티스트 변경' },
  searchLabel: { en: 'Search artists', ko: '아티스트 검색' },
  searchPlaceholder: { en: 'Name, group or initials', ko: '이름, 그룹 또는 초성' },
  debut: { en: 'Debut {{debutDate, date}}', ko: '{{debutDate, date}} 데뷔' },
  debutYear: { en: 'Debut {{year}}', ko: '{{year}}년 데뷔' },
  current: { en: 'Yours', ko: '응원 중' },
  noMatchTitle: { en: 'No artist by that name yet', ko: '아직 등록되지 않은 아티스트예요' },
  noArtistsTitle: { en: 'No artists are listed yet', ko: '아직 등록된 아티스트가 없어요' },
  requestHint: {
    en: 'Ask us to add yours. It usually takes less than a day.',
    ko: '추가를 요청해 주세요. 보통 하루 안에 등록돼요.',
  },
  lockedUntil: {
    en: 'You can change artist again on {{lockedUntil, dateTime}}.',
    ko: '{{lockedUntil, dateTime}}부터 아티스트를 다시 바꿀 수 있어요.',
  },
  confirmTitle: { en: 'Cheer for {{name}}?', ko: '{{name}} 응원을 시작할까요?' },
  confirmBody: {
    en: `You can change artist once every ${ARTIST_CHANGE_COOLDOWN_DAYS} days, next on {{lockedUntil, dateTime}}. Your balance goes with you; points already filled stay in their gauge.`,
    ko: `아티스트는 ${ARTIST_CHANGE_COOLDOWN_DAYS}일에 한 번 바꿀 수 있고, 다음 변경은 {{lockedUntil, dateTime}}부터예요. 보유 포인트는 그대로 가져가고, 이미 채운 포인트는 그 게이지에 남아요.`,
  },
  confirmAction: { en: 'Start cheering', ko: '응원 시작' },
  noArtistTitle: { en: 'Choose your artist', ko: '아티스트를 선택해 주세요' },
  noArtistBody: {
    en: 'You can earn points in the meantime. They wait in your balance.',
    ko: '그동안에도 포인트를 모을 수 있어요. 모은 포인트는 사라지지 않아요.',
  },
  chooseArtist: { en: 'Choose an artist', ko: '아티스트 선택' },
  chooseLater: { en: 'Later', ko: '나중에' },
} satisfies Messages;

export const artistErrors = {
  artistChangeLocked: {
    en: `You can change artist once every ${ARTIST_CHANGE_COOLDOWN_DAYS} days.`,
    ko: `아티스트는 ${ARTIST_CHANGE_COOLDOWN_DAYS}일에 한 번만 바꿀 수 있어요.`,
  },
  artistHidden: {
    en: 'This artist is not listed at the moment.',
    ko: '지금은 목록에서 숨겨진 아티스트예요.',
  },
  artistRequired: { en: 'Choose an artist first.', ko: '먼저 아티스트를 선택해 주세요.' },
} satisfies Messages;
