import { search } from './search';

test.each([
  ['RESUME', 'résumé 🎂'],
  ['résumé'.normalize('NFD'), 'Résumé'],
  ['lodz', 'Summer in Łódź'],
  ['soren', 'For Søren'],
  ['strasse', 'Hauptstraße 5'],
  ['istanbul', 'İSTANBUL'],
  ['da nang', 'Đà Nẵng'],
  [" will  mum's ", 'Mum’s will'],
  ['ｻﾝﾌﾟﾙ', 'サンプル'],
])('%j finds %j', (query, title) => {
  expect(search(['Other', title], query, String)).toEqual([title]);
});
