import { fireEvent, render, screen } from '@testing-library/react-native';
import MonthCalendar from '../src/components/form/MonthCalendar';

test('the calendar marks a range, turns the month and gives the day that is tapped', () => {
  const onPick = jest.fn();
  render(<MonthCalendar month="2027-03-29" from="2027-03-29" to="2027-03-31" onPick={onPick} />);
  expect(screen.getAllByRole('button', { name: /, chosen$/ })).toHaveLength(3);
  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
  fireEvent.press(screen.getByRole('button', { name: 'Thursday 1 April 2027' }));
  expect(onPick).toHaveBeenCalledWith('2027-04-01');
});
