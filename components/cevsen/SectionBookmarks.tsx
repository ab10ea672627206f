import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipSection } from '@/components/read/ChipSection';
import { Chip } from '@/components/ui/Chip';
import { useSectionName } from '@/hooks/cevsen/useSectionName';
import { parseSectionId } from '@/lib/cevsen/sections';
import { getCevsenPath } from '@/lib/routes';
import { useReadingStore } from '@/stores/readingStore';

/** Renders nothing while there are no bookmarks. */
export const SectionBookmarks = (): ReactElement | null => {
  const { t } = useTranslation();
  const getSectionName = useSectionName();
  const refs = useReadingStore((state) => state.cevsen.bookmarks);
  const sectionIds = refs.flatMap((ref) => parseSectionId(ref) ?? []);
  if (sectionIds.length === 0) return null;

  return (
    <ChipSection title={t('quran.lists.bookmarks')}>
      {sectionIds.map((sectionId) => (
        <Chip
          key={sectionId}
          icon="bookmark"
          label={getSectionName(sectionId)}
          onPress={() => router.push(getCevsenPath(sectionId))}
        />
      ))}
    </ChipSection>
  );
};
