import { MAX_AMOUNT_MINOR } from '../constants/limits';
import { getDecimalPlaces, isCurrencyCode } from './currencies';
import { getNumberSymbols, normalizeNumberText } from './numberSymbols';

const MAX_INPUT_LENGTH = 64;
const ARABIC_DECIMAL_SEPARATOR = '٫';

// A Unicode currency sign with an optional country prefix (R$), or a symbol that is written in letters.
const CURRENCY_SYMBOL = String.raw`[a-z]{0,2}\p{Sc}|(?:kr|zł|kč|ft|lei|rp|rs|rm|fr|лв|руб|грн|r)\.?|[円元원]`;
// After the number, these scale it and so must not be ignored: 2k€, 1.5M$, 50¢.
const SCALING_SUFFIX = String.raw`[kmb][a-z]?\p{Sc}|¢`;
const ANY_GROUP_SEPARATOR = /[ '٬.,]/g;
const GROUPED_DIGITS = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;

function stripCurrency(text, currency) {
  const marker = `(?:${currency}|${CURRENCY_SYMBOL})`;
  return text.replace(new RegExp(`^${marker} *| *(?!${SCALING_SUFFIX})${marker}$`, 'giu'), '');
}

function hasOtherCurrencyCode(text, currency) {
  const letters = text.replace(/[^a-z]/gi, '').toUpperCase();
  return letters !== currency && isCurrencyCode(letters);
}

/** Returns `{ decimalIndex }`, which is `text.length` for an integer, or `{ errorCode }`. */
function findDecimalSeparator(text, locale) {
  const lastIndex = text.search(/[.,٫][^.,٫]*$/);
  const separator = text[lastIndex];
  const isRepeated = text.indexOf(separator) !== lastIndex;
  if (lastIndex === -1 || isRepeated) return { decimalIndex: text.length };

  const couldGroupDigits = /^\d+[.,]\d{3}$/.test(text);
  if (!couldGroupDigits || separator === ARABIC_DECIMAL_SEPARATOR) return { decimalIndex: lastIndex };

  const { decimalSeparator, groupSeparator } = getNumberSymbols(locale);
  if (separator === decimalSeparator) return { decimalIndex: lastIndex };
  if (separator === groupSeparator) return { decimalIndex: text.length };
  return { errorCode: 'amountAmbiguous' };
}

function hasValidGroups(integerText) {
  if (/^\d*$/.test(integerText)) return true;
  const hasOneSeparatorKind = new Set(integerText.match(ANY_GROUP_SEPARATOR)).size === 1;
  return hasOneSeparatorKind && GROUPED_DIGITS.test(integerText.replace(ANY_GROUP_SEPARATOR, '_'));
}

/** Parses typed or pasted `text` to `{ amountMinor }` or `{ errorCode }`. It never rounds. */
export function parseAmount(text, currency, locale) {
  if (text.trim().length > MAX_INPUT_LENGTH) return { errorCode: 'amountTooLarge' };
  const normalizedText = normalizeNumberText(text);
  if (hasOtherCurrencyCode(normalizedText, currency)) return { errorCode: 'amountOtherCurrency' };

  const numberText = stripCurrency(normalizedText, currency);
  if (numberText === '') return { errorCode: 'amountRequired' };
  if (/^[-−–]/.test(numberText)) return { errorCode: 'amountNotPositive' };
  if (!/^[\d '.,٫٬]+$/.test(numberText) || !/\d/.test(numberText)) return { errorCode: 'amountNotNumeric' };

  const { decimalIndex, errorCode } = findDecimalSeparator(numberText, locale);
  if (errorCode) return { errorCode };
  const integerText = numberText.slice(0, decimalIndex);
  const fractionText = numberText.slice(decimalIndex + 1);
  if (!hasValidGroups(integerText) || /\D/.test(fractionText)) return { errorCode: 'amountInvalidGroups' };

  const decimalPlaces = getDecimalPlaces(currency);
  if (fractionText.length > decimalPlaces) {
    return { errorCode: decimalPlaces === 0 ? 'amountHasDecimals' : 'amountTooManyDecimals' };
  }

  const amountMinor = Number(integerText.replace(/\D/g, '') + fractionText.padEnd(decimalPlaces, '0'));
  if (amountMinor === 0) return { errorCode: 'amountNotPositive' };
  if (amountMinor > MAX_AMOUNT_MINOR) return { errorCode: 'amountTooLarge' };
  return { amountMinor };
}

function splitDigits(amountMinor, currency) {
  const decimalPlaces = getDecimalPlaces(currency);
  const digits = String(Math.abs(amountMinor)).padStart(decimalPlaces + 1, '0');
  const decimalIndex = digits.length - decimalPlaces;
  return {
    sign: amountMinor < 0 ? '-' : '',
    integerDigits: digits.slice(0, decimalIndex),
    fractionDigits: digits.slice(decimalIndex),
  };
}

/** Formats the number without its currency code: `1,234.50`. */
export function formatAmountNumber(amountMinor, currency, locale) {
  const { sign, integerDigits, fractionDigits } = splitDigits(amountMinor, currency);
  const { formatInteger, digits, decimalSeparator } = getNumberSymbols(locale);
  const integerText = sign + formatInteger(Number(integerDigits));
  if (fractionDigits === '') return integerText;
  return integerText + decimalSeparator + fractionDigits.replace(/\d/g, (digit) => digits[digit]);
}

/** Formats the number and its currency code: `1,234.50 EUR`. */
export function formatAmount(amountMinor, currency, locale) {
  return `${formatAmountNumber(amountMinor, currency, locale)} ${currency}`;
}

/** Formats major units with ASCII digits and no grouping: `1234.50`. */
export function formatPlainAmount(amountMinor, currency, decimalSeparator = '.') {
  const { sign, integerDigits, fractionDigits } = splitDigits(amountMinor, currency);
  return sign + integerDigits + (fractionDigits && decimalSeparator + fractionDigits);
}

/** Formats the initial text of an amount input. It has no group separators, so deleting a digit keeps it valid. */
export function formatAmountInput(amountMinor, currency, locale) {
  return formatPlainAmount(amountMinor, currency, getNumberSymbols(locale).decimalSeparator);
}
