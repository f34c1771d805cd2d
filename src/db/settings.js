import { buildSelectList, updateRow } from './rows';

const SETTINGS_ROW_ID = 1;
const SETTINGS_COLUMNS = buildSelectList('settings', [
  'defaultCurrency',
  'defaultReminderTime',
  'syncEnabled',
  'widgetPrivacy',
  'isPro',
  'proTransactionId',
]);

export async function selectSettings(executor) {
  const row = await executor.getFirst(`SELECT ${SETTINGS_COLUMNS} FROM settings`);
  return { ...row, syncEnabled: row.syncEnabled === 1, isPro: row.isPro === 1 };
}

/** Does nothing when every value of `changes` is already stored. */
export async function updateSettingsRow(transaction, changes) {
  const settings = await selectSettings(transaction);
  if (Object.entries(changes).every(([name, value]) => settings[name] === value)) return;
  await updateRow(transaction, 'settings', SETTINGS_ROW_ID, changes);
  transaction.markChanged();
}
