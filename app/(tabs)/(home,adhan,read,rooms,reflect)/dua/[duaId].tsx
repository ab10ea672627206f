import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DuaScreen } from '@/components/duas/DuaScreen';

const DuaRoute = (): ReactElement => {
  const { duaId } = useLocalSearchParams<{ duaId: string }>();
  return <DuaScreen duaId={duaId} />;
};

export default DuaRoute;
