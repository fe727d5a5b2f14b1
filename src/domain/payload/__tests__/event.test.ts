import fc from 'fast-check';

import { parsePayload } from '../parsePayload';

const createBlock = (name, ...lines) => [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
const parseEventLines = (...lines) => parsePayload(createBlock('VEVENT', ...lines));
const createObservance = (start, offsetFrom, offsetTo, rule = '') =>
  createBlock('STANDARD', `DTSTART:${start}`, `TZOFFSETFROM:${offsetFrom}`, `TZOFFSETTO:${offsetTo}`, rule);

function getStartInEmbeddedZone(observances, localTime) {
  const event = createBlock('VEVENT', `DTSTART;TZID="(UTC+01:00) A, B":${localTime}`);
  const zone = createBlock('VTIMEZONE', 'TZID:(UTC+01:00) A\\, B', ...observances);
  return parsePayload(createBlock('VCALENDAR', event, zone)).fields.start;
}

test.each([
  ['DTSTART:20280229T0930', '2028-02-29T09:30:00'],
  ['dtstart:20280229t093000z', '2028-02-29T09:30:00Z'],
  ['DTSTART:2028-02-29T09:30:00.000+05:30', '2028-02-29T04:00:00Z'],
  ['DTSTART;TZID=Asia/Kathmandu:20280101T000000', '2027-12-31T18:15:00Z'],
  ['DTSTART;TZID=Europe/London:20280101T000000', '2028-01-01T00:00:00Z'],
  ['DTSTART;TZID=Asia/Tokyo:20280101T000000Z', '2028-01-01T00:00:00Z'],
  ['DTSTART;VALUE=DATE-TIME;TZID=/vendor.example/1/Europe/Paris:20280701T120000', '2028-07-01T10:00:00Z'],
  ['DTSTART;TZID="GMT-03:30":20280701T120000', '2028-07-01T15:30:00Z'],
  ['DTSTART;TZID=GMT+05:30:20280701T120000', '2028-07-01T06:30:00Z'],
  ['DTSTART;TZID=UTC+01:20280701T120000', '2028-07-01T11:00:00Z'],
  ['DTSTART;TZID=Unknown Zone:20280701T120000', '2028-07-01T12:00:00'],
  // A repeated and a skipped local time.
  ['DTSTART;TZID=America/New_York:20071104T013000', '2007-11-04T05:30:00Z'],
  ['DTSTART;TZID=America/New_York:20070311T023000', '2007-03-11T07:30:00Z'],
])('reads %s', (line, start) => {
  expect(parseEventLines(line).fields).toMatchObject({ start, end: '', allDay: false });
});

test.each([
  ['DTSTART;VALUE=DATE:20280228T000000', '', '2028-02-29'],
  ['DTSTART:20280228', '', '2028-02-29'],
  ['DTSTART:20280228', 'DTEND:20280201', '2028-02-29'],
  ['DTSTART:20280228', 'DTEND:20280229T235959', '2028-03-01'],
  ['DTSTART;TZID=Asia/Tokyo;VALUE=DATE:20280228', 'DURATION:P1W', '2028-03-06'],
  ['DTSTART:20280228T230000', 'DURATION:P1DT1H30S', '2028-03-01T00:00:30'],
  ['DTSTART:20280228T230000Z', 'DTEND:20280228T220000Z', ''],
  ['DTSTART:20280228T230000Z', 'DURATION:P99999999999999999999W', ''],
  ['DTSTART;TZID=Europe/Berlin:20280325T120000', 'DURATION:P1D', '2028-03-26T10:00:00Z'],
  ['DTSTART;TZID=Europe/Berlin:20280325T120000', 'DURATION:PT24H', '2028-03-26T11:00:00Z'],
  ['DTSTART;TZID=Europe/Berlin:20280325T120000', 'DTEND:20280325T130000', '2028-03-25T12:00:00Z'],
  [
    'DTSTART;TZID=Asia/Tokyo:20280105T120000',
    'DTEND;TZID=Europe/Paris:20280105T110000',
    '2028-01-05T10:00:00Z',
  ],
])('computes the end of %s with %j', (startLine, endLine, end) => {
  expect(parseEventLines(startLine, endLine).fields.end).toBe(end);
});

test('reads only the properties of the first event', () => {
  const alarm = createBlock('VALARM', 'DESCRIPTION:Alarm', 'DURATION:PT5M');
  const first = createBlock('VEVENT', alarm, 'SUMMARY;LANGUAGE=en:A\\, b', 'DTSTART:20280101T100000');
  const second = createBlock('VEVENT', 'LOCATION:Hall', 'DTSTART:20290101');
  expect(parsePayload(createBlock('VCALENDAR', 'DESCRIPTION:Calendar', first, second)).fields).toEqual({
    title: 'A, b',
    start: '2028-01-01T10:00:00',
    end: '',
    allDay: false,
    location: '',
    description: '',
  });
});

test.each(['SUMMARY:No start', 'DTSTART:20270229', 'DTSTART:20271301', 'DTSTART:20270101T250000'])(
  'keeps an event with %s as text',
  (line) => {
    expect(parseEventLines(line).type).toBe('text');
  },
);

describe('VTIMEZONE', () => {
  const RULE = 'RRULE:FREQ=YEARLY;BYMONTH=';
  const OBSERVANCES_BY_ZONE = {
    'Europe/Berlin': [
      createObservance('16010101T030000', '+0200', '+0100', `${RULE}10;BYDAY=-1SU`),
      createObservance('16010101T020000', '+0100', '+0200', `${RULE}3;BYDAY=SU;BYSETPOS=-1`),
    ],
    'America/New_York': [
      createObservance('19870405T020000', '-0500', '-0400', `${RULE}4;BYDAY=1SU;COUNT=20`),
      createObservance('19671029T020000', '-0400', '-0500', `${RULE}10;BYDAY=-1SU;UNTIL=20061029T060000Z`),
      createObservance(
        '20070311T020000',
        '-0500',
        '-0400',
        `${RULE}3;BYDAY=SU;BYMONTHDAY=8,9,10,11,12,13,14`,
      ),
      createObservance('20071104T020000', '-0400', '-0500', `${RULE}11;BYDAY=1SU`),
    ],
    'Australia/Sydney': [
      createObservance('20080406T030000', '+1100', '+1000', `${RULE}4;BYDAY=1SU`),
      createObservance('20081005T020000', '+1000', '+1100', `${RULE}10;BYDAY=1SU`),
    ],
  };

  test.each(Object.entries(OBSERVANCES_BY_ZONE))(
    'agrees with the IANA rules of %s on Sundays',
    (name, observances) => {
      fc.assert(
        fc.property(fc.nat(800), fc.nat(8), (weekIndex, halfHourIndex) => {
          const date = new Date(Date.UTC(2009, 0, 4 + weekIndex * 7, 0, halfHourIndex * 30));
          const localTime = date.toISOString().slice(0, 19).replace(/[-:]/g, '');
          const expectedStart = parseEventLines(`DTSTART;TZID=${name}:${localTime}`).fields.start;
          expect(getStartInEmbeddedZone(observances, localTime)).toBe(expectedStart);
        }),
        // The examples are 02:30 on each of the zones' transition days in 2009.
        { seed: 1, numRuns: 150, examples: [9, 12, 13, 39, 42, 43].map((weekIndex) => [weekIndex, 5]) },
      );
    },
  );

  test.each([
    ['20260701T120000', '2026-07-01T11:00:00Z'],
    ['20280101T120000', '2028-01-01T11:00:00Z'],
    ['20290701T120000', '2029-07-01T10:00:00Z'],
  ])('applies RDATE onsets to %s', (localTime, expectedStart) => {
    const observances = [
      createObservance('20270328T020000', '+0100', '+0200', 'RDATE:20280326T020000,20290325T020000'),
      createObservance('20271031T030000', '+0200', '+0100', 'RDATE:20281029T030000'),
    ];
    expect(getStartInEmbeddedZone(observances, localTime)).toBe(expectedStart);
  });
});
