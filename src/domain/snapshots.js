import { countDaysBetween } from './calendarDates';
import { getDecimalPlaces } from './currencies';
import { getDueGroup } from './dueDates';
import { hasCustomTitle } from './entries';
import { getInitials } from './text';

// Swift decodes these snapshots: WidgetSnapshot.swift and ShortcutSnapshot.swift. Both hold due dates, not counts, so
// they stay correct after midnight without the app running.

export const WIDGET_PRIVACY_MODES = ['counts_only', 'initials', 'full'];

export const WIDGET_ROW_COUNT = 3;

/** Any unknown `privacyMode` gets the strictest redaction. */
function getRowTexts(entry, { privacyMode, labels, describeSubject }) {
  const direction = labels[entry.direction];
  const kind = labels[entry.kind];
  if (privacyMode === 'full') {
    const subject = describeSubject(entry);
    return { label: entry.personName, detail: subject, summary: `${entry.personName}, ${direction}, ${subject}` };
  }
  if (privacyMode === 'initials') {
    const initials = getInitials(entry.personName);
    return { label: initials, detail: `${direction} · ${kind}`, summary: `${initials}, ${direction}, ${kind}` };
  }
  return { label: direction, detail: kind, summary: `${direction}, ${kind}` };
}

/**
 * Builds everything that a widget may know about `openEntries`, which must be in due date order. `options.labels` has
 * the text for each direction and kind, and `options.describeSubject(entry)` returns an entry's amount or item.
 */
export function buildWidgetSnapshot(openEntries, options) {
  const entries = openEntries
    .filter((entry) => entry.dueOn !== null)
    .map((entry) => {
      const { id, dueOn, direction, kind } = entry;
      return { id, dueOn, direction, kind, ...getRowTexts(entry, options) };
    });
  return { entries };
}

/** Returns what the widgets show on `today`. `daysUntilDue` is negative for an overdue entry. */
export function getWidgetContent({ entries }, today) {
  const countDueGroup = (group) => entries.filter(({ dueOn }) => getDueGroup(dueOn, today) === group).length;
  return {
    overdueCount: countDueGroup('overdue'),
    dueTodayCount: countDueGroup('today'),
    rows: entries
      .slice(0, WIDGET_ROW_COUNT)
      .map((entry) => ({ ...entry, daysUntilDue: countDaysBetween(today, entry.dueOn) })),
  };
}

function getRemainingAmount({ kind, remainingMinor, currency }) {
  if (kind === 'item') return null;
  return { amountMinor: remainingMinor, currency, decimalPlaces: getDecimalPlaces(currency) };
}

/** Builds the unredacted snapshot for App Intents. It has no totals, because Swift first drops queued completions. */
export function buildShortcutSnapshot(openEntries, people) {
  return {
    people: people.map(({ id, name }) => ({ id, name })),
    entries: openEntries.map((entry) => ({
      id: entry.id,
      personId: entry.personId,
      personName: entry.personName,
      direction: entry.direction,
      title: hasCustomTitle(entry) ? entry.title : null,
      quantity: entry.quantity,
      remaining: getRemainingAmount(entry),
      dueOn: entry.dueOn,
    })),
  };
}
