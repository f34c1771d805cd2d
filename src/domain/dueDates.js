import { addCalendarDays, addCalendarMonths } from './calendarDates';

const UPCOMING_DAY_COUNT = 14;

export const DUE_PRESETS = ['none', 'oneWeek', 'twoWeeks', 'oneMonth'];

export function getDueGroup(dueOn, today) {
  if (!dueOn) return 'undated';
  if (dueOn < today) return 'overdue';
  return dueOn === today ? 'today' : 'upcoming';
}

export function getPresetDueDate(preset, baseDate) {
  switch (preset) {
    case 'none':
      return null;
    case 'oneWeek':
      return addCalendarDays(baseDate, 7);
    case 'twoWeeks':
      return addCalendarDays(baseDate, 14);
    case 'oneMonth':
      return addCalendarMonths(baseDate, 1);
    default:
      throw new RangeError(`preset ${preset} is not one of ${DUE_PRESETS.join(', ')}`);
  }
}

/** Returns the due date that `preset` gives when counted from the later of `dueOn` and `today`. */
export function getExtendedDueDate(preset, dueOn, today) {
  return getPresetDueDate(preset, dueOn && dueOn > today ? dueOn : today);
}

/**
 * Splits `entries` into the non-empty sections `overdue`, `today`, `upcoming`, `later` and `undated`, in that order.
 * Each section keeps the order of `entries`.
 */
export function groupByDueSection(entries, today) {
  const lastUpcomingDate = addCalendarDays(today, UPCOMING_DAY_COUNT);
  const entriesBySection = { overdue: [], today: [], upcoming: [], later: [], undated: [] };
  for (const entry of entries) {
    const group = getDueGroup(entry.dueOn, today);
    const isLater = group === 'upcoming' && entry.dueOn > lastUpcomingDate;
    entriesBySection[isLater ? 'later' : group].push(entry);
  }
  return Object.entries(entriesBySection)
    .filter(([, sectionEntries]) => sectionEntries.length > 0)
    .map(([section, sectionEntries]) => ({ section, entries: sectionEntries }));
}
