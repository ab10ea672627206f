import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QuranReaderScreen } from '@/components/quran/QuranReaderScreen';
import { TextNotFoundScreen } from '@/components/reader/TextNotFoundScreen';
import { PART_COUNT } from '@/lib/content/packSchemas';
import { parseOrdinal } from '@/lib/quran/parseOrdinal';

const PartRoute = (): ReactElement => {
  const { part, roomId } = useLocalSearchParams<{ part: string; roomId?: string }>();
  const number = parseOrdinal(part, PART_COUNT);
  if (!number) return <TextNotFoundScreen book="quran" />;
  return <QuranReaderScreen scope={{ type: 'part', number }} roomId={roomId} />;
};

export default PartRoute;
