import { removeInvisibleCharacters } from './text';

const DECIMAL_DIGIT = /\p{Nd}/u;
const WIDTH_VARIANTS = /[\uff01-\uffee]/g;

// Constructing a formatter is slow on Android.
const symbolsByLocale = new Map();

/** Returns the integer formatter, digits and separators of `locale`. Hermes on iOS lacks `formatToParts`. */
export function getNumberSymbols(locale) {
  if (!symbolsByLocale.has(locale)) {
    const formatter = new Intl.NumberFormat(locale);
    const separators = removeInvisibleCharacters(formatter.format(1234567.5)).match(/\P{Nd}/gu);
    symbolsByLocale.set(locale, {
      formatInteger: (value) => formatter.format(value),
      digits: Array.from({ length: 10 }, (_, digit) => formatter.format(digit)),
      groupSeparator: separators.length > 1 ? separators[0] : null,
      decimalSeparator: separators[separators.length - 1],
    });
  }
  return symbolsByLocale.get(locale);
}

// Unicode encodes the digits of each script as a contiguous run that starts at zero.
function getDigitValue(digit) {
  const codePoint = digit.codePointAt(0);
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/**
 * Returns `text` trimmed, with ASCII digits, spaces and apostrophes, and no invisible characters. NFKC is limited to
 * width variants, because it would turn 19⁹⁹ into 1999.
 */
export function normalizeNumberText(text) {
  return removeInvisibleCharacters(text)
    .replace(WIDTH_VARIANTS, (character) => character.normalize('NFKC'))
    .replace(/[’‘`´ʼ]/g, "'")
    .replace(/\p{Nd}/gu, getDigitValue)
    .replace(/[،、]/g, ',')
    .replace(/。/g, '.')
    .replace(/\s/g, ' ')
    .trim();
}
