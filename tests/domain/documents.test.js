import { buildExportFileName, getPageLayout } from '../../src/domain/documents';
import { html } from '../../src/domain/html';

function buildPdfName(subject) {
  return buildExportFileName({ subject, date: '2027-01-10', extension: 'pdf' });
}

test.each([
  ['US', 612, 792],
  ['MX', 612, 792],
  ['DE', 595, 842],
  [null, 595, 842],
])('uses the paper size of region %s', (regionCode, width, height) => {
  expect(getPageLayout(regionCode)).toMatchObject({ width, height });
});

test.each([
  ['Sam Berg', 'Lendkeep-Sam-Berg-2027-01-10.pdf'],
  ['../a/b\\c:*?"<>|%#', 'Lendkeep-a-b-c-2027-01-10.pdf'],
  ['Νίκος 🎸', 'Lendkeep-Νίκος-2027-01-10.pdf'],
  ['प्रिया', 'Lendkeep-प्रिया-2027-01-10.pdf'],
  ['❤️', 'Lendkeep-2027-01-10.pdf'],
])('names the file of subject %s', (subject, expectedName) => {
  expect(buildPdfName(subject)).toBe(expectedName);
});

test('keeps the file name of a long subject within 255 bytes', () => {
  expect(Buffer.byteLength(buildPdfName('𠮷'.repeat(180)))).toBeLessThanOrEqual(255);
});

test('escapes interpolated text in HTML', () => {
  expect(html`<p>${`<b a="1">Tom & Jerry's`}</p>`.markup).toBe('<p>&lt;b a=&quot;1&quot;&gt;Tom &amp; Jerry&#39;s</p>');
});

test('inserts HTML fragments without escaping them again', () => {
  expect(html`<p>${[html`<b>${'&'}</b>`, false, null, 0]}</p>`.markup).toBe('<p><b>&amp;</b>0</p>');
});
