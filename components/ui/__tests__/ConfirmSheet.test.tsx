import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { renderWithServices } from '@/test/support/renderWithServices';

const renderOpenSheet = () => {
  const onConfirm = jest.fn();
  const Owner = () => {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <ConfirmSheet
        isOpen={isOpen}
        title="Close room?"
        message="This is final."
        confirmLabel="Close room"
        onConfirm={onConfirm}
        onClose={() => setIsOpen(false)}
      />
    );
  };
  renderWithServices(<Owner />);
  return onConfirm;
};

test('confirming runs the action once and closes the sheet', async () => {
  const onConfirm = renderOpenSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Close room' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('This is final.')).toBeNull();
});

test("Android's back button closes the sheet without running the action", () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onConfirm = renderOpenSheet();
  const [, pressBack] = addEventListener.mock.lastCall;

  act(() => void pressBack());

  expect(onConfirm).not.toHaveBeenCalled();
  expect(screen.queryByText('This is final.')).toBeNull();
});
