import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PersonalCounter } from '@/components/counter/PersonalCounter';
import { RoomCounter } from '@/components/counter/RoomCounter';
import { parseCounterParams } from '@/lib/counter/counterParams';

const CounterRoute = (): ReactElement => {
  const params = parseCounterParams(useLocalSearchParams());
  return params.roomId ? (
    <RoomCounter roomId={params.roomId} />
  ) : (
    <PersonalCounter params={params} />
  );
};

export default CounterRoute;
