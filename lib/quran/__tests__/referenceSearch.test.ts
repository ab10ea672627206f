import { createReferenceSearch } from '@/lib/quran/referenceSearch';
import { readBuiltPack } from '@/test/fakes/packFiles';

const index = readBuiltPack('quran-index');
const searchReferences = createReferenceSearch(index);

const describeMatch = ({ type, surah, position, part, page }) =>
  `${type} ${surah?.number ?? part ?? page ?? `${position.surah}:${position.verse}`}`;

test.each([
  ['yasin', ['surah 36']],
  ['YÂSÎN SÛRESİ', ['surah 36']],
  ['ali imran', ['surah 3']],
  ['baqara', ['surah 2']],
  ['İHLAS', ['surah 112']],
  ['البقرة', ['surah 2']],
  ['tebareke', ['surah 67']],
  ['nas', ['surah 114', 'surah 110']],
  ['2:255', ['verse 2:255']],
  [' 2 / 255 ', ['verse 2:255']],
  ['2:285-286', ['verse 2:285']],
  ['bakara 255', ['verse 2:255']],
  ['Bakara suresi 255. ayet', ['verse 2:255']],
  ["Âyetü'l-Kürsî", ['verse 2:255']],
  ['ayet-el kürsi', ['verse 2:255']],
  ['2:287', ['missingVerse 2']],
  ['fatiha 0', ['missingVerse 1']],
  ['7. cüz', ['part 7']],
  ['sayfa 28', ['page 28']],
  ['page 604', ['page 603']],
  ['7', ['surah 7', 'part 7', 'page 7']],
  ['115:1', []],
  ['cüz 31', []],
  ['sayfa 605', []],
  ['  ', []],
  ['(*', []],
])('%p finds %p', (query, expected) => {
  expect(searchReferences(query).map(describeMatch)).toEqual(expected);
});

test.each(['tr', 'en'])('every surah is the first result for its %s name', (language) => {
  const missedSurahs = index.items.filter(
    (surah) => searchReferences(surah.name[language])[0]?.surah !== surah,
  );
  expect(missedSurahs).toEqual([]);
});
