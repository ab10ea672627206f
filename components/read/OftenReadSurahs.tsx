import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipSection } from '@/components/read/ChipSection';
import { Chip } from '@/components/ui/Chip';
import { useLanguage } from '@/hooks/useLanguage';
import type { QuranIndexPack } from '@/lib/content/types';
import { getSurah } from '@/lib/quran/verses';
import { getSurahPath } from '@/lib/routes';

/** Yâsîn, Mülk, Nebe', Fetih, Kehf, Rahmân and Vâkıa, which custom ties to a day or an hour. */
const SURAH_NUMBERS = [36, 67, 78, 48, 18, 55, 56];

interface Props {
  index: QuranIndexPack;
}

export const OftenReadSurahs = ({ index }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ChipSection title={t('quran.hub.oftenRead')}>
      {SURAH_NUMBERS.map((number) => (
        <Chip
          key={number}
          label={getSurah(index, number).name[language]}
          onPress={() => router.push(getSurahPath(number))}
        />
      ))}
    </ChipSection>
  );
};
