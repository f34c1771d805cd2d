import { selectSettings, updateSettingsRow } from '../db/settings';
import { isCurrencyCode } from '../domain/currencies';
import { runWriteTransaction } from './writeTransaction';

const FALLBACK_CURRENCY = 'USD';

/** Returns the settings row. Until the user chooses one, `defaultCurrency` is that of the device's region. */
export async function getSettings(appContext) {
  const settings = await appContext.database.read(selectSettings);
  const { currencyCode } = appContext.getLocale();
  const regionCurrency = isCurrencyCode(currencyCode) ? currencyCode : FALLBACK_CURRENCY;
  return { ...settings, defaultCurrency: settings.defaultCurrency ?? regionCurrency };
}

export function updateSettings(appContext, changes) {
  return runWriteTransaction(appContext, (transaction) => updateSettingsRow(transaction, changes));
}
