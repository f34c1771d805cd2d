import { layOutStepChart } from '../../src/domain/stepChart';

function layOutPoints(balancesByDate) {
  const points = Object.entries(balancesByDate).map(([date, balanceMinor]) => ({ date, balanceMinor }));
  return layOutStepChart({ openingMinor: 0, points }, { today: '2027-01-10', width: 100, height: 40 });
}

test('gives each step a width proportional to its duration', () => {
  const { lent } = layOutPoints({ '2027-01-06': 4000, '2027-01-07': 1000 });

  expect(lent.linePath).toBe('M8 40V0M8 0H29M29 0V30M29 30H100');
});

test('draws a negative balance below the zero line, in the borrowed path', () => {
  const chart = layOutPoints({ '2027-01-06': 3000, '2027-01-08': -1000 });

  expect(chart).toMatchObject({ zeroY: 30, todayY: 40, borrowed: { linePath: 'M50 30V40M50 40H100' } });
});

test('draws a history that starts today as one step', () => {
  expect(layOutPoints({ '2027-01-10': 2000 }).lent.linePath).toBe('M8 40V0M8 0H100');
});
