import { findDuaByText } from '@/lib/duas/findDuaByText';
import { searchDuas } from '@/lib/duas/searchDuas';
import { readBuiltPack } from '@/test/fakes/packFiles';

const duas = readBuiltPack('duas').items;
const searchIds = (query, language = 'tr') => searchDuas(duas, query, language).map(({ id }) => id);

describe('searchDuas', () => {
  it.each([
    ['İSTİĞFAR', 'seyyidul-istigfar'],
    ['ayetel kursi', 'ayetel-kursi'],
    ['lahavle', 'la-havle'],
    ['  sifa   duasi ', 'sifa-duasi'],
    ['tafrijiyya', 'salat-i-tefriciye'],
    ['سبحان الله', 'subhanallah'],
  ])('finds "%s"', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('lists a title match before an earlier dua that matches in its text', () => {
    expect(searchIds('hasbunallah').slice(0, 1)).toEqual(['hasbunallah']);
    expect(searchIds('healing', 'en')[0]).toBe('sifa-duasi');
  });

  it('searches the meaning in the given language only', () => {
    expect(searchIds('praise belongs', 'en')).toContain('elhamdulillah');
    expect(searchIds('praise belongs', 'tr')).toEqual([]);
  });

  it('returns every dua for a blank query', () => {
    expect(searchDuas(duas, ' ', 'en')).toEqual(duas);
  });
});

describe('findDuaByText', () => {
  it('finds each dua by its Arabic, also after Unicode normalisation', () => {
    expect(duas.map((dua) => findDuaByText(duas, dua.arabic.normalize('NFD')))).toEqual(duas);
  });

  it.each(['Yâ Fettâh', '', null])('finds nothing for %p', (text) => {
    expect(findDuaByText(duas, text)).toBeUndefined();
  });
});
