import { fireEvent, screen } from '@testing-library/react-native';

import { MonthTimetable } from '@/components/prayer/MonthTimetable';
import { getPrayerStatus } from '@/lib/prayer/prayerStatus';
import { getBundledCity } from '@/test/support/cities';
import { renderWithServices } from '@/test/support/renderWithServices';

const renderJanuary = () => {
  const city = getBundledCity('İstanbul');
  const status = getPrayerStatus(city, 'diyanet', Date.parse('2027-01-15T12:00Z'));
  renderWithServices(<MonthTimetable status={{ ...status, city, method: 'diyanet' }} />);
};

describe('MonthTimetable', () => {
  it("marks today's row and reads out its six times", () => {
    renderJanuary();
    expect(screen.getByLabelText(/^Today/)).toHaveAccessibleName(
      'Today, Friday, 15 January, Fajr 06:50, Sunrise 08:20, Dhuhr 13:18, Asr 15:44, Maghrib 18:06, Isha 19:31',
    );
  });

  it('steps to the next month, with its religious days', () => {
    renderJanuary();
    fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
    expect(screen.getAllByLabelText(/February, .*Fajr/)).toHaveLength(28);
    expect(screen.getByLabelText(/^Monday, 8 February, Ramadan begins/)).toBeOnTheScreen();
  });
});
