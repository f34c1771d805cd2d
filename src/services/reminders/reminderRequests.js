import { getWallClock } from '../../domain/calendarDates';
import { formatDate } from '../../domain/dateFormats';
import { hasCustomTitle } from '../../domain/entries';
import { resolveLocalTimestamp } from '../../domain/localTimestamps';
import { i18n } from '../../locales/i18n';
import { formatSubject } from '../entryText';

function getTiming({ isSnooze, dayOffset }) {
  if (isSnooze) return 'snoozed';
  if (dayOffset < 0) return 'tomorrow';
  return dayOffset === 0 ? 'today' : 'overdue';
}

function buildContent(reminder, locale) {
  const { entry } = reminder;
  const date = formatDate(entry.dueOn, { locale, style: 'long', today: entry.dueOn });
  const formatBody = (timing) => i18n.t(`reminders.body.${entry.direction}.${entry.kind}.${timing}`, { date });
  const body = formatBody(getTiming(reminder));
  return {
    title: [entry.personName, formatSubject(entry, locale)].filter(Boolean).join(' · '),
    subtitle: entry.kind === 'money' && hasCustomTitle(entry) ? entry.title : null,
    body: reminder.isLastBeforeGap ? `${body}\n${i18n.t('reminders.openToContinue')}` : body,
    // The iOS delegate snoozes without JavaScript, and "due today" would be wrong a day later.
    snoozeBody: formatBody('snoozed'),
  };
}

/** Builds the argument of `notifications.schedule`. A snooze has no `wallClock`, because it is a fixed instant. */
export function buildReminderRequest(reminder, { locale, timeZone }) {
  const { id, entry, isSnooze, localTimestamp } = reminder;
  const fireAt = isSnooze ? entry.snoozedUntil : resolveLocalTimestamp(localTimestamp, timeZone);
  return {
    id,
    entryId: entry.id,
    entryKind: entry.kind,
    dueOn: entry.dueOn,
    fireAt,
    wallClock: isSnooze ? null : getWallClock(fireAt, timeZone),
    ...buildContent(reminder, locale),
  };
}

/** Serializes every input of `buildReminderRequest`, so that an unchanged request is detected without formatting it. */
export function getRequestSignature({ entry, isSnooze, localTimestamp, isLastBeforeGap }, { locale, timeZone }) {
  const { personName, direction, kind, title, quantity, remainingMinor, currency, dueOn } = entry;
  const contentInputs = [personName, direction, kind, title, quantity, remainingMinor, currency, dueOn];
  const triggerInputs = isSnooze ? [entry.snoozedUntil] : [localTimestamp, timeZone];
  return JSON.stringify([...contentInputs, isLastBeforeGap, locale, ...triggerInputs]);
}
