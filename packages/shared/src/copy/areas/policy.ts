import type { Messages } from '../language';

export const policyCopy = {} satisfies Messages;

export const policyErrors = {
  nicknameReservedWord: {
    en: 'A nickname can’t contain “{{word}}”. It could be mistaken for an artist, an agency or our staff.',
    ko: '닉네임에 ‘{{word}}’ 표현은 쓸 수 없어요. 아티스트, 소속사, 운영진으로 오해받을 수 있어요.',
  },
  nicknameIsArtistName: {
    en: 'That is an artist’s name, and nobody here may pose as an artist. Add a word of your own, like “fan”.',
    ko: '아티스트 이름만으로는 닉네임을 만들 수 없어요. 본인으로 오해받지 않게 ‘팬’ 같은 말을 더해 주세요.',
  },
} satisfies Messages;
