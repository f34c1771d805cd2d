import * as fc from 'fast-check';
import { encodeLocalTimestamp, getLocalTimestamp, resolveLocalTimestamp } from '../../src/domain/localTimestamps';

test.each([
  ['a winter time', '2027-01-17', '09:00', 'Europe/Berlin', '2027-01-17T08:00:00Z'],
  ['a skipped time to an hour later', '2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30:00Z'],
  ['a repeated time to its first occurrence', '2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30:00Z'],
  ['a time after a half-hour change', '2027-10-03', '09:00', 'Australia/Lord_Howe', '2027-10-02T22:00:00Z'],
  ['midnight at UTC+14', '2027-01-17', '00:00', 'Pacific/Kiritimati', '2027-01-16T10:00:00Z'],
])('resolves %s', (_, date, time, timeZone, expectedInstant) => {
  expect(resolveLocalTimestamp(encodeLocalTimestamp({ date, time }), timeZone)).toBe(Date.parse(expectedInstant));
});

test('resolves every time that a clock shows to an instant at which it shows that time', () => {
  const instants = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2029-01-01') });
  const timeZones = fc.constantFrom('America/Santiago', 'Asia/Kathmandu', 'Pacific/Chatham', 'America/Adak');

  const property = fc.property(instants, timeZones, (instant, timeZone) => {
    const localTimestamp = getLocalTimestamp(instant, timeZone);
    expect(getLocalTimestamp(resolveLocalTimestamp(localTimestamp, timeZone), timeZone)).toBe(localTimestamp);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
