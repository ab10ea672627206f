import { foldForSearch } from '@/lib/text/foldForSearch';

test.each([
  ['İSTANBUL', 'istanbul'],
  ['ISTANBUL', 'istanbul'],
  ['Şanlıurfa', 'sanliurfa'],
  ['Yâsîn', 'yasin'],
  ['En’âm', 'enam'],
  ['  Âl-i   İmrân ', 'al i imran'],
  ['Tromsø', 'tromso'],
  ['Gießen', 'giessen'],
])('%s folds to %s', (text, expected) => {
  expect(foldForSearch(text)).toBe(expected);
});
