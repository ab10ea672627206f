import { fireEvent, screen } from '@testing-library/react-native';

import { HistoryScreen } from '@/components/history/HistoryScreen';
import { recordCompletedTask, recordCount } from '@/stores/historyStore';
import { renderWithServices } from '@/test/support/renderWithServices';

jest.mock('expo-router', () => jest.requireActual('@/test/fakes/expoRouter'));
jest.useFakeTimers({ now: new Date(2027, 0, 15, 12) });

const renderHistory = async () => {
  recordCount({ date: '2027-01-15', duaId: 'subhanallah', amount: 33 });
  recordCount({ date: '2027-01-09', duaId: 'tevhid', amount: 1000 });
  recordCount({ date: '2027-01-08', duaId: undefined, amount: 5 });
  recordCount({ date: '2027-01-08', duaId: 'removed-from-the-pack', amount: 6 });
  recordCompletedTask('hatim', 1);
  renderWithServices(<HistoryScreen />);
  await screen.findByText('Other zikir');
};

test('a history whose only count was undone is empty', () => {
  recordCount({ date: '2027-01-15', duaId: 'tevhid', amount: 1 });
  recordCount({ date: '2027-01-15', duaId: 'tevhid', amount: -1 });

  renderWithServices(<HistoryScreen />);

  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});

test('the chart has a labelled bar for each of the last 7 days', async () => {
  await renderHistory();

  expect(screen.getAllByLabelText(/January: /)).toHaveLength(7);
  expect(screen.getByLabelText('9 January: 1,000')).toBeOnTheScreen();
  expect(screen.getByText('1,033')).toBeOnTheScreen();
});

test('30 days include the older counts', async () => {
  await renderHistory();

  fireEvent.press(screen.getByRole('tab', { name: 'Last 30 days' }));

  expect(screen.getByText('1,044')).toBeOnTheScreen();
});

test('the totals list completed tasks, then zikirs with the largest first', async () => {
  await renderHistory();

  expect(screen.root).toHaveTextContent(
    /Qur’an parts1Cevşen sections0.*La ilaha illallah1,000Subhanallah33Other zikir11/,
  );
});
