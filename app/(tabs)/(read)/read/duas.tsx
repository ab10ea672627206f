import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DuaCatalogue } from '@/components/duas/DuaCatalogue';
import { DUA_CATEGORIES } from '@/lib/content/types';

const DuasRoute = (): ReactElement => {
  const params = useLocalSearchParams();
  return <DuaCatalogue category={DUA_CATEGORIES.find((name) => name === params.category)} />;
};

export default DuasRoute;
