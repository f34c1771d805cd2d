import { getBalanceHistories } from '../../src/domain/balanceHistory';

const LOAN = {
  id: 'loan',
  kind: 'money',
  direction: 'lent',
  amountMinor: 5000,
  currency: 'EUR',
  lentOn: '2026-12-01',
  completedOn: null,
};

function buildRepayment(paidOn, amountMinor, currency = 'EUR') {
  return { entryId: 'loan', paidOn, amountMinor, currency };
}

function getHistories(entries, repayments = [], startDate = null) {
  return getBalanceHistories({ entries, repayments, startDate, today: '2027-01-10' });
}

function getPoints(entries, repayments) {
  const [{ points }] = getHistories(entries, repayments);
  return points.map(({ date, balanceMinor }) => `${date} ${balanceMinor}`);
}

test('rises on the day of a loan and falls on the day of a repayment', () => {
  expect(getPoints([LOAN], [buildRepayment('2026-12-20', 2000)])).toEqual(['2026-12-01 5000', '2026-12-20 3000']);
});

test('counts borrowed money as negative', () => {
  const borrowed = { ...LOAN, id: 'borrowed', direction: 'borrowed', amountMinor: 8000, lentOn: '2026-12-05' };

  expect(getPoints([borrowed, LOAN])).toEqual(['2026-12-01 5000', '2026-12-05 -3000']);
});

test('drops the unpaid remainder on the day that an entry is marked settled', () => {
  const settledLoan = { ...LOAN, completedOn: '2027-01-03' };

  expect(getPoints([settledLoan], [buildRepayment('2026-12-20', 2000)])).toEqual([
    '2026-12-01 5000',
    '2026-12-20 3000',
    '2027-01-03 0',
  ]);
});

test('stops at 0 when merged repayments exceed the amount', () => {
  const repayments = [buildRepayment('2026-12-10', 4000), buildRepayment('2026-12-20', 4000)];

  expect(getPoints([{ ...LOAN, completedOn: '2027-01-03' }], repayments)).toEqual([
    '2026-12-01 5000',
    '2026-12-10 1000',
    '2026-12-20 0',
  ]);
});

test('ignores a repayment in another currency than its entry', () => {
  expect(getPoints([LOAN], [buildRepayment('2026-12-20', 2000, 'USD')])).toEqual(['2026-12-01 5000']);
});

test('counts a repayment dated before its loan on the day of the loan', () => {
  expect(getPoints([LOAN], [buildRepayment('2026-11-20', 2000)])).toEqual(['2026-12-01 3000']);
});

test('counts a loan dated after today as made today', () => {
  expect(getPoints([{ ...LOAN, lentOn: '2027-01-11' }])).toEqual(['2027-01-10 5000']);
});

test('returns one history per currency and none for items', () => {
  const entries = [
    LOAN,
    { ...LOAN, id: 'yen', currency: 'JPY' },
    { ...LOAN, id: 'drill', kind: 'item', currency: null },
  ];

  expect(getHistories(entries).map(({ currency }) => currency)).toEqual(['EUR', 'JPY']);
});

test('returns no history for a loan that was completed on the day it was made', () => {
  expect(getHistories([{ ...LOAN, completedOn: '2026-12-01' }])).toEqual([]);
});

test('opens with the balance at the end of startDate', () => {
  const repayments = [buildRepayment('2026-12-10', 1000), buildRepayment('2026-12-20', 1000)];

  expect(getHistories([LOAN], repayments, '2026-12-15')).toEqual([
    {
      currency: 'EUR',
      openingMinor: 4000,
      points: [
        { date: '2026-12-15', balanceMinor: 4000 },
        { date: '2026-12-20', balanceMinor: 3000 },
      ],
    },
  ]);
});
