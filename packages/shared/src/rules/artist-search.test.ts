import { expect, test } from 'vitest';
import { createArtistSearch } from './artist-search';

const searchArtists = createArtistSearch([
  { name: 'Mint Parade', group: null, aliases: ['민트퍼레이드'] },
  { name: 'Lumi Zero', group: 'ORBIT7', aliases: [] },
  { name: 'ORBIT7', group: null, aliases: [] },
  { name: '달빛정원', group: null, aliases: ['Moon Garden'] },
]);

function searchNames(query) {
  return searchArtists(query).map((artist) => artist.name);
}

test.for(['ㄷㅂㅈㅇ', '닯', '달빛 정원', 'moon garden', 'ＭＯＯＮ', 'moon gardn', '달빛'.normalize('NFD')])(
  '%s finds 달빛정원',
  (query) => {
    expect(searchNames(query)).toEqual(['달빛정원']);
  },
);

test('a group name lists the group before its members', () => {
  expect(searchNames('orbit7')).toEqual(['ORBIT7', 'Lumi Zero']);
});

test('an unrelated query finds nothing', () => {
  expect(searchNames('zebra crossing')).toEqual([]);
});
