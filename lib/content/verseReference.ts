import type { VersePosition, VerseRange } from '@/lib/content/types';

const VERSE_REFERENCE_PATTERN = /^(\d+):(\d+)(?:-(\d+))?$/;

/** Parses `2:201` or `2:285-286`. It does not check that the verses exist. */
export function parseVerseReference(reference: string): VerseRange {
  const match = VERSE_REFERENCE_PATTERN.exec(reference);
  if (!match) {
    throw new Error(`Verse reference "${reference}" is not of the form 2:201 or 2:285-286`);
  }
  return { surah: Number(match[1]), from: Number(match[2]), to: Number(match[3] ?? match[2]) };
}

export function formatVerseReference({ surah, from, to }: VerseRange): string {
  return from === to ? `${surah}:${from}` : `${surah}:${from}-${to}`;
}

export function formatVersePosition({ surah, verse }: VersePosition): string {
  return `${surah}:${verse}`;
}

export const hasCommonVerse = (left: VerseRange, right: VerseRange): boolean =>
  left.surah === right.surah && left.from <= right.to && left.to >= right.from;
