import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberStar } from '@/components/reader/NumberStar';
import { Row } from '@/components/ui/Row';
import { useLanguage } from '@/hooks/useLanguage';
import type { QuranIndexPack, VersePosition } from '@/lib/content/types';
import { getPageOfVerse, getPartOfVerse } from '@/lib/quran/pages';
import { formatVerseName } from '@/lib/quran/verses';
import { getSurahPath } from '@/lib/routes';

interface Props extends Partial<ComponentProps<typeof Row>> {
  index: QuranIndexPack;
  position: VersePosition;
}

/** Opens the reader at `position`. */
export const VerseRow = ({ index, position, ...rowProps }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Row
      isStrong
      title={formatVerseName(index, position, useLanguage())}
      subtitle={t('quran.location', {
        part: getPartOfVerse(index, position),
        page: getPageOfVerse(index, position),
      })}
      leading={<NumberStar number={position.surah} />}
      onPress={() => router.push(getSurahPath(position.surah, position.verse))}
      {...rowProps}
    />
  );
};
