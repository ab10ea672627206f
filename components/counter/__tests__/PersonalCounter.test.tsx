import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { PersonalCounter } from '@/components/counter/PersonalCounter';
import * as textModule from '@/components/ui/Text';
import { useHistoryStore } from '@/stores/historyStore';
import { renderWithServices } from '@/test/support/renderWithServices';

jest.mock('expo-router', () => jest.requireActual('@/test/fakes/expoRouter'));

const getButton = (name) => screen.getByRole('button', { name });
const pressButton = (name) => userEvent.press(getButton(name));

const renderCounter = async (params = {}) => {
  const services = renderWithServices(<PersonalCounter params={params} />);
  await screen.findByRole('button', { name: /^Count\./ });
  return services;
};

const tapCounter = (tapCount) => {
  const button = getButton(/^Count\./);
  for (let index = 0; index < tapCount; index += 1) fireEvent.press(button);
};

const addAmount = async (text) => {
  await pressButton('Add amount');
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
  await pressButton('Add');
};

afterEach(() => jest.restoreAllMocks());

test('200 taps between two renders count 200', async () => {
  await renderCounter({ target: 500 });

  act(() => tapCounter(200));

  expect(getButton('Count. 200 of 500')).toBeOnTheScreen();
  expect(useHistoryStore.getState().totalsByZikir).toEqual({ subhanallah: 200 });
});

test('taps re-render only the texts inside the ring', async () => {
  const renderText = jest.spyOn(textModule, 'Text');
  await renderCounter({ target: 500 });
  tapCounter(1);
  renderText.mockClear();

  tapCounter(199);

  const renderedTexts = renderText.mock.calls.map(([{ children }]) => children);
  expect(renderedTexts).toHaveLength(398);
  expect(renderedTexts.filter((text) => !/^(\d+|of 500)$/.test(text))).toEqual([]);
});

test('a tap on the text counts', async () => {
  await renderCounter();

  await userEvent.press(screen.getByText('Sübhânallah'));

  expect(getButton('Count. 1 of 33')).toBeOnTheScreen();
});

test('the target has its own haptic and is announced', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { haptics } = await renderCounter({ target: 3 });

  tapCounter(4);

  expect(haptics.playCount).toHaveBeenCalledTimes(3);
  expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  expect(announce).toHaveBeenLastCalledWith('Target reached');
});

test('an amount is accepted with a thousands separator, and undone as one step', async () => {
  await renderCounter();

  await addAmount('1.000');
  expect(getButton('Count. 1,000 of 33')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(getButton('Count. 0 of 33')).toBeOnTheScreen();
  expect(getButton('Undo')).toBeDisabled();
});

test('an invalid amount is explained and adds nothing', async () => {
  await renderCounter();

  await addAmount('1.5');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a whole number/);
  expect(useHistoryStore.getState().totalsByZikir).toEqual({});
});

test('Reset asks before it returns the count to 0', async () => {
  await renderCounter();
  tapCounter(5);

  await pressButton('Reset');
  expect(screen.getByLabelText('Count. 5 of 33')).toBeOnTheScreen();
  await userEvent.press(screen.getAllByRole('button', { name: 'Reset' }).at(-1));

  expect(getButton('Count. 0 of 33')).toBeOnTheScreen();
});

test('each dua keeps its own count', async () => {
  const chooseDua = async (query, name) => {
    await pressButton('Counter options');
    await pressButton(/^Dua or zikir/);
    fireEvent.changeText(screen.getByLabelText('Search duas'), query);
    await userEvent.press(screen.getAllByRole('radio', { name })[0]);
  };
  await renderCounter();
  tapCounter(5);

  await chooseDua('tevhid', /La ilaha illallah/);
  expect(getButton('Count. 0 of 100')).toBeOnTheScreen();
  await chooseDua('subhanallah', /Subhanallah/);

  expect(getButton('Count. 5 of 33')).toBeOnTheScreen();
});

test('the chosen target and the last dua are there when the counter opens again', async () => {
  await renderCounter({ duaId: 'salavat', target: 7 });
  await pressButton('Counter options');
  await pressButton(/^Target/);
  await pressButton('500');
  await pressButton('Save');
  screen.unmount();

  await renderCounter();

  expect(getButton('Count. 0 of 500')).toBeOnTheScreen();
});

test('a well-being dua shows the medical note', async () => {
  await renderCounter({ duaId: 'sifa-duasi' });

  expect(screen.getByText('Does not replace medical treatment.')).toBeOnTheScreen();
});
