import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Chip from '../../components/Chip';
import SummaryCard from '../../components/SummaryCard';
import BalanceChart from './BalanceChart';
import OpenBalances from './OpenBalances';

/** The chart of one currency, with chips that select it when there are several. */
function BalanceHistory({ histories, initialCurrency }) {
  const { t } = useTranslation();
  const [selectedCurrency, setSelectedCurrency] = useState(null);
  const history = histories.find(({ currency }) => currency === (selectedCurrency ?? initialCurrency)) ?? histories[0];
  return (
    <>
      <BalanceChart history={history} />
      {histories.length > 1 && (
        <View className="flex-row flex-wrap gap-1.5">
          {histories.map(({ currency }) => (
            <Chip
              key={currency}
              label={currency}
              accessibilityLabel={t('personDetail.chart.currency', { currency })}
              isSelected={currency === history.currency}
              onPress={() => setSelectedCurrency(currency)}
            />
          ))}
        </View>
      )}
    </>
  );
}

export default function PersonSummaryCard({ detail }) {
  const { t } = useTranslation();
  const { person, summary, completedCount, histories } = detail;
  return (
    <SummaryCard>
      <View className="flex-row items-center gap-3">
        <View className="rounded-full border border-primary-border">
          <Avatar name={person.name} size={48} />
        </View>
        <View className="flex-1 items-start">
          <AppText role="heading" variant="heading" numberOfLines={3} className="max-w-full">
            {person.name}
          </AppText>
          {person.note && (
            <AppText variant="caption" color="foreground-muted" numberOfLines={3} className="max-w-full">
              {person.note}
            </AppText>
          )}
        </View>
      </View>
      {summary.openCount > 0 && <OpenBalances name={person.name} summary={summary} />}
      {summary.openCount === 0 && completedCount > 0 && (
        <View accessible>
          <AppText variant="title">{t('people.allSquare')}</AppText>
          <AppText variant="caption" color="foreground-muted">
            {t('personDetail.allSquareMessage')}
          </AppText>
        </View>
      )}
      {histories.length > 0 && <BalanceHistory histories={histories} initialCurrency={summary.balances[0]?.currency} />}
    </SummaryCard>
  );
}
