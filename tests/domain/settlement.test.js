import * as fc from 'fast-check';
import { MAX_AMOUNT_MINOR } from '../../src/constants/limits';
import { allocateSettlement, getSettlementErrors, getSettlementLimits } from '../../src/domain/settlement';

const TODAY = '2027-01-10';
const PAYMENT = { currency: 'EUR', direction: 'lent', includesOffset: false, paidOn: TODAY, note: null };

function buildEntry(id, remainingMinor, fields = {}) {
  return { id, remainingMinor, direction: 'lent', currency: 'EUR', lentOn: '2027-01-01', dueOn: null, ...fields };
}

function allocateAmounts(entries, settlement) {
  const allocations = allocateSettlement(entries, { ...PAYMENT, ...settlement });
  return allocations.map(({ entry, offsetMinor, paymentMinor }) => [entry.id, offsetMinor, paymentMinor]);
}

const TWO_WAY_ENTRIES = [
  buildEntry('dinner', 1200),
  buildEntry('taxi', 800),
  buildEntry('coffee', 500, { direction: 'borrowed' }),
];

describe('allocateSettlement', () => {
  test('pays the earliest due entry first and undated entries last', () => {
    const entries = [
      buildEntry('undated', 1000),
      buildEntry('february', 1000, { dueOn: '2027-02-01' }),
      buildEntry('january', 1000, { dueOn: '2027-01-05' }),
    ];

    expect(allocateAmounts(entries, { amountMinor: 1500 })).toEqual([
      ['january', 0, 1000],
      ['february', 0, 500],
      ['undated', 0, 0],
    ]);
  });

  test('pays the oldest first among entries with the same due date', () => {
    const entries = [buildEntry('newer', 1000), buildEntry('older', 1000, { lentOn: '2026-12-01' })];

    expect(allocateAmounts(entries, { amountMinor: 300 })).toEqual([
      ['older', 0, 300],
      ['newer', 0, 0],
    ]);
  });

  test('offsets both directions before it applies the payment', () => {
    expect(allocateAmounts(TWO_WAY_ENTRIES, { amountMinor: 1500, includesOffset: true })).toEqual([
      ['dinner', 500, 700],
      ['taxi', 0, 800],
      ['coffee', 500, 0],
    ]);
  });

  test('leaves the other direction unchanged without an offset', () => {
    expect(allocateAmounts(TWO_WAY_ENTRIES, { amountMinor: 500, direction: 'borrowed' })).toEqual([
      ['dinner', 0, 0],
      ['taxi', 0, 0],
      ['coffee', 0, 500],
    ]);
  });

  test('omits entries in other currencies', () => {
    const entries = [buildEntry('yen', 4500, { currency: 'JPY' }), buildEntry('euro', 1000)];

    expect(allocateAmounts(entries, { amountMinor: 1000 })).toEqual([['euro', 0, 1000]]);
  });
});

describe('allocateSettlement, for any entries and any valid payment', () => {
  const directionArbitrary = fc.constantFrom('lent', 'borrowed');
  const entryArbitrary = fc.record({
    direction: directionArbitrary,
    currency: fc.constantFrom('EUR', 'EUR', 'JPY'),
    remainingMinor: fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: MAX_AMOUNT_MINOR })),
    lentOn: fc.constantFrom('2026-11-01', '2026-12-01', '2027-01-01'),
    dueOn: fc.constantFrom(null, '2027-01-05', '2027-02-01'),
  });
  const caseArbitrary = fc
    .tuple(fc.array(entryArbitrary, { maxLength: 12 }), directionArbitrary, fc.boolean())
    .chain(([entries, direction, includesOffset]) => {
      const terms = { currency: 'EUR', direction, includesOffset };
      const { payableMinor } = getSettlementLimits(entries, terms);
      const amountArbitrary = fc.oneof(fc.constant(payableMinor), fc.integer({ min: 0, max: payableMinor }));
      return amountArbitrary.map((amountMinor) => ({ entries, settlement: { ...terms, amountMinor } }));
    });

  function checkProperty(assertAllocations) {
    const property = fc.property(caseArbitrary, ({ entries, settlement }) => {
      assertAllocations(allocateSettlement(entries, settlement), settlement);
    });
    fc.assert(property, { seed: 20270110, numRuns: 500 });
  }

  function sumProperty(allocations, direction, property) {
    return allocations
      .filter(({ entry }) => entry.direction === direction)
      .reduce((sum, allocation) => sum + allocation[property], 0);
  }

  test('allocates exactly the payment, in its direction only', () => {
    checkProperty((allocations, { direction, amountMinor }) => {
      expect({
        lent: sumProperty(allocations, 'lent', 'paymentMinor'),
        borrowed: sumProperty(allocations, 'borrowed', 'paymentMinor'),
      }).toEqual({ lent: 0, borrowed: 0, [direction]: amountMinor });
    });
  });

  test('never overpays an entry', () => {
    checkProperty((allocations) => {
      for (const { entry, offsetMinor, paymentMinor } of allocations) {
        expect(Math.min(offsetMinor, paymentMinor)).toBeGreaterThanOrEqual(0);
        expect(offsetMinor + paymentMinor).toBeLessThanOrEqual(entry.remainingMinor);
      }
    });
  });

  test('offsets the same amount in both directions', () => {
    checkProperty((allocations) => {
      expect(sumProperty(allocations, 'lent', 'offsetMinor')).toBe(sumProperty(allocations, 'borrowed', 'offsetMinor'));
    });
  });
});

describe('getSettlementErrors', () => {
  const getErrors = (entries, settlement) => getSettlementErrors(entries, { ...PAYMENT, ...settlement }, TODAY);

  test('rejects a payment above what remains after the offset', () => {
    expect(getErrors(TWO_WAY_ENTRIES, { amountMinor: 1501, includesOffset: true })).toMatchObject({
      amount: { code: 'amountExceedsRemaining', params: { amountMinor: 1500, currency: 'EUR' } },
    });
  });

  test('accepts an offset without a payment', () => {
    expect(getErrors(TWO_WAY_ENTRIES, { amountMinor: 0, includesOffset: true })).toEqual({});
  });

  test('rejects a payment of 0 when there is nothing to offset', () => {
    expect(getErrors([buildEntry('dinner', 1200)], { amountMinor: 0, includesOffset: true })).toMatchObject({
      amount: { code: 'amountNotPositive' },
    });
  });

  describe('with a date between two loans', () => {
    const entries = [buildEntry('older', 1000), buildEntry('newer', 1000, { lentOn: '2027-01-08' })];

    test('accepts a payment that reaches only the older loan', () => {
      expect(getErrors(entries, { amountMinor: 1000, paidOn: '2027-01-05' })).toEqual({});
    });

    test('rejects a payment that reaches the newer loan', () => {
      expect(getErrors(entries, { amountMinor: 1001, paidOn: '2027-01-05' })).toEqual({
        paidOn: { code: 'dateBeforeLentOn', params: { date: '2027-01-08' } },
      });
    });
  });
});
