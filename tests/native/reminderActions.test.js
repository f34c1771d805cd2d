import fs from 'node:fs';
import path from 'node:path';
import { buildReminderSchedule, SNOOZE_DURATION_MS } from '../../src/domain/reminderSchedule';

function readSwiftSource(name) {
  return fs.readFileSync(path.join(__dirname, `../../modules/reminder-actions/ios/${name}.swift`), 'utf8');
}

test('encodes the action fields that JavaScript reads', () => {
  const fieldNames = readSwiftSource('ReminderActionQueue').match(/(?<=^ {2}let )\w+/gm);

  expect(fieldNames).toEqual(['id', 'type', 'entryId', 'notificationId', 'deliveredAt', 'actedAt']);
});

test('gives a native snooze the identifier that the schedule uses', () => {
  const entry = { id: '\\(entryId)', dueOn: '2027-01-17', reminderPlan: 'none', snoozedUntil: 1 };
  const [snooze] = buildReminderSchedule([entry], { now: 0, timeZone: 'UTC' }).upcoming;

  expect(readSwiftSource('ReminderActionHandler')).toContain(`identifier: "${snooze.id}"`);
});

test('gives a native snooze the duration that the schedule uses', () => {
  const [, secondsLiteral] = readSwiftSource('ReminderActionHandler').match(/TimeInterval = ([\d_]+)/);

  expect(Number(secondsLiteral.replaceAll('_', '')) * 1000).toBe(SNOOZE_DURATION_MS);
});
