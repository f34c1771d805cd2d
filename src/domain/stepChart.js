import { countDaysBetween } from './calendarDates';

// The opening balance and today's balance have no duration, so each gets this fraction of the width.
const END_STEP_FRACTION = 0.08;

/** Returns one `{ startX, endX, balanceMinor }` per balance. The width of a step is proportional to its duration. */
function getSteps({ openingMinor, points }, { today, width }) {
  const endStepWidth = width * END_STEP_FRACTION;
  const dayWidth = (width - 2 * endStepWidth) / Math.max(countDaysBetween(points[0].date, today), 1);
  const getX = (date) => endStepWidth + countDaysBetween(points[0].date, date) * dayWidth;
  const boundaries = [0, ...points.map(({ date }) => getX(date)), width];
  const balances = [openingMinor, ...points.map(({ balanceMinor }) => balanceMinor)];
  return balances.map((balanceMinor, index) => ({
    startX: boundaries[index],
    endX: boundaries[index + 1],
    balanceMinor,
  }));
}

/** Returns the SVG path data of the part of `steps` that is on one side of 0. `clamp` maps the other side to 0. */
function buildPaths(steps, getY, clamp) {
  const zeroY = getY(0);
  let linePath = '';
  let areaPath = `M0 ${zeroY}`;
  let previousY = getY(clamp(steps[0].balanceMinor));
  for (const { startX, endX, balanceMinor } of steps) {
    const y = getY(clamp(balanceMinor));
    if (y !== previousY) linePath += `M${startX} ${previousY}V${y}`;
    if (y !== zeroY) linePath += `M${startX} ${y}H${endX}`;
    areaPath += `V${y}H${endX}`;
    previousY = y;
  }
  return { linePath, areaPath: `${areaPath}V${zeroY}Z` };
}

/** Returns the `highestMinor` and `lowestMinor` balance of `history`. The range always includes 0. */
export function getBalanceRange({ points }) {
  const balances = points.map(({ balanceMinor }) => balanceMinor);
  return { highestMinor: Math.max(0, ...balances), lowestMinor: Math.min(0, ...balances) };
}

/**
 * Lays out a history of `getBalanceHistories` in a `width` × `height` box. Returns the y of a balance of 0 and of
 * today's balance, and a `{ linePath, areaPath }` for each direction: `lent` above 0 and `borrowed` below.
 */
export function layOutStepChart(history, { today, width, height }) {
  const steps = getSteps(history, { today, width });
  const { highestMinor, lowestMinor } = getBalanceRange(history);
  const getY = (balanceMinor) => (height * (highestMinor - balanceMinor)) / (highestMinor - lowestMinor);
  return {
    zeroY: getY(0),
    todayY: getY(steps[steps.length - 1].balanceMinor),
    lent: buildPaths(steps, getY, (balanceMinor) => Math.max(balanceMinor, 0)),
    borrowed: buildPaths(steps, getY, (balanceMinor) => Math.min(balanceMinor, 0)),
  };
}
