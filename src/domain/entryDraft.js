import { getPresetDueDate } from './dueDates';
import { getDefaultReminderPlan, hasCustomTitle } from './entries';
import { formatAmountInput, parseAmount } from './money';
import { normalizeNumberText } from './numberSymbols';
import {
  getEntryEditErrors,
  getEntryErrors,
  getPersonErrors,
  normalizeEntryFields,
  normalizePersonFields,
} from './validation';

// A draft is an entry as its form holds it: numbers are the typed text. It is JSON-serializable.
// `person` is null, `{ id, name }` for a stored person, or `{ name, contactId, isTyped }` for a new one.
// `duePreset` is one of DUE_PRESETS or 'custom'. A null `reminderPlan` means the default for the due date.

export function createEntryDraft({ today, settings }) {
  return {
    direction: 'lent',
    kind: 'money',
    person: null,
    title: '',
    amountText: '',
    currency: settings.defaultCurrency,
    quantityText: '1',
    lentOn: today,
    duePreset: 'none',
    dueOn: null,
    note: '',
    reminderPlan: null,
    reminderTime: settings.defaultReminderTime,
  };
}

export function createDraftFromEntry(entry, { settings, locale }) {
  return {
    direction: entry.direction,
    kind: entry.kind,
    person: { id: entry.personId, name: entry.personName },
    title: hasCustomTitle(entry) ? entry.title : '',
    amountText: entry.kind === 'money' ? formatAmountInput(entry.amountMinor, entry.currency, locale) : '',
    currency: entry.currency ?? settings.defaultCurrency,
    quantityText: String(entry.quantity),
    lentOn: entry.lentOn,
    duePreset: entry.dueOn ? 'custom' : 'none',
    dueOn: entry.dueOn,
    note: entry.note ?? '',
    reminderPlan: entry.dueOn === null && entry.reminderPlan === 'none' ? null : entry.reminderPlan,
    reminderTime: entry.reminderTime,
  };
}

export function getDraftReminderPlan({ reminderPlan, dueOn }) {
  return reminderPlan ?? getDefaultReminderPlan(dueOn);
}

/** Returns the draft changes that set a Quick Add's due date. A past date moves `lentOn` back to it. */
export function getQuickAddDueChanges({ duePreset, dueOn }, today) {
  const resolvedDueOn = duePreset === 'custom' ? dueOn : getPresetDueDate(duePreset, today);
  return { duePreset, dueOn: resolvedDueOn, lentOn: resolvedDueOn && resolvedDueOn < today ? resolvedDueOn : today };
}

function parseQuantity(text) {
  const digits = normalizeNumberText(text);
  if (digits === '') return 1;
  return /^\d+$/.test(digits) ? Number(digits) : 0;
}

function getPersonError(person) {
  if (!person) return { code: 'personRequired' };
  return person.id ? undefined : getPersonErrors(normalizePersonFields(person)).name;
}

/**
 * Returns `{ input, errors }`: the argument of `createEntry`, and `{ code, params }` keyed by field name. For an edit,
 * `storedEntry` is the entry with its `repayments`.
 */
export function parseEntryDraft(draft, { locale, today, storedEntry = null }) {
  const { amountMinor, errorCode } =
    draft.kind === 'money' ? parseAmount(draft.amountText, draft.currency, locale) : {};
  const quantity = parseQuantity(draft.quantityText);
  const fields = normalizeEntryFields({ ...draft, amountMinor, quantity, reminderPlan: getDraftReminderPlan(draft) });

  const errors = storedEntry
    ? getEntryEditErrors(fields, { storedEntry, repayments: storedEntry.repayments, today })
    : getEntryErrors(fields, { today });
  if (errorCode) errors.amount = { code: errorCode, params: { currency: draft.currency } };
  const personError = getPersonError(draft.person);
  if (personError) errors.person = personError;
  return { input: { ...fields, person: draft.person }, errors };
}
