import { truncateText } from './text';

// Sizes are in points.
const A4_PAGE = { width: 595, height: 842, margin: 42 };
const LETTER_PAGE = { width: 612, height: 792, margin: 42 };

// The regions whose paper size is US Letter in Unicode CLDR.
const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

// A code point takes up to 4 bytes, and file systems limit a name to 255 bytes.
const MAX_FILE_SUBJECT_LENGTH = 50;

export function getPageLayout(regionCode) {
  return LETTER_REGION_CODES.has(regionCode) ? LETTER_PAGE : A4_PAGE;
}

function getWords(text) {
  return text.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
}

/** Returns a name such as `Lendkeep-Sam-2027-01-10.pdf`. Only the letters and digits of `subject` are kept. */
export function buildExportFileName({ subject, date, extension }) {
  const shortSubject = truncateText(getWords(subject).join(' '), MAX_FILE_SUBJECT_LENGTH);
  return `${['Lendkeep', ...getWords(shortSubject), date].join('-')}.${extension}`;
}
