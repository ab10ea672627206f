import { screen, userEvent } from '@testing-library/react-native';

import { DuaDateField } from '@/components/rooms/duaDate/DuaDateField';
import { renderWithServices } from '@/test/support/renderWithServices';

const renderField = (value) => {
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 12) });
  const onChange = jest.fn();
  renderWithServices(<DuaDateField value={value} onChange={onChange} />);
  return onChange;
};

test('a day of the next month is reported as a date key', async () => {
  const onChange = renderField(null);

  await userEvent.press(screen.getByLabelText(/^Dua date/));
  await userEvent.press(screen.getByLabelText('Next month'));
  await userEvent.press(screen.getByLabelText('Monday, 8 February'));

  expect(onChange).toHaveBeenCalledWith('2027-02-08');
});

test('today is the earliest choice', async () => {
  renderField(null);

  await userEvent.press(screen.getByLabelText(/^Dua date/));

  expect(screen.getByLabelText('Friday, 15 January')).toBeEnabled();
  expect(screen.getByLabelText('Thursday, 14 January')).toBeDisabled();
  expect(screen.getByLabelText('Previous month')).toBeDisabled();
});

test('a chosen date can be removed', async () => {
  const onChange = renderField('2027-01-21');

  await userEvent.press(screen.getByLabelText('Remove the date'));

  expect(onChange).toHaveBeenCalledWith(null);
});
