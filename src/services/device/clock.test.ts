import { createDeviceClock, toEpochMilliseconds, toLocalDateTime } from './clock';

const { DateTimeFormat } = Intl;

function setDeviceTimeZone(timeZone) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, timeZone }));
}

function setFormatterOutput(text) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => ({ format: () => text }));
}

afterEach(() => jest.restoreAllMocks());

it('follows a time zone change between two calls', () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-04T11:05:09Z'));
  const clock = createDeviceClock();

  setDeviceTimeZone('Pacific/Auckland');
  expect(clock.getLocalDateTime()).toEqual({ date: '2027-01-05', hour: 0, minute: 5, second: 9 });
  setDeviceTimeZone('Pacific/Honolulu');
  expect(clock.getLocalDateTime()).toEqual({ date: '2027-01-04', hour: 1, minute: 5, second: 9 });
});

it.each([
  ['01/04/2027, 23:05:09', 23],
  ['01/04/2027, 24:05:09', 0],
  ['1/4/2027 at 0:05:09', 0],
  ['01/04/2027, 12:05:09 AM', 0],
  ['01/04/2027, 12:05:09\u202fPM', 12],
  ['01/04/2027, 11:05:09\u202fPM', 23],
])('reads the formatter output %j as hour %i', (text, hour) => {
  setFormatterOutput(text);
  expect(toLocalDateTime(0)).toEqual({ date: '2027-01-04', hour, minute: 5, second: 9 });
});

it('throws on formatter output that it cannot read', () => {
  setFormatterOutput('Monday');
  expect(() => toLocalDateTime(0)).toThrow('"Monday"');
});

it.each([
  ['Asia/Kathmandu', '2027-01-04', 19, '2027-01-04T13:45:00.000Z'],
  ['America/New_York', '2027-03-14', 1, '2027-03-14T06:30:00.000Z'],
  ['America/New_York', '2027-03-14', 2, '2027-03-14T07:30:00.000Z'],
  ['America/New_York', '2027-03-14', 4, '2027-03-14T08:30:00.000Z'],
  ['Europe/Berlin', '2027-03-28', 2, '2027-03-28T01:30:00.000Z'],
  ['Pacific/Auckland', '2027-04-03', 19, '2027-04-03T06:30:00.000Z'],
])('converts the wall-clock time %s %s %i:30 to its instant', (timeZone, date, hour, expectedInstant) => {
  setDeviceTimeZone(timeZone);
  const instant = toEpochMilliseconds({ date, hour, minute: 30, second: 0 });
  expect(new Date(instant).toISOString()).toBe(expectedInstant);
});
