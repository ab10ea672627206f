import type { components } from '@/lib/api/schema.generated';

export const PACK_NAMES = [
  'quran',
  'quran-index',
  'translation-tr',
  'translation-en',
  'commentary-tr',
  'cevsen',
  'duas',
  'reflections',
  'cities',
] as const;

export type PackName = (typeof PACK_NAMES)[number];

export interface Localized {
  tr: string;
  en: string;
}

export interface PackSource {
  credit: Localized;
  licence: Localized;
  /** How the text was prepared and whether it was reviewed. Shown wherever the text is read. */
  preparation: Localized;
}

interface Pack<Name extends PackName, Item> {
  name: Name;
  version: number;
  source: PackSource;
  items: Item[];
}

export interface VersePosition {
  surah: number;
  verse: number;
}

/** Verses `from` to `to`, inclusive, of one surah. */
export interface VerseRange {
  surah: number;
  from: number;
  to: number;
}

export interface Verse extends VersePosition {
  /** Uthmani text. The basmala is present only as 1:1. */
  text: string;
  part: number;
  /** Turkish numbering: Fâtiha is on page 0. */
  page: number;
  isSajda: boolean;
}

export interface Surah {
  number: number;
  name: Localized;
  arabicName: string;
  verseCount: number;
  /** Index of the surah's first verse in the `quran` pack's `items`. */
  firstVerseIndex: number;
  revelationPlace: 'mecca' | 'medina';
}

/** A cüz, with the boundaries and page numbers of the Turkish mushaf. */
export interface QuranPart {
  number: number;
  first: VersePosition;
  last: VersePosition;
  firstPage: number;
  /** As printed. Part 30 ends on 604, one past the last entry of `pages`. */
  lastPage: number;
}

export interface QuranPage {
  /** Turkish numbering, from 0, so it equals the page's index in `pages`. */
  number: number;
  first: VersePosition;
  last: VersePosition;
}

/** The Qur'an's tables without its text, for screens that only name surahs and parts. */
export interface QuranIndexPack extends Pack<'quran-index', Surah> {
  parts: QuranPart[];
  pages: QuranPage[];
  sajdas: VersePosition[];
}

/** A translation or commentary. A pack's ranges are in order and cover each verse exactly once. */
export interface VerseRangeText extends VerseRange {
  text: string;
}

export const TRANSLATION_DEFECT_TYPES = ['shifted', 'incomplete', 'missing'] as const;

/** A fault of the source text, which may not be altered. */
export interface TranslationDefect extends VerseRange {
  type: (typeof TRANSLATION_DEFECT_TYPES)[number];
}

export interface Translation extends VerseRangeText {
  defect?: TranslationDefect;
}

export interface CevsenLine {
  arabic: string;
  transliteration: string;
  meaning: Localized;
}

export interface CevsenSection {
  number: number;
  opening?: CevsenLine;
  invocations: CevsenLine[];
  refrain: CevsenLine;
}

export interface CevsenPack extends Pack<'cevsen', CevsenSection> {
  closing: CevsenLine[];
}

export const DUA_CATEGORIES = [
  'tesbihat',
  'morning-evening',
  'quran',
  'daily-life',
  'well-being',
  'group',
  'hatim',
] as const;

export type DuaCategory = (typeof DUA_CATEGORIES)[number];

export interface Dua {
  id: string;
  category: DuaCategory;
  title: Localized;
  arabic: string;
  transliteration: string;
  meaning: Localized;
  source: Localized;
  defaultCount: number;
  /** The customary target of a room that recites this dua. */
  groupTarget?: number;
  note?: Localized;
  /** Present when `arabic` is copied from the Qur'an, in Uthmani script. */
  verses?: VerseRange;
}

/** `ref` is a dua id for `zikir`, and `2:201` or `2:285-286` for `read`. */
export type ReflectionAct =
  { type: 'zikir'; ref: string; count: number } | { type: 'read'; ref: string };

export interface Reflection {
  id: string;
  kind: 'verse' | 'hadith' | 'parable';
  /** Parables only. */
  title?: Localized;
  /** Verses and hadith only. */
  arabic?: string;
  text: Localized;
  source: Localized;
  act: ReflectionAct;
}

export interface City {
  /** `gn-` and the GeoNames id. */
  id: string;
  /** Local or English name. In Türkiye it is the official Turkish name. */
  name: string;
  /** Present only where it differs from `name`: Mekke, Münih. */
  turkishName?: string;
  /** Further names that a search should match: İzmit for Kocaeli. */
  aliases?: string[];
  /** The province of a Turkish district, or the state elsewhere. Absent for a province centre. */
  region?: string;
  /** ISO 3166-1 alpha-2; a key of `countries`. */
  country: string;
  lat: number;
  lon: number;
  /** IANA name; a key of `timeZones`. */
  tz: string;
  population: number;
  /** Present on the 81 Turkish province centres only. */
  isProvinceCentre?: true;
}

/** Offsets are minutes east of UTC (İstanbul is 180). Transitions cover 2020 to 2060. */
export interface TimeZoneOffsets {
  /** In effect before the first transition. */
  initialOffsetMinutes: number;
  /** Ascending. Each offset applies from its instant, inclusive. */
  transitions: [epochMilliseconds: number, offsetMinutes: number][];
}

/** `items` are ordered by descending population. */
export interface CitiesPack extends Pack<'cities', City> {
  countries: Record<string, Localized>;
  timeZones: Record<string, TimeZoneOffsets>;
}

export interface Packs {
  quran: Pack<'quran', Verse>;
  'quran-index': QuranIndexPack;
  'translation-tr': Pack<'translation-tr', Translation>;
  'translation-en': Pack<'translation-en', Translation>;
  'commentary-tr': Pack<'commentary-tr', VerseRangeText>;
  cevsen: CevsenPack;
  duas: Pack<'duas', Dua>;
  reflections: Pack<'reflections', Reflection>;
  cities: CitiesPack;
}

export type Manifest = components['schemas']['Manifest'];
export type ManifestEntry = components['schemas']['ManifestEntry'];
export type PackRevision = Pick<ManifestEntry, 'version' | 'sha256'>;

export type ContentVersions = Record<PackName, number>;
