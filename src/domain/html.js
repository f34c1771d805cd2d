const ENTITIES_BY_CHARACTER = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function renderValue(value) {
  if (value === false || value === null) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value.markup ?? String(value).replace(/[&<>"']/g, (character) => ENTITIES_BY_CHARACTER[character]);
}

/**
 * A template tag that returns a fragment, `{ markup }`. Every interpolated value is escaped unless it is a fragment.
 * Arrays are concatenated, and `false` and `null` render nothing.
 */
export function html(strings, ...values) {
  return { markup: strings.reduce((markup, string, index) => markup + renderValue(values[index - 1]) + string) };
}
