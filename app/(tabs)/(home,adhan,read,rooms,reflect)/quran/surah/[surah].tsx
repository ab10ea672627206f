import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QuranReaderScreen } from '@/components/quran/QuranReaderScreen';
import { TextNotFoundScreen } from '@/components/reader/TextNotFoundScreen';
import { SURAH_COUNT } from '@/lib/content/packSchemas';
import { parseOrdinal } from '@/lib/quran/parseOrdinal';

const SurahRoute = (): ReactElement => {
  const { surah, verse } = useLocalSearchParams<{ surah: string; verse?: string }>();
  const number = parseOrdinal(surah, SURAH_COUNT);
  if (!number) return <TextNotFoundScreen book="quran" />;
  return (
    <QuranReaderScreen scope={{ type: 'surah', number }} verseRef={verse && `${number}:${verse}`} />
  );
};

export default SurahRoute;
