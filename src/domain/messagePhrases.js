// English heuristics that fit a stored name or title into a sentence.

const NAME_ANNOTATION = /,\s.*$|\s+(?:[([]|[-–—|]\s|from\s).*$/i;
const JOINED_NAMES = /\s(?:&|\+|and)\s/i;
const CASED_WORD = /^[\p{Lu}\p{Ll}][\p{L}\p{M}'’-]+$/u;
const NAME_PREFIXES = new Set(
  `aunt auntie aunty big brother coach cousin dr father gran grandad grandma grandpa granny little miss mr mrs ms mx
   my nan nana old prof professor sir sister the uncle`.split(/\s+/),
);

const TRAILING_PUNCTUATION = /([^\s.,;:!?…])[\s.,;:!?…]+$/;
const LEADING_DETERMINER = /^(?:a|an|the|my|your|his|her|our|their|some|that|those)(?= )/i;
const LEADING_POSSESSIVE = /^\S+(?:['’]s|s['’]) /;
// Before a capital, the word may start a proper noun, as in "His Dark Materials".
const THIRD_PERSON_POSSESSIVE = /^(?:[Hh]is|[Hh]er|[Tt]heir) (?!\p{Lu})/u;

const RIGHT_TO_LEFT_LINE_START = /^[^\p{L}\n]*[\u0590-\u08ff]/gmu;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Returns the name that a greeting uses: "Sam" for "Sam Berg" or "Sam (work)", but all of "Aunt May". */
export function getGreetingName(name) {
  const plainName = name.replace(NAME_ANNOTATION, '');
  const [firstWord] = plainName.split(' ');
  // In scripts without letter case, the first word is often a family name or half of a compound name.
  const isGivenName = CASED_WORD.test(firstWord) && !NAME_PREFIXES.has(firstWord.toLowerCase());
  return isGivenName && !JOINED_NAMES.test(plainName) ? firstWord : plainName;
}

/**
 * Removes final punctuation, and the capital that a keyboard gives the determiner of "My tent". Any other capital may
 * start a proper noun, as in "The Hobbit", and is kept.
 */
function toInlineTitle(title) {
  const text = title.replace(TRAILING_PUNCTUATION, '$1');
  const [determiner] = text.match(LEADING_DETERMINER) ?? [];
  if (!determiner) return text;
  const remainder = text.slice(determiner.length);
  return /^ \p{Lu}/u.test(remainder) ? text : determiner.toLowerCase() + remainder;
}

/** Returns the title of a money entry in the form that follows "for". */
export function getPurposePhrase(title) {
  return toInlineTitle(title.replace(/^for /i, ''));
}

/** Returns `{ text, needsDeterminer }` for the title of an item. "Ladder" needs a determiner; "Dad’s saw" has one. */
export function getItemPhrase(title) {
  const text = toInlineTitle(title).replace(/^an? /, '');
  return { text, needsDeterminer: !LEADING_DETERMINER.test(text) && !LEADING_POSSESSIVE.test(text) };
}

/** Removes the words that name the owner from the title of an item: "Priya’s ladder" or "Her ladder" is "ladder". */
export function removeOwnerPrefix(title, ownerName) {
  const name = getGreetingName(ownerName);
  const prefix = [`${name}’s `, `${name}'s `].find((possessive) =>
    title.toLowerCase().startsWith(possessive.toLowerCase()),
  );
  return prefix ? title.slice(prefix.length) : title.replace(THIRD_PERSON_POSSESSIVE, '');
}

/** Messaging apps take a line's direction from its first letter, so a Hebrew or Arabic name would reverse the line. */
export function forceLeftToRight(text) {
  return text.replace(RIGHT_TO_LEFT_LINE_START, `${LEFT_TO_RIGHT_MARK}$&`);
}
