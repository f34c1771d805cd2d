import { getWallClock } from '../../src/domain/calendarDates';
import { formatDate, formatTime } from '../../src/domain/dateFormats';
import { getDueGroup, getPresetDueDate, groupByDueSection } from '../../src/domain/dueDates';

test.each([
  ['2027-01-09', 'overdue'],
  ['2027-01-10', 'today'],
  ['2027-01-11', 'upcoming'],
  [null, 'undated'],
])('groups dueOn %s as %s on 10 January', (dueOn, expected) => {
  expect(getDueGroup(dueOn, '2027-01-10')).toBe(expected);
});

test.each([
  ['none', '2027-01-10', null],
  ['oneWeek', '2027-12-28', '2028-01-04'],
  ['twoWeeks', '2027-03-20', '2027-04-03'],
  ['oneMonth', '2027-01-31', '2027-02-28'],
  ['oneMonth', '2028-01-31', '2028-02-29'],
])('resolves preset %s from %s to %s', (preset, baseDate, expected) => {
  expect(getPresetDueDate(preset, baseDate)).toBe(expected);
});

test('splits upcoming entries after day 14', () => {
  const entries = [{ dueOn: '2027-01-24' }, { dueOn: '2027-01-25' }];

  expect(groupByDueSection(entries, '2027-01-10')).toEqual([
    { section: 'upcoming', entries: [{ dueOn: '2027-01-24' }] },
    { section: 'later', entries: [{ dueOn: '2027-01-25' }] },
  ]);
});

test.each([
  ['Europe/Berlin', { date: '2027-01-11', time: '00:30' }],
  ['America/Los_Angeles', { date: '2027-01-10', time: '15:30' }],
  ['Asia/Kathmandu', { date: '2027-01-11', time: '05:15' }],
])('reads the wall clock in %s', (timeZone, expected) => {
  expect(getWallClock(Date.parse('2027-01-10T23:30:00Z'), timeZone)).toEqual(expected);
});

test.each([
  ['2027-01-17', 'en-US', 'Jan 17'],
  ['2027-01-17', 'de-DE', '17. Jan.'],
  ['2026-12-12', 'en-GB', '12 Dec'],
  ['2026-08-01', 'en-GB', '1 Aug 2026'],
  ['2025-06-01', 'en-GB', '1 Jun 2025'],
])('formats %s in %s as %s', (date, locale, expected) => {
  expect(formatDate(date, { locale, today: '2027-01-10' })).toBe(expected);
});

test('formats a time on the 24-hour clock of the device in a 12-hour locale', () => {
  expect(formatTime('18:05', { locale: 'en-US', uses24HourClock: true })).toBe('18:05');
});
