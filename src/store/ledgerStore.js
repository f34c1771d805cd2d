import isEqual from 'fast-deep-equal';
import { create } from 'zustand';
import { getSettings } from '../services/settings';
import { getToday } from '../services/today';

/** `revision` increases with each commit, which tells screens to read again. The rest is set before the first screen. */
export const useLedgerStore = create(() => ({
  revision: 0,
  settings: null,
  today: null,
  timeZone: null,
  locale: null,
}));

// Keeping the reference of an equal value avoids re-rendering its subscribers.
function setChangedValues(values) {
  const state = useLedgerStore.getState();
  const changedEntries = Object.entries(values).filter(([name, value]) => !isEqual(state[name], value));
  if (changedEntries.length > 0) useLedgerStore.setState(Object.fromEntries(changedEntries));
}

export function refreshDeviceState(appContext) {
  setChangedValues({
    today: getToday(appContext),
    timeZone: appContext.clock.getTimeZone(),
    locale: appContext.getLocale(),
  });
}

export async function refreshSettings(appContext) {
  setChangedValues({ settings: await getSettings(appContext) });
}

export function incrementRevision() {
  useLedgerStore.setState(({ revision }) => ({ revision: revision + 1 }));
}
