import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DuaCatalogue } from '@/components/duas/DuaCatalogue';
import { DuaScreen } from '@/components/duas/DuaScreen';
import { createFakeContentLibrary } from '@/test/fakes/contentLibrary';
import { renderWithServices } from '@/test/support/renderWithServices';

jest.mock('expo-router', () => jest.requireActual('@/test/fakes/expoRouter'));

const MEDICAL_NOTE = /do not replace medical treatment/;

const searchFor = async (query) => {
  renderWithServices(<DuaCatalogue />);
  await screen.findByText('Daily life');
  fireEvent.changeText(screen.getByLabelText('Search duas'), query);
};

describe('the catalogue', () => {
  it('pins the medical note above the well-being duas', async () => {
    renderWithServices(<DuaCatalogue category="well-being" />);

    expect(await screen.findByText('Prayer for healing')).toBeOnTheScreen();
    expect(screen.getByText(MEDICAL_NOTE)).toBeOnTheScreen();
  });

  it('shows no medical note in another category', async () => {
    renderWithServices(<DuaCatalogue category="hatim" />);

    expect(await screen.findByText('A short completion prayer')).toBeOnTheScreen();
    expect(screen.queryByText(MEDICAL_NOTE)).toBeNull();
  });

  it('opens a dua that a search found', async () => {
    await searchFor('tefriciye');

    await userEvent.press(await screen.findByText('Salat al-Tafrijiyya'));

    expect(router.push).toHaveBeenLastCalledWith('/dua/salat-i-tefriciye');
  });

  it('says when a search finds nothing', async () => {
    await searchFor('zzzz');

    expect(await screen.findByText('No dua found')).toBeOnTheScreen();
  });

  it('offers a retry when the pack cannot be read', async () => {
    const content = createFakeContentLibrary();
    jest.spyOn(content, 'loadPack').mockRejectedValueOnce(new Error('Read failed'));
    renderWithServices(<DuaCatalogue />, { content });

    await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Daily life')).toBeOnTheScreen();
  });
});

describe('a dua', () => {
  it('offers a room when it is a group zikir', async () => {
    renderWithServices(<DuaScreen duaId="tevhid" />);

    await userEvent.press(await screen.findByRole('button', { name: 'Start a room' }));

    expect(router.navigate).toHaveBeenCalledWith('/rooms/create?duaId=tevhid', {
      withAnchor: true,
    });
  });

  it('shows the medical note and no room when it is a well-being dua', async () => {
    renderWithServices(<DuaScreen duaId="sifa-duasi" />);

    expect(await screen.findByText(MEDICAL_NOTE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start a room' })).toBeNull();
  });

  it('says when its id is not in the catalogue', async () => {
    renderWithServices(<DuaScreen duaId="unknown" />);

    expect(await screen.findByText('This dua is not in the catalogue')).toBeOnTheScreen();
  });
});
