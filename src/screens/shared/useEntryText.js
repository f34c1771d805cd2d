import { getWallClock } from '../../domain/calendarDates';
import { getDueGroup } from '../../domain/dueDates';
import { hasCustomTitle } from '../../domain/entries';
import { truncateInlineText } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { i18n } from '../../locales/i18n';
import { useLedgerStore } from '../../store/ledgerStore';

const TONES_BY_DUE_GROUP = { overdue: 'warning', today: 'primary', upcoming: 'neutral', undated: 'neutral' };

function getCompletionKind({ kind, remainingMinor }) {
  if (kind === 'item') return 'returned';
  return remainingMinor > 0 ? 'settled' : 'paidBack';
}

/** Returns functions that describe an entry, so that rows, screens and snackbars word it alike. */
export function useEntryText() {
  const { t } = i18n;
  const { today, formatAmount, formatDate, formatDueDate, formatTitle } = useFormatters();
  const timeZone = useLedgerStore((state) => state.timeZone);

  const getPersonName = (entry) => entry.personName || t('entry.unknownPerson');
  const getTitle = (entry) => (hasCustomTitle(entry) ? formatTitle(entry) : t('entry.money'));

  /** Returns the item, or the amount: what remains while open, and the whole once completed. */
  function getSubject(entry) {
    if (entry.kind === 'item') return formatTitle(entry);
    return formatAmount(entry.status === 'completed' ? entry.amountMinor : entry.remainingMinor, entry.currency);
  }

  /** Returns the `label` and `tone` of the due date or of the completion. */
  function getStatus(entry, { isStandalone = false } = {}) {
    if (entry.status === 'completed') {
      const date = formatDate(getWallClock(entry.completedAt, timeZone).date);
      return { label: t('entry.completedOn', { context: getCompletionKind(entry), date }), tone: 'neutral' };
    }
    const label = entry.dueOn ? formatDueDate(entry.dueOn, { isStandalone }) : t('due.none');
    return { label, tone: TONES_BY_DUE_GROUP[getDueGroup(entry.dueOn, today)] };
  }

  /** Returns one line that identifies the entry under a sheet's title. */
  function getSummary(entry) {
    const title = hasCustomTitle(entry) ? truncateInlineText(formatTitle(entry)) : null;
    const remaining = entry.kind === 'money' ? t('entry.remaining', { amount: getSubject(entry) }) : null;
    return [truncateInlineText(getPersonName(entry)), title, remaining].filter(Boolean).join(' · ');
  }

  return { getPersonName, getTitle, getSubject, getStatus, getSummary };
}
