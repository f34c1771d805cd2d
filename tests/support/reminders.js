/** Reconciles, then returns the fake's scheduled requests, earliest first. */
export async function getScheduledRequests(appContext) {
  await appContext.reconcileDerivedState();
  return appContext.notifications.getScheduled();
}

/** Reconciles, then returns the UTC instant of each scheduled request, to the minute. */
export async function getScheduledInstants(appContext) {
  const requests = await getScheduledRequests(appContext);
  return requests.map(({ fireAt }) => `${new Date(fireAt).toISOString().slice(0, 16)}Z`);
}

/** Moves the clock to the earliest scheduled request, delivers it and returns the notification. */
export async function deliverNextReminder(appContext) {
  const [request] = await getScheduledRequests(appContext);
  appContext.clock.setNow(new Date(request.fireAt).toISOString());
  return appContext.notifications.deliver(request.id);
}
