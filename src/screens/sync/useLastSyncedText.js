import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getWallClock } from '../../domain/calendarDates';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerStore } from '../../store/ledgerStore';

const MINUTE_MS = 60_000;
const REFRESH_INTERVAL_MS = 30_000;

/** Returns "just now", "2 min ago" or the date and time of `lastSyncedAt`, and keeps it current. Null gives null. */
export function useLastSyncedText(lastSyncedAt) {
  const { t } = useTranslation();
  const { clock } = useAppContext();
  const { formatDate, formatTime, today } = useFormatters();
  const timeZone = useLedgerStore((state) => state.timeZone);
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    if (lastSyncedAt === null) return undefined;
    const intervalId = setInterval(() => setNow(clock.getNow()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, lastSyncedAt]);

  if (lastSyncedAt === null) return null;
  const minuteCount = Math.floor((now - lastSyncedAt) / MINUTE_MS);
  if (minuteCount < 1) return t('sync.age.justNow');
  if (minuteCount < 60) return t('sync.age.minutes', { count: minuteCount });
  const { date, time } = getWallClock(lastSyncedAt, timeZone);
  return t(date === today ? 'sync.age.today' : 'sync.age.date', { date: formatDate(date), time: formatTime(time) });
}
