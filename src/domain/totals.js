function sumDirection(entries, primaryCurrency) {
  const amountsByCurrency = new Map();
  let itemCount = 0;
  for (const { kind, currency, remainingMinor, quantity } of entries) {
    if (kind === 'item') itemCount += quantity;
    else amountsByCurrency.set(currency, (amountsByCurrency.get(currency) ?? 0) + remainingMinor);
  }
  const otherCurrencies = [...amountsByCurrency.keys()].filter((currency) => currency !== primaryCurrency).sort();
  const currencies = amountsByCurrency.has(primaryCurrency) ? [primaryCurrency, ...otherCurrencies] : otherCurrencies;
  return {
    amounts: currencies.map((currency) => ({ currency, amountMinor: amountsByCurrency.get(currency) })),
    itemCount,
  };
}

/**
 * Returns the gross totals of `openEntries` as `{ lent, borrowed }`, each `{ amounts, itemCount }`. `amounts` has one
 * `{ currency, amountMinor }` per currency, `primaryCurrency` first.
 */
export function getGrossTotals(openEntries, primaryCurrency) {
  const filterByDirection = (direction) => openEntries.filter((entry) => entry.direction === direction);
  return {
    lent: sumDirection(filterByDirection('lent'), primaryCurrency),
    borrowed: sumDirection(filterByDirection('borrowed'), primaryCurrency),
  };
}

/** Returns one `{ currency, lentMinor, borrowedMinor, netMinor }` per currency of `grossTotals`; lent is positive. */
export function getNetBalances({ lent, borrowed }) {
  const findAmount = ({ amounts }, currency) =>
    amounts.find((amount) => amount.currency === currency)?.amountMinor ?? 0;
  const currencies = new Set([...lent.amounts, ...borrowed.amounts].map(({ currency }) => currency));
  return [...currencies].map((currency) => {
    const lentMinor = findAmount(lent, currency);
    const borrowedMinor = findAmount(borrowed, currency);
    return { currency, lentMinor, borrowedMinor, netMinor: lentMinor - borrowedMinor };
  });
}
