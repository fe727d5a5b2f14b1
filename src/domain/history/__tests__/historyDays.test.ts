import dayjs from 'dayjs';

import { listCalendarWeeks, selectRangeDay } from '../calendarDays';
import { groupScansByDay } from '../groupScansByDay';

it('starts a new group at local midnight', () => {
  const localTimes = ['2027-03-28T23:59:59.999', '2027-03-28T00:00:00.000', '2027-03-27T23:59:59.999'];
  const items = groupScansByDay(
    localTimes.map((time) => ({ id: time, createdAt: new Date(time).toISOString() })),
  );
  expect(items).toMatchObject([
    { kind: 'day', dayStart: new Date(2027, 2, 28).toISOString() },
    { key: localTimes[0], isFirstOfDay: true, isLastOfDay: false },
    { key: localTimes[1], isFirstOfDay: false, isLastOfDay: true },
    { kind: 'day', dayStart: new Date(2027, 2, 27).toISOString() },
    { key: localTimes[2], isFirstOfDay: true, isLastOfDay: true },
  ]);
});

it.each([
  ['2027-01-31', 31],
  ['2028-02-10', 29],
  ['2027-05-01', 31],
])('lists every day of the month of %s under its weekday', (day, expectedDayCount) => {
  const weeks = listCalendarWeeks(dayjs(day), 0);
  expect(weeks.flat().filter((date) => date.isSame(day, 'month'))).toHaveLength(expectedDayCount);
  for (const week of weeks) expect(week.map((date) => date.day())).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

it('selects a range in either order and restarts on the third day', () => {
  const range = selectRangeDay(selectRangeDay(null, '2027-03-09'), '2027-02-20');
  expect(range).toEqual({ firstDay: '2027-02-20', lastDay: '2027-03-09' });
  expect(selectRangeDay(range, '2027-03-01')).toEqual({ firstDay: '2027-03-01', lastDay: '2027-03-01' });
});

test('weeks start on the given weekday', () => {
  expect(listCalendarWeeks(dayjs('2027-08-15'), 1)[0][0].format('YYYY-MM-DD')).toBe('2027-07-26');
});
