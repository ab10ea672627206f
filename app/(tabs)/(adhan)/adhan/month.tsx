import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { MonthTimetable } from '@/components/prayer/MonthTimetable';
import { usePrayerStatus } from '@/hooks/prayer/usePrayerStatus';

const MonthRoute = (): ReactElement => {
  const status = usePrayerStatus();
  return status ? <MonthTimetable status={status} /> : <Redirect href="/adhan" />;
};

export default MonthRoute;
