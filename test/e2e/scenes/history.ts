import { listRecentDates } from '@/lib/history/recentDates';

const PATH = '/(tabs)/(home)/history';
const DAILY_COUNTS = [330, 99, 0, 1250, 540, 99, 700, 412, 0, 2100, 875];

const history = {
  countsByDay: Object.fromEntries(
    listRecentDates('2027-01-15', 30).map((date, index) => [
      date,
      DAILY_COUNTS[index % DAILY_COUNTS.length],
    ]),
  ),
  totalsByZikir: { tevhid: 12400, subhanallah: 3267, 'salat-i-tefriciye': 444, other: 129 },
  completedTaskCounts: { hatim: 7, cevsen: 23 },
};

const openWeek = async (openDevice) => {
  const time = '2027-01-15T16:42:00+03:00';
  const device = await openDevice({ path: PATH, time, stores: { history } });
  await device.getText(device.t('history.otherZikir')).waitFor();
  return device;
};

export const scenes = {
  week: openWeek,
  month: async (openDevice) => {
    const device = await openWeek(openDevice);
    await device.getText(device.t('history.lastDays', { dayCount: 30 })).click();
    return device;
  },
  empty: async (openDevice) => {
    const device = await openDevice({ path: PATH });
    await device.getText(device.t('history.empty.title')).waitFor();
    return device;
  },
};
