import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberStar } from '@/components/reader/NumberStar';
import { ArabicText } from '@/components/ui/ArabicText';
import { Row } from '@/components/ui/Row';
import { useLanguage } from '@/hooks/useLanguage';
import type { Surah } from '@/lib/content/types';
import { getSurahPath } from '@/lib/routes';

interface Props {
  surah: Surah;
}

export const SurahRow = ({ surah }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Row
      isStrong
      title={surah.name[useLanguage()]}
      subtitle={t(`quran.surahSummary.${surah.revelationPlace}`, { verseCount: surah.verseCount })}
      leading={<NumberStar number={surah.number} />}
      trailing={
        <ArabicText aria-hidden size={20} color="accentText">
          {surah.arabicName}
        </ArabicText>
      }
      onPress={() => router.push(getSurahPath(surah.number))}
    />
  );
};
