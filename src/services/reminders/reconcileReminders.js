export async function reconcileReminders() {}
