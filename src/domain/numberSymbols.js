const DECIMAL_DIGIT = /\p{Nd}/u;
const BIDI_CONTROLS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

// Constructing a formatter is slow on Android.
const symbolsByLocale = new Map();

/** Returns the integer formatter, digits and separators of `locale`. Hermes on iOS lacks `formatToParts`. */
export function getNumberSymbols(locale) {
  if (!symbolsByLocale.has(locale)) {
    const formatter = new Intl.NumberFormat(locale);
    const separators = formatter
      .format(1234567.5)
      .replace(BIDI_CONTROLS, '')
      .match(/\P{Nd}/gu);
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

/** Returns `text` trimmed, with ASCII digits, ASCII spaces and apostrophes, and no invisible direction marks. */
export function normalizeNumberText(text) {
  return text
    .replace(/[’‘`´ʼ]/g, "'")
    .normalize('NFKC')
    .replace(BIDI_CONTROLS, '')
    .replace(/\p{Nd}/gu, getDigitValue)
    .replace(/[،、]/g, ',')
    .replace(/。/g, '.')
    .replace(/\s/g, ' ')
    .trim();
}
