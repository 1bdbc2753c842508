declare function setTimeZone(timeZone: string): void;

/** Each zone with its `getTimezoneOffset()` in January 2018. São Paulo then began DST at midnight. */
const TIME_ZONES = [
  ['UTC', 0],
  ['America/Los_Angeles', 480],
  ['America/Sao_Paulo', 120],
  ['Europe/Berlin', -60],
  ['Australia/Sydney', -660],
] as const;

/** Declares the tests once per time zone. The test file must select time-zone-environment.js. */
export function describeInEachTimeZone(declareTests: () => void) {
  describe.each(TIME_ZONES)('in %s', (timeZone, offsetMinutes) => {
    beforeAll(() => setTimeZone(timeZone));

    it('runs with the UTC offset of the zone', () => {
      expect(new Date('2018-01-15T12:00:00Z').getTimezoneOffset()).toBe(offsetMinutes);
    });

    declareTests();
  });
}
