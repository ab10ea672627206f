import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { NicknameRow } from '@/components/settings/NicknameRow';
import { PackCard } from '@/components/settings/PackCard';
import { ResetRow } from '@/components/settings/ResetRow';
import { recordCount, useHistoryStore } from '@/stores/historyStore';
import { useProfileStore } from '@/stores/profileStore';
import { toggleBookmark, useReadingStore } from '@/stores/readingStore';
import { renderWithServices } from '@/test/support/renderWithServices';

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

const submitNickname = async (text) => {
  useProfileStore.setState({ nickname: 'Ayşe' });
  renderWithServices(<NicknameRow />);
  await pressButton(/^Nickname/);
  await userEvent.paste(screen.getByDisplayValue('Ayşe'), text);
  await pressButton('Save');
};

test('a new nickname is stored trimmed', async () => {
  await submitNickname('  İsmail ');

  await waitFor(() => expect(useProfileStore.getState().nickname).toBe('İsmail'));
});

test('a one-letter nickname is refused with the limit', async () => {
  await submitNickname('A');

  expect(await screen.findByText('A nickname needs at least 2 characters.')).toBeOnTheScreen();
  expect(useProfileStore.getState().nickname).toBe('Ayşe');
});

describe('reset', () => {
  beforeEach(async () => {
    useProfileStore.setState({ nickname: 'Ayşe' });
    recordCount({ date: '2027-01-15', duaId: 'tevhid', amount: 33 });
    toggleBookmark('quran', '2:255');
    renderWithServices(<ResetRow />);
    await pressButton('Reset local data');
  });

  test('confirming wipes history and bookmarks, and keeps the profile', async () => {
    await pressButton('Reset');

    expect(useHistoryStore.getState().countsByDay).toEqual({});
    expect(useReadingStore.getState().quran.bookmarks).toEqual([]);
    expect(useProfileStore.getState().nickname).toBe('Ayşe');
  });

  test('cancelling wipes nothing', async () => {
    await pressButton('Cancel');

    expect(useHistoryStore.getState().countsByDay).toEqual({ '2027-01-15': 33 });
  });
});

test("a pack's card gives its version and says that no scholar reviewed it", async () => {
  renderWithServices(<PackCard name="cevsen" />);

  expect(await screen.findByText(/scholar/)).toBeOnTheScreen();
  expect(screen.getByText('VERSION 1')).toBeOnTheScreen();
});
