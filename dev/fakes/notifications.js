/**
 * An in-memory notification centre. Nothing fires by itself: `deliver` presents a scheduled request, and `respond`
 * taps a presented one or one of its buttons. `promptResult` is the user's answer to the permission prompt.
 */
export function createFakeNotifications({ permission = 'granted', promptResult = 'granted' } = {}) {
  const scheduledById = new Map();
  const deliveredById = new Map();
  const responseListeners = new Set();
  const state = { permission, launchResponse: null, lastDeliveredAt: 0 };
  const callCounts = { schedule: 0, cancel: 0, requestPermission: 0 };

  return {
    getPermission: async () => state.permission,
    async requestPermission() {
      callCounts.requestPermission += 1;
      if (state.permission === 'undetermined') state.permission = promptResult;
    },
    listScheduled: async () => [...scheduledById.keys()].map((id) => ({ id, isArmed: true })),
    async schedule(request) {
      callCounts.schedule += 1;
      scheduledById.set(request.id, request);
    },
    async cancel(id) {
      callCounts.cancel += 1;
      scheduledById.delete(id);
    },
    listDelivered: async () => [...deliveredById.values()].map(({ id, entryId, dueOn }) => ({ id, entryId, dueOn })),
    dismiss: async (id) => void deliveredById.delete(id),
    subscribeToResponses(listener) {
      responseListeners.add(listener);
      if (state.launchResponse) listener(state.launchResponse);
      state.launchResponse = null;
      return () => responseListeners.delete(listener);
    },

    getScheduled: () => [...scheduledById.values()].sort((first, second) => first.fireAt - second.fireAt),
    getDelivered: () => [...deliveredById.values()],
    getCallCounts: () => ({ ...callCounts }),
    clearSchedule: () => scheduledById.clear(),
    setPermission(nextPermission) {
      state.permission = nextPermission;
    },
    /** Presents the scheduled request `id` and returns the notification. */
    deliver(id) {
      state.lastDeliveredAt = Math.max(Date.now(), state.lastDeliveredAt + 1);
      const notification = { ...scheduledById.get(id), deliveredAt: state.lastDeliveredAt };
      scheduledById.delete(id);
      deliveredById.set(id, notification);
      return notification;
    },
    /** Emits and returns a response of `type` `open`, `complete` or `snooze`. An unobserved tap is a cold start. */
    respond({ id, entryId, deliveredAt }, type) {
      const response = { type, entryId, notificationId: id, deliveredAt };
      if (type === 'open') deliveredById.delete(id);
      if (type === 'open' && responseListeners.size === 0) state.launchResponse = response;
      responseListeners.forEach((listener) => listener(response));
      return response;
    },
  };
}
