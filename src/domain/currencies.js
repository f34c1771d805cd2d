import iso4217Currencies from 'currency-codes/data';
import { normalizeSearchText } from './text';

// Metals, accounting units, fund codes and test codes, which nobody hands to a friend.
const NON_CIRCULATING_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(' '),
);

// ISO 4217 gained XCG after the package's table was published.
const ADDITIONAL_CURRENCIES = [
  { code: 'XCG', currency: 'Caribbean Guilder', digits: 2, countries: ['Curaçao', 'Sint Maarten'] },
];

export const CURRENCIES = [...iso4217Currencies, ...ADDITIONAL_CURRENCIES]
  .filter(({ code }) => !NON_CIRCULATING_CODES.has(code))
  .map(({ code, currency, digits, countries }) => ({ code, name: currency.trim(), decimalPlaces: digits, countries }))
  .sort((first, second) => (first.code < second.code ? -1 : 1));

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code) {
  return CURRENCIES_BY_CODE.has(code);
}

/** Returns the ISO 4217 minor unit exponent. `Intl` disagrees with ISO 4217 for some currencies, such as HUF. */
export function getDecimalPlaces(code) {
  if (!isCurrencyCode(code)) throw new RangeError(`currency ${code} is not an ISO 4217 code`);
  return CURRENCIES_BY_CODE.get(code).decimalPlaces;
}

/** Returns the currencies that match `searchText`: by code first, then by name, then by country. */
export function searchCurrencies(searchText) {
  const query = normalizeSearchText(searchText);
  const matchesCode = ({ code }) => code.toLowerCase().startsWith(query);
  const matchesName = ({ code, name }) => normalizeSearchText(`${code} ${name}`).includes(query);
  const matchesCountry = ({ countries }) => countries.some((country) => normalizeSearchText(country).startsWith(query));
  return [...new Set([matchesCode, matchesName, matchesCountry].flatMap((isMatch) => CURRENCIES.filter(isMatch)))];
}
