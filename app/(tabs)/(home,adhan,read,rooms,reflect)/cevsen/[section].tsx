import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CevsenReaderScreen } from '@/components/cevsen/CevsenReaderScreen';
import { TextNotFoundScreen } from '@/components/reader/TextNotFoundScreen';
import { parseSectionId } from '@/lib/cevsen/sections';

const CevsenSectionRoute = (): ReactElement => {
  const { section, roomId } = useLocalSearchParams<{ section: string; roomId?: string }>();
  const sectionId = parseSectionId(section);
  if (!sectionId) return <TextNotFoundScreen book="cevsen" />;
  return <CevsenReaderScreen sectionId={sectionId} roomId={roomId} />;
};

export default CevsenSectionRoute;
