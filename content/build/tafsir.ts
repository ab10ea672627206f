import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import Joi from 'joi';

import { getSurahOfRange } from '@/content/build/passages';
import { runWithErrorLocation, validateValue } from '@/content/build/sourceFiles';
import { mergeRepeatedTexts, type VerseText } from '@/content/build/translations';
import { MAX_PACK_SIZE_BYTES } from '@/lib/content/contentLibrary';
import { positiveIntegerSchema } from '@/lib/content/packSchemas';
import type { Surah, VerseRangeText } from '@/lib/content/types';
import { formatVersePosition } from '@/lib/content/verseReference';

const LISTED_MISSING_VERSE_COUNT = 10;

const recordSchema = Joi.object({
  surah: positiveIntegerSchema,
  verse: positiveIntegerSchema,
  text: Joi.string().pattern(/\S/).messages({ 'string.pattern.base': '"text" is blank' }),
}).unknown();

const readRecords = (filePath: string): unknown[] => {
  const fileBytes = readFileSync(filePath);
  const bytes = filePath.endsWith('.gz') ? gunzipSync(fileBytes) : fileBytes;
  // A lenient decoder would turn the Turkish letters of a Windows-1254 file into U+FFFD.
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  return validateValue(JSON.parse(text), Joi.array().label('the top-level value'));
};

const indexRecords = (records: unknown[], surahs: Surah[]): Map<string, string> => {
  const textsByVerse = new Map<string, string>();
  records.forEach((record, index) =>
    runWithErrorLocation(`record ${index + 1}`, () => {
      const { surah, verse, text } = validateValue<VerseText>(record, recordSchema);
      getSurahOfRange(surahs, { surah, from: verse, to: verse });
      const key = formatVersePosition({ surah, verse });
      if (textsByVerse.has(key)) throw new Error(`${key} appears more than once`);
      textsByVerse.set(key, text.trim());
    }),
  );
  return textsByVerse;
};

/** Reads `[{surah, verse, text}]`, in any order, as ranges. Throws unless each verse occurs once. */
export const readTafsir = (filePath: string, surahs: Surah[]): VerseRangeText[] => {
  return runWithErrorLocation(filePath, () => {
    const textsByVerse = indexRecords(readRecords(filePath), surahs);
    const verseTexts = surahs.flatMap(({ number, verseCount }) =>
      Array.from({ length: verseCount }, (_, index) => {
        const position = { surah: number, verse: index + 1 };
        return { ...position, text: textsByVerse.get(formatVersePosition(position)) ?? '' };
      }),
    );
    const missingVerses = verseTexts.filter(({ text }) => text === '').map(formatVersePosition);
    if (missingVerses.length > 0) {
      const firstVerses = missingVerses.slice(0, LISTED_MISSING_VERSE_COUNT).join(', ');
      throw new Error(`missing verses (${missingVerses.length} in all): ${firstVerses}`);
    }
    const ranges = mergeRepeatedTexts(verseTexts);
    const sizeBytes = Buffer.byteLength(JSON.stringify(ranges));
    if (sizeBytes > MAX_PACK_SIZE_BYTES) {
      throw new Error(`the text has ${sizeBytes} bytes; the limit is ${MAX_PACK_SIZE_BYTES}`);
    }
    return ranges;
  });
};
