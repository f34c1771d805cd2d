import { searchCurrencies } from '../../src/domain/currencies';
import { getRepaymentPresets } from '../../src/domain/entries';
import { getChangedFieldTimestamps } from '../../src/domain/fieldTimestamps';
import { normalizeSearchText } from '../../src/domain/text';

test('offers all, the previous amount and half for a repayment', () => {
  expect(getRepaymentPresets({ remainingMinor: 1001, repayments: [{ kind: 'payment', amountMinor: 200 }] })).toEqual([
    { preset: 'all', amountMinor: 1001 },
    { preset: 'previous', amountMinor: 200 },
    { preset: 'half', amountMinor: 500 },
  ]);
});

test('does not offer an offset as the previous amount', () => {
  const repayments = [
    { kind: 'payment', amountMinor: 200 },
    { kind: 'offset', amountMinor: 137 },
  ];

  expect(getRepaymentPresets({ remainingMinor: 1000, repayments })).toContainEqual({
    preset: 'previous',
    amountMinor: 200,
  });
});

test('offers no repayment preset of zero or above the remaining balance', () => {
  expect(getRepaymentPresets({ remainingMinor: 1, repayments: [{ kind: 'payment', amountMinor: 200 }] })).toEqual([
    { preset: 'all', amountMinor: 1 },
  ]);
});

test('advances a field timestamp when the clock is behind it', () => {
  const record = { name: 'Sam', note: null, createdAt: 100, fieldUpdatedAt: { name: 500 } };

  expect(getChangedFieldTimestamps('people', record, { name: 'Samuel', note: null }, 200)).toEqual({ name: 501 });
});

test.each([
  [' Zoë ', 'zoe'],
  ['ŁUKASZ  Søren', 'lukasz soren'],
  ['Νίκος', 'νικοσ'],
  ['İpek', 'ipek'],
  ['O’Brien', "o'brien"],
])('normalizes the search text "%s" to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('lists a currency whose code matches before those whose name does', () => {
  expect(searchCurrencies('ron').map(({ code }) => code)).toEqual(['RON', 'DKK', 'ISK', 'NOK', 'SEK']);
});

test('finds a currency by a country that its name omits', () => {
  expect(searchCurrencies('japan').map(({ code }) => code)).toEqual(['JPY']);
});
