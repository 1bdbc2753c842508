import { formatReminderTime, shiftReminderTime } from './reminder-time';

it.each([
  ['19:00', 5, '19:05'],
  ['10:00', -5, '09:55'],
  ['23:30', 60, '00:30'],
  ['00:00', -5, '23:55'],
])('shifts %s by %i minutes to %s', (reminderTime, minuteCount, expectedTime) => {
  expect(shiftReminderTime(reminderTime, minuteCount)).toBe(expectedTime);
});

it('formats a time without the leading zero', () => {
  expect(formatReminderTime('07:05')).toBe('7:05');
});
