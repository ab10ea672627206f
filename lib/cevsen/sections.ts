import { CEVSEN_SECTION_COUNT } from '@/lib/content/packSchemas';
import type { CevsenLine, CevsenPack } from '@/lib/content/types';
import { parseOrdinal } from '@/lib/quran/parseOrdinal';

export type SectionId = number | 'closing';

export const SECTION_NUMBERS = Array.from(
  { length: CEVSEN_SECTION_COUNT },
  (_, index) => index + 1,
);

const READING_ORDER: SectionId[] = [...SECTION_NUMBERS, 'closing'];

export const parseSectionId = (ref: string | null | undefined): SectionId | undefined =>
  ref === 'closing' ? ref : parseOrdinal(ref ?? undefined, CEVSEN_SECTION_COUNT);

export const getAdjacentSection = (sectionId: SectionId, step: -1 | 1): SectionId | undefined =>
  READING_ORDER[READING_ORDER.indexOf(sectionId) + step];

/** The lines before the refrain, and the refrain. The closing prayer has no refrain. */
export const getSectionText = (
  pack: CevsenPack,
  sectionId: SectionId,
): { lines: CevsenLine[]; refrain?: CevsenLine } => {
  if (sectionId === 'closing') return { lines: pack.closing };
  const section = pack.items[sectionId - 1];
  if (!section) throw new RangeError(`sectionId ${sectionId} is not in the cevsen pack`);
  const { opening, invocations, refrain } = section;
  return { lines: opening ? [opening, ...invocations] : invocations, refrain };
};
