import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CevsenReaderScreen } from '@/components/cevsen/CevsenReaderScreen';
import { useReadingStore } from '@/stores/readingStore';
import { createFakeDevice } from '@/test/fakeServer/fakeDevice';
import { renderWithServices } from '@/test/support/renderWithServices';

jest.mock('expo-router', () => jest.requireActual('@/test/fakes/expoRouter'));

beforeEach(() => jest.clearAllMocks());

const renderSection = async (props, roomSync = createFakeDevice().roomSync) => {
  renderWithServices(<CevsenReaderScreen {...props} />, { roomSync });
  await screen.findByText('Prepared by an AI model; not reviewed by a scholar.');
};

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('read alone', () => {
  test('a section shows Arabic, transliteration and meaning, and no "Mark done"', async () => {
    await renderSection({ sectionId: 2 });
    expect(screen.getByText('يَا سَيِّدَ السَّادَاتِ')).toBeOnTheScreen();
    expect(screen.getByText("Yâ seyyide's-sâdât")).toBeOnTheScreen();
    expect(screen.getByText('O Master of masters')).toBeOnTheScreen();
    expect(screen.queryByText('Mark done')).toBeNull();
  });

  test('the section and its bookmark are saved', async () => {
    await renderSection({ sectionId: 12 });
    pressButton('Add bookmark: Section 12');
    expect(useReadingStore.getState().cevsen).toEqual({ ref: '12', bookmarks: ['12'] });
  });

  test('section 100 leads to the closing prayer', async () => {
    await renderSection({ sectionId: 100 });
    pressButton('Next: Closing prayer');
    expect(router.setParams).toHaveBeenCalledWith({ section: 'closing' });
  });
});

describe('opened from a share', () => {
  const arrangeShare = async (indexes) => {
    const { roomSync, getView } = createFakeDevice();
    const { id: roomId } = await roomSync.createRoom({
      title: 'Weekly',
      type: 'cevsen',
      nickname: 'Ayşe',
    });
    roomSync.claimTasks(roomId, indexes);
    return { roomSync, roomId, getDoneCount: () => getView(roomId).progress.doneCount };
  };

  test('"Mark done" goes on to the next section of the member', async () => {
    const { roomSync, roomId, getDoneCount } = await arrangeShare([3, 8]);
    await renderSection({ sectionId: 3, roomId }, roomSync);
    pressButton('Mark done');
    expect(getDoneCount()).toBe(1);
    expect(router.setParams).toHaveBeenCalledWith({ section: '8' });
  });

  test('a double tap does not complete the next section too', async () => {
    const { roomSync, roomId, getDoneCount } = await arrangeShare([3, 8]);
    await renderSection({ sectionId: 3, roomId }, roomSync);
    pressButton('Mark done');
    screen.rerender(<CevsenReaderScreen sectionId={8} roomId={roomId} />);
    pressButton('Mark done');
    expect(getDoneCount()).toBe(1);
  });

  test('"Mark done" on the last section of the member goes back', async () => {
    const { roomSync, roomId } = await arrangeShare([3]);
    await renderSection({ sectionId: 3, roomId }, roomSync);
    pressButton('Mark done');
    expect(router.back).toHaveBeenCalledTimes(1);
  });

  test('the personal position is left alone', async () => {
    const { roomSync, roomId } = await arrangeShare([3]);
    await renderSection({ sectionId: 3, roomId }, roomSync);
    expect(useReadingStore.getState().cevsen.ref).toBeNull();
  });

  test('a section that the member does not hold is read-only', async () => {
    const { roomSync, roomId } = await arrangeShare([3]);
    await renderSection({ sectionId: 4, roomId }, roomSync);
    expect(
      screen.getByText('This is not your share, so it cannot be marked here.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Mark done')).toBeNull();
  });

  test('a closed room is read-only', async () => {
    const { roomSync, roomId } = await arrangeShare([3]);
    roomSync.closeRoom(roomId);
    await renderSection({ sectionId: 3, roomId }, roomSync);
    expect(screen.getByText('This room has ended. You can still read.')).toBeOnTheScreen();
  });
});
