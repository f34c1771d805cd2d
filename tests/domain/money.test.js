import * as fc from 'fast-check';
import { MAX_AMOUNT_MINOR } from '../../src/constants/limits';
import { CURRENCIES, getDecimalPlaces } from '../../src/domain/currencies';
import { formatAmount, formatAmountInput, formatPlainAmount, parseAmount } from '../../src/domain/money';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'es-ES', 'ar-EG', 'fa-IR', 'bn-BD', 'ja-JP'];

test.each([
  ['JPY', 0],
  ['EUR', 2],
  ['HUF', 2],
  ['KWD', 3],
  ['XCG', 2],
])('%s has %i decimal places', (currency, expected) => {
  expect(getDecimalPlaces(currency)).toBe(expected);
});

test.each([
  [2000, 'EUR', 'en-US', '20.00 EUR'],
  [1500, 'JPY', 'en-US', '1,500 JPY'],
  [1, 'EUR', 'en-US', '0.01 EUR'],
  [123450, 'EUR', 'de-DE', '1.234,50 EUR'],
  [1234, 'KWD', 'en-US', '1.234 KWD'],
  [-50, 'EUR', 'en-US', '-0.50 EUR'],
  [12345, 'EGP', 'ar-EG', '١٢٣٫٤٥ EGP'],
])('formats %i %s in %s as %s', (amountMinor, currency, locale, expected) => {
  expect(formatAmount(amountMinor, currency, locale)).toBe(expected);
});

test('formats a plain amount with a dot and no grouping', () => {
  expect(formatPlainAmount(123456705, 'EUR')).toBe('1234567.05');
});

test.each([
  ['19.9', 'EUR', 'en-US', 1990],
  ['1.15', 'EUR', 'en-US', 115],
  ['4.35', 'EUR', 'en-US', 435],
  ['15,38', 'EUR', 'en-US', 1538],
  ['15.38', 'EUR', 'de-DE', 1538],
  ['12.', 'EUR', 'en-US', 1200],
  ['.5', 'EUR', 'en-US', 50],
  ['1,659.84', 'EUR', 'de-DE', 165984],
  ['1.659,84', 'EUR', 'en-US', 165984],
  ['1 659,84', 'EUR', 'en-US', 165984],
  ['1\u202f659,84', 'EUR', 'fr-FR', 165984],
  ['1’659.84', 'CHF', 'de-CH', 165984],
  ['1.234.567', 'EUR', 'en-US', 123456700],
  ['12,34,567', 'INR', 'en-IN', 123456700],
  ['1,234', 'EUR', 'en-US', 123400],
  ['1.234', 'KWD', 'en-US', 1234],
  ['١٢٣٫٤٥', 'EUR', 'en-US', 12345],
  ['１２．５', 'EUR', 'en-US', 1250],
  [' €20 ', 'EUR', 'en-US', 2000],
  ['20 eur', 'EUR', 'en-US', 2000],
  ['R$ 20,50', 'BRL', 'pt-BR', 2050],
  ['20 zł', 'PLN', 'pl-PL', 2000],
  ['20,00 US$', 'USD', 'es-ES', 2000],
  ['MX$20', 'MXN', 'en-US', 2000],
  ['¢500', 'CRC', 'es-CR', 50000],
  ['﷼500', 'IRR', 'fa-IR', 50000],
  ['25000000', 'IDR', 'id-ID', 2500000000],
  ['99999999999.99', 'EUR', 'en-US', 9999999999999],
])('parses "%s" %s in %s as %i', (text, currency, locale, expected) => {
  expect(parseAmount(text, currency, locale)).toEqual({ amountMinor: expected });
});

test.each([
  ['', 'EUR', 'en-US', 'amountRequired'],
  [',', 'EUR', 'en-US', 'amountNotNumeric'],
  ['0', 'EUR', 'en-US', 'amountNotPositive'],
  ['-5', 'EUR', 'en-US', 'amountNotPositive'],
  ['1e3', 'EUR', 'en-US', 'amountNotNumeric'],
  ['abc', 'EUR', 'en-US', 'amountNotNumeric'],
  ['2k€', 'EUR', 'fr-FR', 'amountNotNumeric'],
  ['1.5 M$', 'USD', 'en-US', 'amountNotNumeric'],
  ['50¢', 'USD', 'en-US', 'amountNotNumeric'],
  ['$19⁹⁹', 'USD', 'en-US', 'amountNotNumeric'],
  ['20 USD', 'EUR', 'en-US', 'amountOtherCurrency'],
  ['20 INR', 'EUR', 'en-US', 'amountOtherCurrency'],
  ['15..38', 'EUR', 'en-US', 'amountInvalidGroups'],
  ['12 50', 'EUR', 'en-US', 'amountInvalidGroups'],
  ['0,500', 'EUR', 'en-US', 'amountInvalidGroups'],
  ['1,234', 'EUR', 'de-DE', 'amountTooManyDecimals'],
  ['1.2345', 'EUR', 'en-US', 'amountTooManyDecimals'],
  ['15.5', 'JPY', 'en-US', 'amountHasDecimals'],
  ['1.234', 'EUR', 'fr-FR', 'amountAmbiguous'],
  ['100000000000', 'EUR', 'en-US', 'amountTooLarge'],
])('rejects "%s" %s in %s with %s', (text, currency, locale, expected) => {
  expect(parseAmount(text, currency, locale)).toEqual({ errorCode: expected });
});

test.each([
  ['formatAmount', formatAmount],
  ['formatAmountInput', formatAmountInput],
])('parses any output of %s back to the same amount', (_name, format) => {
  const amounts = fc.oneof(fc.integer({ min: 1, max: 2_000_000 }), fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }));
  const currencies = fc.constantFrom(...CURRENCIES.map(({ code }) => code));
  const property = fc.property(amounts, currencies, fc.constantFrom(...LOCALES), (amountMinor, currency, locale) => {
    expect(parseAmount(format(amountMinor, currency, locale), currency, locale)).toEqual({ amountMinor });
  });
  fc.assert(property, { seed: 20270110, numRuns: 2000 });
});
