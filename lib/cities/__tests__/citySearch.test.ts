import { findMatchedAlias, searchCities } from '@/lib/cities/citySearch';
import { getCityName } from '@/lib/cities/prayerCity';
import { citiesPack } from '@/test/support/cities';

const search = (query) => searchCities(citiesPack, query);

describe('searchCities', () => {
  it.each([
    ['istanbul', 'İstanbul'],
    ['ISTANBUL', 'İstanbul'],
    ['  İSTANBUL ', 'İstanbul'],
    ['ıstanbul', 'İstanbul'],
    ['İstanbul, Türkiye', 'İstanbul'],
    ['sanliurfa', 'Şanlıurfa'],
    ['sanli urfa', 'Şanlıurfa'],
    ['urfa', 'Şanlıurfa'],
    ['izmit', 'Kocaeli'],
    ['van', 'Van'],
    ['koln', 'Köln'],
    ['koeln', 'Köln'],
    ['mekke', 'Mekke'],
    ['munih', 'Münih'],
    ['berl', 'Berlin'],
  ])('puts the right city first for "%s"', (query, expectedName) => {
    expect(getCityName(search(query)[0], 'tr')).toBe(expectedName);
  });

  it('gives namesakes their regions', () => {
    const regions = search('eregli')
      .filter(({ name }) => name === 'Ereğli')
      .map(({ region }) => region);
    expect(regions.sort()).toEqual(['Konya', 'Zonguldak']);
  });

  it('narrows namesakes by region', () => {
    expect(search('eregli zong').map(({ region }) => region)).toEqual(['Zonguldak']);
  });

  it('lists the districts of a province after its centre', () => {
    expect(search('trabzon').map(({ name }) => name)).toEqual(
      expect.arrayContaining(['Trabzon', 'Akçaabat', 'Of']),
    );
  });

  it('lists the 81 province centres for an empty query', () => {
    expect(search(' ')).toHaveLength(81);
  });

  it('bounds the results of a one-letter query', () => {
    expect(search('a')).toHaveLength(100);
  });

  it.each(['qqqq', '.*+\\', '|'])('finds nothing for "%s"', (query) => {
    expect(search(query)).toEqual([]);
  });
});

describe('findMatchedAlias', () => {
  it.each([
    ['izmit', 'İzmit'],
    ['kocaeli', undefined],
    ['', undefined],
  ])('explains Kocaeli as a result of "%s" with %s', (query, expected) => {
    expect(findMatchedAlias(search('kocaeli')[0], query)).toBe(expected);
  });
});
