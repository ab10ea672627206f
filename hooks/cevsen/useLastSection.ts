import { parseSectionId, type SectionId } from '@/lib/cevsen/sections';
import { useReadingStore } from '@/stores/readingStore';

export const useLastSection = (): SectionId | undefined =>
  useReadingStore((state) => parseSectionId(state.cevsen.ref));
