import { expect, test } from 'vitest';
import { findReservedWord, toNameKey } from './impersonation';

test.for([
  ['Official', 'official'],
  ['MintOFFICIAL', 'official'],
  ['ｏｆｆｉｃｉａｌ', 'official'],
  ['of fi cial', 'official'],
  ['óffícial', 'official'],
  ['0fficial', 'official'],
  ['officia1', 'official'],
  ['OFFlClAL', 'official'],
  ['\u043Effi\u0441ial', 'official'],
  ['MintOficial', 'oficial'],
  ['$t4ff', 'staff'],
  ['@dm1n', 'admin'],
  ['운1영1자', '운영자'],
  ['s.t.a.f.f', 'staff'],
  ['admin01', 'admin'],
  ['mint_admin', 'admin'],
  ['𝐚𝐝𝐦𝐢𝐧', 'admin'],
  ['Cheer Line', 'cheerline'],
  ['민트공식계정', '공식'],
  ['공 식', '공식'],
  ['운★영★자', '운영자'],
  ['운영자'.normalize('NFD'), '운영자'],
  ['ORBIT7 ✔️', '✔'],
])('%s contains the reserved word %s', ([nickname, expectedWord]) => {
  expect(findReservedWord(nickname)).toBe(expectedWord);
});

test.for([
  'badminton',
  'unofficial',
  'Sad Mina',
  'mad min',
  'Stafford',
  'cooperator',
  'mint0412',
  'Наташа',
  '비공식팬',
  '주인공 식구',
  '항공식당',
  '하늘❤️',
])('%s contains no reserved word', (nickname) => {
  expect(findReservedWord(nickname)).toBeNull();
});

test.for([
  'MINT PARADE',
  'mint_parade',
  'ＭｉｎｔＰａｒａｄｅ',
  'Mint.Parade!',
  'M1nt Par4de',
  'MlNT PARADE',
  'Mínt Parade',
])('%s has the name key of Mint Parade', (name) => {
  expect(toNameKey(name)).toBe(toNameKey('Mint Parade'));
});

test('names of punctuation alone keep distinct keys', () => {
  expect(toNameKey('!!!')).not.toBe(toNameKey('...'));
});
