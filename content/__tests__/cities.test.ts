import { foldForSearch } from '@/lib/text/foldForSearch';
import { readBuiltPack } from '@/test/fakes/packFiles';

const { items: cities, countries, timeZones } = readBuiltPack('cities');

const findCities = (query: string) =>
  cities.filter(({ name, turkishName = name, aliases = [] }) =>
    [name, turkishName, ...aliases].map(foldForSearch).includes(query),
  );

describe('the cities', () => {
  it('include the 81 province centres', () => {
    expect(cities.filter(({ isProvinceCentre }) => isProvinceCentre)).toHaveLength(81);
  });

  it.each([
    ['istanbul', 'İstanbul'],
    ['sanliurfa', 'Şanlıurfa'],
    ['izmit', 'Kocaeli'],
    ['antakya', 'Hatay'],
    ['adapazari', 'Sakarya'],
    ['kadikoy', 'İstanbul'],
    ['koln', 'Köln'],
    ['munih', 'Munich'],
    ['mekke', 'Mecca'],
  ])('have a name or alias that folds to "%s"', (query, expectedName) => {
    expect(findCities(query)[0].name).toBe(expectedName);
  });

  it('give namesakes their regions', () => {
    expect(findCities('eregli').map(({ region }) => region)).toEqual(['Konya', 'Zonguldak']);
  });

  it('never share a name, region and country', () => {
    const labels = cities.map(({ name, region, country }) => `${name}/${region}/${country}`);

    expect(new Set(labels).size).toBe(cities.length);
  });

  it('each have a country name and a time zone table', () => {
    expect(cities.filter(({ country, tz }) => !countries[country] || !timeZones[tz])).toEqual([]);
  });
});

describe('the time zone tables', () => {
  it('keep İstanbul at UTC+3', () => {
    expect(timeZones['Europe/Istanbul']).toEqual({ initialOffsetMinutes: 180, transitions: [] });
  });

  it.each([
    ['Europe/Berlin', '2027-03-28T01:00Z', 120],
    ['Europe/Berlin', '2060-10-31T01:00Z', 60],
    ['America/New_York', '2026-11-01T06:00Z', -300],
  ])('change %s at %s to %i minutes', (zoneName, instant, offsetMinutes) => {
    expect(timeZones[zoneName].transitions).toContainEqual([Date.parse(instant), offsetMinutes]);
  });
});
