import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits';
import { isCalendarDate } from './calendarDates';
import { isCurrencyCode } from './currencies';
import { DUE_PRESETS, getPresetDueDate } from './dueDates';
import { DIRECTIONS } from './entries';
import { AppError } from './errors';
import { formatAmountInput, parseAmount } from './money';
import { countCodePoints, normalizeLine, normalizeSearchText, truncateText } from './text';

// docs/shortcuts.md is the reference for these links. The Swift and XML files that open the app build them too.

const LINK_PATTERN = /^lendkeep:\/*([^?#]*)(?:\?([^#]*))?/i;
const MAX_LINK_LENGTH = 4096;
const MAX_QUOTED_LENGTH = 41; // Includes the ellipsis.

// A link means the same amount on every device, whatever its locale.
const AMOUNT_LOCALE = 'en-US';

const PARAMETERS_BY_ACTION = new Map([
  ['home', []],
  ['overdue', []],
  ['entry', ['id']],
  ['balance', ['person']],
  ['add', ['direction', 'person', 'amount', 'currency', 'title', 'item', 'due']],
]);

export const HOME_LINK = 'lendkeep://home';

export function buildEntryLink(entryId) {
  return `lendkeep://entry?id=${encodeURIComponent(entryId)}`;
}

export function isAppLink(url) {
  return LINK_PATTERN.test(url);
}

/** `value` is quoted to the user, so it is shortened to one line that cannot pass for the app's own message. */
function createLinkError(code, name, value, params = {}) {
  const quotedValue = truncateText(normalizeLine(value), MAX_QUOTED_LENGTH);
  return new AppError(`link ${name} "${quotedValue}" failed check ${code}`, {
    code,
    params: { name, value: quotedValue, ...params },
  });
}

/** Returns the non-blank parameters. An automation app sends a blank one for a variable that is not set. */
function parseQuery(query, allowedNames) {
  const parameters = {};
  for (const [name, rawValue] of new URLSearchParams(query)) {
    if (!allowedNames.includes(name)) throw createLinkError('linkUnknownParameter', 'parameter', name);
    if (name in parameters) throw createLinkError('linkRepeatedParameter', name, rawValue);
    // URLSearchParams decodes bytes that are not UTF-8 to U+FFFD.
    if (rawValue.includes('\ufffd')) throw createLinkError('linkEncodingInvalid', name, rawValue);
    const value = normalizeLine(rawValue);
    if (value !== '') parameters[name] = value;
  }
  return parameters;
}

function parseText(name, value, maxLength) {
  if (value && countCodePoints(value) > maxLength) throw createLinkError('linkTextTooLong', name, value, { maxLength });
  return value;
}

function parseDirection(value) {
  const direction = value?.toLowerCase();
  if (direction && !DIRECTIONS.includes(direction)) throw createLinkError('linkDirectionInvalid', 'direction', value);
  return direction;
}

function parseDueDate(value, today) {
  if (!value || isCalendarDate(value)) return value;
  if (DUE_PRESETS.includes(value)) return getPresetDueDate(value, today);
  throw createLinkError('linkDueInvalid', 'due', value);
}

function parseMoneyFields({ amount, currency: currencyText, title }, defaultCurrency) {
  const currency = currencyText?.toUpperCase() ?? defaultCurrency;
  if (!isCurrencyCode(currency)) throw createLinkError('linkCurrencyInvalid', 'currency', currencyText);
  const { amountMinor, errorCode } = amount ? parseAmount(amount, currency, AMOUNT_LOCALE) : {};
  if (errorCode) throw createLinkError('linkAmountInvalid', 'amount', amount, { currencyCode: currency });
  return { kind: 'money', amountMinor, currency, title: parseText('title', title, MAX_TITLE_LENGTH) };
}

function parseItemFields({ item, amount, currency, title }) {
  if (amount || currency || title) throw createLinkError('linkItemWithMoney', 'item', item);
  return { kind: 'item', title: parseText('item', item, MAX_TITLE_LENGTH) };
}

function parseEntryFields(parameters, { today, defaultCurrency }) {
  return {
    direction: parseDirection(parameters.direction),
    ...(parameters.item ? parseItemFields(parameters) : parseMoneyFields(parameters, defaultCurrency)),
    dueOn: parseDueDate(parameters.due, today),
  };
}

/**
 * Parses a URL that satisfies `isAppLink` to `{ action, entryId, personName, entryFields }`; what the link omits is
 * undefined. `defaults` is `{ today, defaultCurrency }`. Throws an `AppError` that names the invalid part.
 */
export function parseLink(url, defaults) {
  if (url.length > MAX_LINK_LENGTH) throw createLinkError('linkTooLong', 'length', String(url.length));
  const [, path, query = ''] = url.match(LINK_PATTERN);
  const action = path.replace(/\/$/, '').toLowerCase() || 'home';
  if (!PARAMETERS_BY_ACTION.has(action)) throw createLinkError('linkUnknownAction', 'action', path);

  const parameters = parseQuery(query, PARAMETERS_BY_ACTION.get(action));
  if (action === 'entry' && !parameters.id) throw createLinkError('linkEntryMissing', 'id', '');
  return {
    action,
    entryId: parameters.id,
    personName: parseText('person', parameters.person, MAX_NAME_LENGTH),
    entryFields: action === 'add' ? parseEntryFields(parameters, defaults) : undefined,
  };
}

/**
 * Returns the `people` called `name` or, if there are none, those who have it as whole words of their name: "sam"
 * finds "Sam Berg" and not "Samantha". ShortcutSnapshot.swift applies the same rule.
 */
export function findPeopleByName(people, name) {
  const searchText = normalizeSearchText(name);
  const exactMatches = people.filter((person) => normalizeSearchText(person.name) === searchText);
  if (exactMatches.length > 0) return exactMatches;
  return people.filter((person) => ` ${normalizeSearchText(person.name)} `.includes(` ${searchText} `));
}

/** Returns the Quick Add draft fields for an `add` link with its `matchingPeople`, without those that it omits. */
export function buildQuickAddPrefill({ entryFields, personName, matchingPeople }, locale) {
  const { amountMinor, dueOn, ...fields } = entryFields;
  // A typed name makes the form list the people who match it, and offer to add it.
  const typedPerson = personName && { name: personName, isTyped: true };
  const prefill = {
    ...fields,
    person: matchingPeople.length === 1 ? matchingPeople[0] : typedPerson,
    amountText: amountMinor && formatAmountInput(amountMinor, fields.currency, locale),
    ...(dueOn && { duePreset: 'custom', dueOn }),
  };
  return Object.fromEntries(Object.entries(prefill).filter(([, value]) => value !== undefined));
}
