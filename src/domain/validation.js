import {
  MAX_AMOUNT_MINOR,
  MAX_ATTACHMENT_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MAX_TITLE_LENGTH,
} from '../constants/limits';
import { isCalendarDate, isTimeOfDay } from './calendarDates';
import { isCurrencyCode } from './currencies';
import { DEFAULT_MONEY_TITLE, DIRECTIONS, ENTRY_KINDS, REMINDER_PLANS } from './entries';
import { omitValidFields } from './errors';
import { countCodePoints, normalizeLine, normalizeNote } from './text';

// Forms and services share these rules. Each get…Errors function returns `{ code, params }` keyed by field name.

function checkValue(isValid, value) {
  return isValid ? null : { code: 'valueInvalid', params: { value } };
}

function checkLength(text, maxLength, code) {
  const length = countCodePoints(text ?? '');
  return length > maxLength ? { code, params: { length, maxLength } } : null;
}

function checkAmount(amountMinor) {
  if (!Number.isInteger(amountMinor) || amountMinor <= 0) return { code: 'amountNotPositive', params: { amountMinor } };
  return amountMinor > MAX_AMOUNT_MINOR ? { code: 'amountTooLarge', params: { amountMinor } } : null;
}

function checkPastDate(date, today) {
  if (!isCalendarDate(date)) return checkValue(false, date);
  return date > today ? { code: 'dateInFuture', params: { date } } : null;
}

function checkNotBeforeLentOn(date, lentOn) {
  if (!isCalendarDate(date)) return checkValue(false, date);
  return date < lentOn ? { code: 'dateBeforeLentOn', params: { date: lentOn } } : null;
}

function checkQuantity(quantity) {
  const isValid = Number.isInteger(quantity) && quantity >= 1 && quantity <= MAX_QUANTITY;
  return isValid ? null : { code: 'quantityOutOfRange', params: { quantity, maxQuantity: MAX_QUANTITY } };
}

/** Trims text and clears the fields that do not apply to the entry's kind. */
export function normalizeEntryFields(fields) {
  const isMoney = fields.kind === 'money';
  const title = normalizeLine(fields.title ?? '');
  return {
    direction: fields.direction,
    kind: fields.kind,
    title: isMoney && title === '' ? DEFAULT_MONEY_TITLE : title,
    amountMinor: isMoney ? fields.amountMinor : null,
    currency: isMoney ? fields.currency : null,
    quantity: isMoney ? 1 : (fields.quantity ?? 1),
    note: normalizeNote(fields.note),
    lentOn: fields.lentOn,
    dueOn: fields.dueOn ?? null,
    reminderPlan: fields.reminderPlan,
    reminderTime: fields.reminderTime,
  };
}

/** Checks normalized entry fields. `repayments` are the stored entry's, and restrict what an edit may change. */
export function getEntryErrors(entry, { today, repayments = [] }) {
  const isMoney = entry.kind === 'money';
  const fieldErrors = omitValidFields({
    direction: checkValue(DIRECTIONS.includes(entry.direction), entry.direction),
    kind: checkValue(ENTRY_KINDS.includes(entry.kind), entry.kind),
    amount: isMoney ? checkAmount(entry.amountMinor) : null,
    currency: checkValue(!isMoney || isCurrencyCode(entry.currency), entry.currency),
    title: entry.title === '' ? { code: 'titleRequired' } : checkLength(entry.title, MAX_TITLE_LENGTH, 'titleTooLong'),
    quantity: checkQuantity(entry.quantity),
    lentOn: checkPastDate(entry.lentOn, today),
    dueOn: entry.dueOn === null ? null : checkNotBeforeLentOn(entry.dueOn, entry.lentOn),
    note: checkLength(entry.note, MAX_NOTE_LENGTH, 'noteTooLong'),
    reminderPlan: checkValue(REMINDER_PLANS.includes(entry.reminderPlan), entry.reminderPlan),
    reminderTime: checkValue(isTimeOfDay(entry.reminderTime), entry.reminderTime),
  });
  return { ...getRepaymentConflicts(entry, repayments), ...fieldErrors };
}

function getRepaymentConflicts(entry, repayments) {
  if (repayments.length === 0) return {};
  const { currency } = repayments[0];
  if (entry.kind !== 'money') return { kind: { code: 'kindLocked' } };
  if (entry.currency !== currency) return { currency: { code: 'currencyLocked', params: { currency } } };

  const repaidMinor = repayments.reduce((sum, repayment) => sum + repayment.amountMinor, 0);
  const [firstPaidOn] = repayments.map((repayment) => repayment.paidOn).sort();
  const belowRepaidError = { code: 'amountBelowRepaid', params: { amountMinor: repaidMinor, currency } };
  return omitValidFields({
    amount: entry.amountMinor < repaidMinor ? belowRepaidError : null,
    lentOn: entry.lentOn > firstPaidOn ? { code: 'dateAfterRepayment', params: { date: firstPaidOn } } : null,
  });
}

const ENTRY_FIELDS_BY_ERROR_FIELD = {
  amount: ['amountMinor'],
  dueOn: ['dueOn', 'lentOn'],
};

/**
 * Checks only the fields in which `entry` differs from `storedEntry`. A sync merge or a time zone change can break a
 * rule between fields, and that must not block an unrelated edit.
 */
export function getEntryEditErrors(entry, { storedEntry, today, repayments }) {
  const isChanged = (errorField) =>
    (ENTRY_FIELDS_BY_ERROR_FIELD[errorField] ?? [errorField]).some((field) => entry[field] !== storedEntry[field]);
  const errors = Object.entries(getEntryErrors(entry, { today, repayments }));
  return Object.fromEntries(errors.filter(([errorField]) => isChanged(errorField)));
}

/** Returns the latest valid `paidOn`. It is after `today` only if the device moved west since `entry` was saved. */
export function getLatestPaidOn(entry, today) {
  return entry.lentOn > today ? entry.lentOn : today;
}

export function getRepaymentErrors(entry, { amountMinor, paidOn, note }, today) {
  const overpaymentError = {
    code: 'amountExceedsRemaining',
    params: { amountMinor: entry.remainingMinor, currency: entry.currency, enteredMinor: amountMinor },
  };
  return omitValidFields({
    amount: checkAmount(amountMinor) ?? (amountMinor > entry.remainingMinor ? overpaymentError : null),
    paidOn: checkPastDate(paidOn, getLatestPaidOn(entry, today)) ?? checkNotBeforeLentOn(paidOn, entry.lentOn),
    note: checkLength(note, MAX_NOTE_LENGTH, 'noteTooLong'),
  });
}

export function normalizePersonFields({ name, note, contactId = null }) {
  return { name: normalizeLine(name ?? ''), note: normalizeNote(note), contactId };
}

export function getPersonErrors({ name, note }) {
  return omitValidFields({
    name: name === '' ? { code: 'nameRequired' } : checkLength(name, MAX_NAME_LENGTH, 'nameTooLong'),
    note: checkLength(note, MAX_NOTE_LENGTH, 'noteTooLong'),
  });
}

export function getAttachmentErrors(attachmentCount) {
  if (attachmentCount <= MAX_ATTACHMENT_COUNT) return {};
  return { attachments: { code: 'tooManyAttachments', params: { attachmentCount, maxCount: MAX_ATTACHMENT_COUNT } } };
}
