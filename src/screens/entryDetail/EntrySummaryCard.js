import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import ProgressBar from '../../components/ProgressBar';
import SummaryCard from '../../components/SummaryCard';
import { useFormatters } from '../../hooks/useFormatters';
import { useEntryText } from '../shared/useEntryText';

function getProgressText({ status, remainingMinor, repaidMinor, amountMinor, currency }, t, formatters) {
  const { formatAmount, formatAmountNumber } = formatters;
  if (remainingMinor < 0) return t('entryDetail.overpaid', { amount: formatAmount(-remainingMinor, currency) });
  if (remainingMinor === 0) return t('entryDetail.repaidInFull');
  if (status === 'completed') return t('entryDetail.settledShort', { amount: formatAmount(remainingMinor, currency) });
  if (repaidMinor === 0) return t('entryDetail.nothingRepaid');
  return t('entryDetail.repaidOf', {
    repaid: formatAmountNumber(repaidMinor, currency),
    amount: formatAmount(amountMinor, currency),
  });
}

function MoneyBalance({ entry }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const shownMinor = entry.status === 'open' ? entry.remainingMinor : entry.amountMinor;
  return (
    <View className="gap-2">
      <AmountText number={formatters.formatAmountNumber(shownMinor, entry.currency)} unit={entry.currency} />
      <ProgressBar fraction={entry.repaidMinor / entry.amountMinor} tone={entry.direction} />
      <AppText variant="caption" color={entry.remainingMinor < 0 ? 'warning' : 'foreground-muted'}>
        {getProgressText(entry, t, formatters)}
      </AppText>
    </View>
  );
}

export default function EntrySummaryCard({ entry, onMarkCompleted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { getPersonName, getStatus, getTitle } = useEntryText();
  const name = getPersonName(entry);
  const status = getStatus(entry, { isStandalone: true });
  const isMoney = entry.kind === 'money';
  const isOpen = entry.status === 'open';

  return (
    <SummaryCard className="gap-4 p-5">
      <Pressable
        role="button"
        accessibilityHint={t('entryDetail.openPerson', { name })}
        onPress={() => navigation.navigate('PersonDetail', { personId: entry.personId })}
        className="flex-row items-center gap-3 active:opacity-60"
      >
        <Avatar name={name} tone={entry.direction} />
        <View className="flex-1">
          <AppText variant="rowTitle">{isMoney ? getTitle(entry) : name}</AppText>
          <AppText variant="caption" color="foreground-muted">
            {t(`entryDetail.origin.${entry.kind}`, { context: entry.direction, name, date: formatDate(entry.lentOn) })}
          </AppText>
        </View>
      </Pressable>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="section" color="primary-text">
            {t(`entryDetail.heading.${isOpen ? entry.kind : 'completed'}`, { context: entry.direction })}
          </AppText>
          <Badge label={status.label} tone={isOpen ? status.tone : 'lent'} />
        </View>
        {isMoney ? <MoneyBalance entry={entry} /> : <AppText variant="title">{getTitle(entry)}</AppText>}
      </View>
      {isOpen && isMoney && (
        <Button
          icon="add"
          label={t('actions.recordRepayment')}
          onPress={() => navigation.navigate('RecordRepayment', { entryId: entry.id })}
        />
      )}
      {isOpen && !isMoney && (
        <Button icon="checkmark-done" label={t('actions.markReturned')} onPress={onMarkCompleted} />
      )}
    </SummaryCard>
  );
}
