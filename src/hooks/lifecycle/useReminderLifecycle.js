export function useReminderLifecycle() {}
