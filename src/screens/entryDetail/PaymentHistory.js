import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import GroupCard from '../../components/GroupCard';
import IconButton from '../../components/IconButton';
import SectionLabel from '../../components/SectionLabel';
import { useFormatters } from '../../hooks/useFormatters';

const INITIAL_ROW_COUNT = 12;

function RepaymentRow({ repayment, direction, onDelete }) {
  const { t } = useTranslation();
  const { formatAmount, formatAmountNumber, formatPastDate } = useFormatters();
  const { amountMinor, currency, kind, note, paidOn, remainingAfterMinor } = repayment;
  const amount = formatAmount(amountMinor, currency);
  const date = formatPastDate(paidOn);
  const description = [kind === 'offset' && t('entryDetail.offset'), note].filter(Boolean).join(' · ');
  const balance = t(remainingAfterMinor < 0 ? 'entryDetail.balanceOver' : 'entryDetail.balanceLeft', {
    amount: formatAmountNumber(Math.abs(remainingAfterMinor), currency),
  });

  return (
    <View className="-mr-3 flex-row items-center">
      <View className="absolute left-0 right-3 top-0 h-px bg-border" />
      <View accessible className="flex-1 flex-row flex-wrap justify-between gap-x-3 py-3">
        <View className="min-w-[84px] flex-1">
          <AppText variant="label">{date}</AppText>
          {description !== '' && (
            <AppText variant="caption" color="foreground-muted">
              {description}
            </AppText>
          )}
        </View>
        <View className="max-w-full items-end">
          <AppText variant="rowTitle" color={direction}>
            {amount}
          </AppText>
          <AppText variant="caption" color="foreground-muted">
            {balance}
          </AppText>
        </View>
      </View>
      <IconButton
        isPlain
        icon="trash-outline"
        iconSize={17}
        label={t('entryDetail.deleteRepaymentLabel', { amount, date })}
        onPress={onDelete}
      />
    </View>
  );
}

/** The repayments of `entry`, latest first, each with the balance after it. */
export default function PaymentHistory({ entry, onDeleteRepayment }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const repayments = [...entry.repayments].reverse();
  const visibleRepayments = isExpanded ? repayments : repayments.slice(0, INITIAL_ROW_COUNT);
  if (repayments.length === 0) return null;

  return (
    <View>
      <SectionLabel label={t('entryDetail.paymentHistory')} count={repayments.length} />
      <GroupCard>
        {visibleRepayments.map((repayment) => (
          <RepaymentRow
            key={repayment.id}
            repayment={repayment}
            direction={entry.direction}
            onDelete={() => onDeleteRepayment(repayment)}
          />
        ))}
        {visibleRepayments.length < repayments.length && (
          <Button
            isSmall
            variant="plain"
            label={t('entryDetail.showAllRepayments')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </GroupCard>
    </View>
  );
}
