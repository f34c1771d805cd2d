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

function DirectionTotal({ direction, total, isAmountHidden, className }) {
  const { t } = useTranslation();
  const { formatAmount, formatAmountNumber } = useFormatters();
  const defaultCurrency = useLedgerStore((state) => state.settings.defaultCurrency);
  const [mainAmount = { amountMinor: 0, currency: defaultCurrency }, ...otherAmounts] = total.amounts;

  const label = t(`home.total.${direction}`);
  const number = isAmountHidden
    ? t('entry.hiddenAmount')
    : formatAmountNumber(mainAmount.amountMinor, mainAmount.currency);
  const details = [
    ...(isAmountHidden ? [] : otherAmounts.map(({ amountMinor, currency }) => formatAmount(amountMinor, currency))),
    ...(total.itemCount > 0 ? [t('entry.itemCount', { count: total.itemCount })] : []),
  ];
  const spokenAmount = isAmountHidden ? t('entry.hiddenAmountLabel') : `${number} ${mainAmount.currency}`;

  return (
    <View accessible aria-label={[`${label} ${spokenAmount}`, ...details].join(', ')} className={className}>
      <AppText variant="section" color={direction} className="mb-1">
        {label}
      </AppText>
      <AmountText number={number} unit={mainAmount.currency} size={28} />
      <View className="flex-row flex-wrap gap-x-2.5">
        {details.map((detail) => (
          <AppText key={detail} variant="caption" color="foreground-muted" className="max-w-full">
            {detail}
          </AppText>
        ))}
      </View>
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
