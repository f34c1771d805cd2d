export const REMINDER_SCHEMA = '';
