import { useReducer } from 'react';
import { listUpcomingReminderTimes } from '../domain/reminderSchedule';
import { useAppContext } from './useAppContext';
import { useForegroundEffect } from './useForegroundEffect';

/** Returns `{ date, time, isSnooze }` for each future reminder of `entry`, a dated entry or draft. */
export function useUpcomingReminderTimes(entry) {
  const { clock } = useAppContext();
  // A reminder can fire while the app is in the background.
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  useForegroundEffect(forceRender);
  return listUpcomingReminderTimes(entry, { now: clock.getNow(), timeZone: clock.getTimeZone() });
}
