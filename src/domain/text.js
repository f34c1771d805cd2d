const MAX_INLINE_LENGTH = 28;
const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;
// Direction controls and zero-width spaces. The joiners U+200C and U+200D stay: Persian and emoji need them.
const INVISIBLE_CHARACTERS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

// These letters have no Unicode decomposition, so normalization leaves them unchanged.
const LETTER_EQUIVALENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', '’': "'" };
const LETTERS_WITH_EQUIVALENTS = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join('')}]`, 'g');

/** Returns the form of `text` that search compares: lower case, without diacritics, with single inner spaces. */
export function normalizeSearchText(text) {
  return normalizeLine(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_DIACRITICS, '')
    .replace(LETTERS_WITH_EQUIVALENTS, (letter) => LETTER_EQUIVALENTS[letter])
    .normalize('NFC');
}

export function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Trims `text`, removes invisible characters and collapses each run of whitespace, line breaks included, to a space. */
export function normalizeLine(text) {
  return removeInvisibleCharacters(text)
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

/** Trims multi-line `text`; returns null when it is missing or blank. SQLite bindings truncate text at U+0000. */
export function normalizeNote(text) {
  return text?.replace(/\0/g, '').trim() || null;
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Returns the first letter or digit of the first and last word of `name`, or its first code point if it has none. */
export function getInitials(name) {
  const words = name.split(/\s+/).filter((word) => /^[\p{L}\p{N}]/u.test(word));
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : [words[0] ?? name];
  return outerWords.map((word) => Array.from(word)[0]?.toUpperCase()).join('');
}

/** Returns the first of `people` whose name equals `name` as search compares them, or undefined. */
export function findPersonByName(people, name) {
  return people.find((person) => normalizeSearchText(person.name) === normalizeSearchText(name));
}

/** Shortens `text` to at most `maxLength` code points, the last of which is then an ellipsis. */
export function truncateText(text, maxLength) {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  const prefix = codePoints.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}

/** Shortens a name or title that shares one line of UI text with an amount, so that the amount stays visible. */
export function truncateInlineText(text) {
  return truncateText(text, MAX_INLINE_LENGTH);
}
