/** A clock that moves only when told to. `now` is an ISO 8601 instant. */
export function createFakeClock({ now = '2027-01-10T12:00:00Z', timeZone = 'Europe/Berlin' } = {}) {
  const state = { instant: Date.parse(now), timeZone };
  return {
    getNow: () => state.instant,
    getTimeZone: () => state.timeZone,
    setNow(isoInstant) {
      state.instant = Date.parse(isoInstant);
    },
    advanceTime(durationMs) {
      state.instant += durationMs;
    },
    setTimeZone(nextTimeZone) {
      state.timeZone = nextTimeZone;
    },
  };
}
