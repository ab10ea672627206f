import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EarlierDayScreen } from '@/components/reflect/EarlierDayScreen';

const EarlierDayRoute = (): ReactElement => {
  const { date } = useLocalSearchParams<{ date: string }>();
  return <EarlierDayScreen date={date} />;
};

export default EarlierDayRoute;
