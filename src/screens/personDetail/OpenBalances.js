import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import { TONES } from '../../components/tones';
import { getItemBalances, getNetDirection, isOpenBothWays } from '../../domain/personSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { TONES_BY_NET_DIRECTION, usePersonText } from '../shared/usePersonText';

function MoneyBalance({ balance, isLeading }) {
  const { t } = useTranslation();
  const { formatAmountNumber } = useFormatters();
  const { getBalanceText } = usePersonText();
  const { currency, lentMinor, borrowedMinor, netMinor } = balance;
  const direction = getNetDirection(netMinor);
  const grossText = isOpenBothWays(balance)
    ? [lentMinor, -borrowedMinor].map((amountMinor) => getBalanceText({ currency, netMinor: amountMinor })).join(' · ')
    : null;

  return (
    <View accessible aria-label={[getBalanceText(balance), grossText].filter(Boolean).join(', ')}>
      <AppText variant="section" color={TONES[TONES_BY_NET_DIRECTION[direction]].color}>
        {t(`balance.heading.${direction}`)}
      </AppText>
      <AmountText
        number={formatAmountNumber(Math.abs(netMinor), currency)}
        unit={currency}
        size={isLeading ? 44 : 28}
      />
      {grossText && (
        <AppText variant="caption" color="foreground-muted">
          {grossText}
        </AppText>
      )}
    </View>
  );
}

/** The net balance in each currency of a person's `summary`, with both directions where both are open, then items. */
export default function OpenBalances({ name, summary }) {
  const { t } = useTranslation();
  const itemBalances = getItemBalances(summary);
  return (
    <View className="gap-3">
      {summary.balances.map((balance, index) => (
        <MoneyBalance key={balance.currency} balance={balance} isLeading={index === 0} />
      ))}
      {itemBalances.length > 0 && (
        <View className="flex-row gap-3">
          {itemBalances.map(({ direction, count }) => (
            <View key={direction} accessible className="flex-1">
              <AppText variant="section" color={direction} numberOfLines={1}>
                {t(`balance.itemHeading.${direction}`, { name })}
              </AppText>
              <AppText variant={summary.balances.length === 0 ? 'title' : 'heading'}>
                {t('entry.itemCount', { count })}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
