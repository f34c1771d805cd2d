import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import { useFormatters } from '../../hooks/useFormatters';

/** One repayment that counts toward no entry, with the reason. Only an entry that still exists can be opened. */
export default function UnmatchedRepaymentCard({ repayment, onOpenEntry, onDismiss }) {
  const { t } = useTranslation();
  const { formatAmountNumber, formatDate } = useFormatters();
  const { amountMinor, currency, entryCurrency, entryTitle, note, paidOn, personName, reason } = repayment;

  return (
    <View className="gap-3 rounded-row border border-border bg-surface p-4">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Badge tone="warning" label={t(`unmatchedRepayments.reasons.${reason}.label`)} />
          <AppText variant="caption" color="foreground-muted">
            {t('unmatchedRepayments.paidOn', { date: formatDate(paidOn) })}
          </AppText>
        </View>
        <AmountText number={formatAmountNumber(amountMinor, currency)} unit={currency} size={28} />
        {personName !== null && (
          <AppText variant="rowTitle" numberOfLines={1}>
            {personName}
          </AppText>
        )}
        {entryTitle !== null && <AppText numberOfLines={2}>{entryTitle}</AppText>}
        {note !== null && <AppText color="foreground-muted">{t('unmatchedRepayments.note', { note })}</AppText>}
      </View>
      <AppText variant="caption" color="foreground-muted" className="border-t border-border pt-3">
        {t(`unmatchedRepayments.reasons.${reason}.message`, { currency, entryCurrency })}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {reason !== 'entryDeleted' && (
          <Button isSmall label={t('unmatchedRepayments.openEntry')} onPress={onOpenEntry} className="grow" />
        )}
        <Button
          isSmall
          variant="secondary"
          label={t('unmatchedRepayments.dismiss')}
          onPress={onDismiss}
          className="grow"
        />
      </View>
    </View>
  );
}
