import { expect, test } from 'vitest';
import { findListedStation, searchListedStations } from './stations';

test.for(['Hongik University', ' hongik univ. ', 'Hongik Univ. Station', '홍대입구', '홍대 입구역'])(
  '"%s" names the listed station',
  (input) => {
    expect(findListedStation(input)?.name).toBe('Hongik University');
  },
);

test('a name that only starts like a listed station is another station', () => {
  expect(findListedStation('강남구청')).toBeUndefined();
});

test('a search matches part of either name', () => {
  expect(searchListedStations('입구').map((station) => station.koreanName)).toEqual([
    '홍대입구',
    '건대입구',
    '을지로입구',
  ]);
});
