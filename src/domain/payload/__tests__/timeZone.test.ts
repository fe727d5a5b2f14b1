import { createNamedTimeZone } from '../calendar/timeZone';

const { DateTimeFormat } = Intl;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Asia/Kolkata', 5.5],
  ['Europe/Kyiv', 2],
])('%s resolves on a system that has only its former name', (zoneName, expectedHours) => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === zoneName) throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, options);
  });
  expect(createNamedTimeZone(zoneName)(Date.UTC(2027, 0, 15))).toBe(expectedHours * 3_600_000);
});
