import { i18n } from '../locales/i18n';

// The text and colour tokens that the Android widgets and the in-app previews share. `content` is the result of
// `getWidgetContent`.

function describeDueDate(daysUntilDue) {
  if (daysUntilDue === 0) return i18n.t('common.today');
  return i18n.t(daysUntilDue < 0 ? 'widgets.daysAgo' : 'due.inDays', { count: Math.abs(daysUntilDue) });
}

function getDueColor(daysUntilDue) {
  if (daysUntilDue > 0) return 'foreground-muted';
  return daysUntilDue === 0 ? 'primary-text' : 'warning';
}

function getEmptyMessage(key) {
  return { title: i18n.t(`widgets.${key}.emptyTitle`), message: i18n.t(`widgets.${key}.emptyMessage`) };
}

/** `emptyState` is null unless both counts are 0. */
export function getCountsLayout({ overdueCount, dueTodayCount }) {
  const counts = [
    { count: overdueCount, label: i18n.t('widgets.counts.overdue'), color: 'warning' },
    { count: dueTodayCount, label: i18n.t('widgets.counts.dueToday'), color: 'primary-text' },
  ];
  return {
    heading: i18n.t('widgets.counts.heading'),
    counts: counts.map((line) => (line.count === 0 ? { ...line, color: 'foreground-muted' } : line)),
    emptyState: overdueCount + dueTodayCount === 0 ? getEmptyMessage('counts') : null,
    summary: i18n.t('widgets.counts.summary', { overdueCount, dueTodayCount }),
  };
}

/** `emptyState` is null unless there are no rows. */
export function getNextDueLayout(content) {
  const rows = content.rows.map((row) => {
    const dueText = describeDueDate(row.daysUntilDue);
    return { ...row, dueText, dueColor: getDueColor(row.daysUntilDue), summary: `${row.summary}, ${dueText}` };
  });
  const heading = i18n.t('widgets.nextDue.heading');
  const emptyState = rows.length === 0 ? getEmptyMessage('nextDue') : null;
  const sentences = emptyState ? [emptyState.title] : rows.map((row) => row.summary);
  return { heading, rows, emptyState, summary: [heading, ...sentences].join('. ') };
}
