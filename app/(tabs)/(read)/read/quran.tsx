import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QURAN_LISTS, QuranListsScreen } from '@/components/quran/QuranListsScreen';

const QuranListsRoute = (): ReactElement => {
  const { list } = useLocalSearchParams<{ list?: string }>();
  return <QuranListsScreen initialList={QURAN_LISTS.find((name) => name === list) ?? 'surahs'} />;
};

export default QuranListsRoute;
