import type { CitiesPack, City } from '@/lib/content/types';
import { foldForSearch, foldName, removeSpaces } from '@/lib/text/foldForSearch';

const MAX_RESULT_COUNT = 100;
const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

interface IndexEntry {
  city: City;
  /** Every name, folded and without spaces, each between two line feeds. */
  names: string;
  /** The folded words of the names, region and country, each after a space. */
  words: string;
}

const indexes = new WeakMap<CitiesPack, IndexEntry[]>();

const listNames = ({ name, turkishName, aliases = [], country }: City): string[] => {
  const names = [name, ...(turkishName ? [turkishName] : []), ...aliases];
  if (country === 'TR' || !/[äöü]/.test(name)) return names;
  return [...names, name.replace(/[äöü]/g, (umlaut) => UMLAUT_SPELLINGS[umlaut] ?? umlaut)];
};

const buildIndex = (pack: CitiesPack): IndexEntry[] => {
  // Thousands of cities share a few hundred regions and countries, so each is folded once.
  const foldedAreas = new Map<string, string>();
  const foldArea = ({ region = '', country }: City): string => {
    const key = country + region;
    const folded =
      foldedAreas.get(key) ??
      foldForSearch([region, ...Object.values(pack.countries[country] ?? {})].join(' '));
    foldedAreas.set(key, folded);
    return folded;
  };
  const provinceCentres = pack.items.filter((city) => city.isProvinceCentre);
  const otherCities = pack.items.filter((city) => !city.isProvinceCentre);
  return [...provinceCentres, ...otherCities].map((city) => {
    const names = listNames(city).map(foldForSearch);
    return {
      city,
      names: `\n${removeSpaces(names.join('\n'))}\n`,
      words: ` ${names.join(' ')} ${foldArea(city)}`,
    };
  });
};

const getIndex = (pack: CitiesPack): IndexEntry[] => {
  const index = indexes.get(pack) ?? buildIndex(pack);
  indexes.set(pack, index);
  return index;
};

/**
 * Best match first: a whole name, the start of a name, the end of a province's name ("urfa"), the
 * starts of words ("eregli konya"), then any part of a name. Within each, Turkish province centres
 * lead, then larger cities. An empty `query` lists the province centres.
 */
export const searchCities = (pack: CitiesPack, query: string): City[] => {
  const foldedQuery = foldForSearch(query);
  if (foldedQuery === '') return pack.items.filter((city) => city.isProvinceCentre);

  const namePart = removeSpaces(foldedQuery);
  const nameStart = `\n${namePart}`;
  const wholeName = `\n${namePart}\n`;
  const wordStarts = foldedQuery.split(' ').map((word) => ` ${word}`);
  const matchers: ((entry: IndexEntry) => boolean)[] = [
    ({ names }) => names.includes(wholeName),
    ({ names }) => names.includes(nameStart),
    ({ city }) => city.isProvinceCentre === true && foldName(city.name).endsWith(namePart),
    ({ words }) => wordStarts.every((wordStart) => words.includes(wordStart)),
    ({ names }) => names.includes(namePart),
  ];

  const results = new Set<City>();
  for (const isMatch of matchers) {
    for (const entry of getIndex(pack)) {
      if (isMatch(entry)) results.add(entry.city);
      if (results.size === MAX_RESULT_COUNT) return [...results];
    }
  }
  return [...results];
};

/** The alias through which `query` found `city`, if its own name does not explain the match. */
export const findMatchedAlias = (city: City, query: string): string | undefined => {
  const namePart = foldName(query);
  const isMatch = (name: string): boolean => foldName(name).includes(namePart);
  return isMatch(city.name) ? undefined : city.aliases?.find(isMatch);
};
