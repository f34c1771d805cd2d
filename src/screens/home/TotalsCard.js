import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import SummaryCard from '../../components/SummaryCard';
import { useCompactLayout } from '../../components/useCompactLayout';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerStore } from '../../store/ledgerStore';

// From this size, an amount no longer fits half of the card on the narrowest phone.
const LONG_AMOUNT_MINOR = 100_000_000;
const NO_BREAK_SPACE = '\u00A0';

/** Returns the leading `number` and `unit` of a direction's `total`, and the `details` under them. */
function useTotalText({ amounts, itemCount }, isAmountHidden) {
  const { t } = useTranslation();
  const { formatAmount, formatAmountNumber, formatInteger } = useFormatters();
  const defaultCurrency = useLedgerStore((state) => state.settings.defaultCurrency);
  if (amounts.length === 0 && itemCount > 0) {
    return { number: formatInteger(itemCount), unit: t('home.itemUnit', { count: itemCount }), details: [] };
  }

  const [mainAmount = { amountMinor: 0, currency: defaultCurrency }, ...otherAmounts] = amounts;
  const itemTexts = itemCount > 0 ? [t('entry.itemCount', { count: itemCount })] : [];
  if (isAmountHidden) return { number: null, unit: mainAmount.currency, details: itemTexts };
  return {
    number: formatAmountNumber(mainAmount.amountMinor, mainAmount.currency),
    unit: mainAmount.currency,
    details: [...otherAmounts.map(({ amountMinor, currency }) => formatAmount(amountMinor, currency)), ...itemTexts],
  };
}

function DirectionTotal({ direction, total, isAmountHidden, className }) {
  const { t } = useTranslation();
  const { number, unit, details } = useTotalText(total, isAmountHidden);
  const label = t(`balance.heading.${direction}`);
  const spokenTotal = number === null ? t('entry.hiddenAmountLabel') : `${number} ${unit}`;

  return (
    <View accessible aria-label={[`${label} ${spokenTotal}`, ...details].join(', ')} className={className}>
      <AppText variant="section" color={direction} className="mb-1">
        {label}
      </AppText>
      <AmountText number={number ?? t('entry.hiddenAmount')} unit={unit} size={28} />
      {details.length > 0 && (
        <AppText variant="caption" color="foreground-muted">
          {details.map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE)).join(' · ')}
        </AppText>
      )}
    </View>
  );
}

/** Compares the two leading amounts, which is meaningful only when they are in one currency. */
function BalanceBar({ totals }) {
  const [[lent], [borrowed]] = [totals.lent.amounts, totals.borrowed.amounts];
  if (!(lent || borrowed) || (lent && borrowed && lent.currency !== borrowed.currency)) return null;
  const sumMinor = (lent?.amountMinor ?? 0) + (borrowed?.amountMinor ?? 0);
  const getShareStyle = ({ amountMinor }) => ({ flexGrow: amountMinor / sumMinor });
  return (
    <View aria-hidden className="h-1.5 flex-row gap-[3px]">
      {lent && <View className="min-w-[6px] rounded-full bg-lent" style={getShareStyle(lent)} />}
      {borrowed && <View className="min-w-[6px] rounded-full bg-borrowed" style={getShareStyle(borrowed)} />}
    </View>
  );
}

export default function TotalsCard({ totals, isAmountHidden }) {
  const amounts = [...totals.lent.amounts, ...totals.borrowed.amounts];
  const isStacked = useCompactLayout() || amounts.some(({ amountMinor }) => amountMinor >= LONG_AMOUNT_MINOR);
  const totalProps = { isAmountHidden, className: isStacked ? '' : 'flex-1' };
  return (
    <SummaryCard>
      <View className={`gap-3 ${isStacked ? '' : 'flex-row'}`}>
        <DirectionTotal direction="lent" total={totals.lent} {...totalProps} />
        <DirectionTotal direction="borrowed" total={totals.borrowed} {...totalProps} />
      </View>
      {!isAmountHidden && <BalanceBar totals={totals} />}
    </SummaryCard>
  );
}
