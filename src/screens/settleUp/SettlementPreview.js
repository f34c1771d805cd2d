import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import GroupCard from '../../components/GroupCard';
import IconTile from '../../components/IconTile';
import SectionLabel from '../../components/SectionLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useEntryText } from '../shared/useEntryText';

const INITIAL_ROW_COUNT = 8;

function AllocationRow({ allocation }) {
  const { t } = useTranslation();
  const { formatAmountNumber } = useFormatters();
  const { getTitle } = useEntryText();
  const { entry, offsetMinor, paymentMinor, remainingAfterMinor } = allocation;
  const formatPart = (key, amountMinor) => t(key, { amount: formatAmountNumber(amountMinor, entry.currency) });

  const isCompleted = remainingAfterMinor === 0;
  const direction = t(`entry.direction.${entry.direction}`);
  const parts = [
    offsetMinor > 0 && formatPart('settleUp.offsetPart', offsetMinor),
    paymentMinor > 0 && formatPart('settleUp.paymentPart', paymentMinor),
  ];
  const change = parts.filter(Boolean).join(' · ') || t('settleUp.unchanged');
  const outcome = isCompleted ? t('settleUp.completes') : formatPart('settleUp.left', remainingAfterMinor);

  return (
    <View
      accessible
      aria-label={[getTitle(entry), direction, change, outcome].join(', ')}
      className="flex-row items-center gap-3 border-t border-border py-2.5"
    >
      <IconTile isRound icon={isCompleted ? 'checkmark' : 'cash-outline'} tone={entry.direction} size={34} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="label" numberOfLines={1} className="min-w-[80px] flex-1">
            {getTitle(entry)}
          </AppText>
          <AppText variant="captionStrong" color={isCompleted ? 'primary-text' : 'foreground'} className="max-w-full">
            {outcome}
          </AppText>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Badge label={direction} tone={entry.direction} />
          <AppText variant="caption" color="foreground-muted" className="shrink">
            {change}
          </AppText>
        </View>
      </View>
    </View>
  );
}

/** Shows what each of `allocations`, from `allocateSettlement`, does to its entry. */
export default function SettlementPreview({ allocations }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAllocations = isExpanded ? allocations : allocations.slice(0, INITIAL_ROW_COUNT);
  return (
    <View className="-mt-3">
      <SectionLabel label={t('settleUp.preview')} />
      <GroupCard>
        {visibleAllocations.map((allocation) => (
          <AllocationRow key={allocation.entry.id} allocation={allocation} />
        ))}
        {visibleAllocations.length < allocations.length && (
          <Button
            isSmall
            variant="plain"
            label={t('settleUp.showAll', { count: allocations.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </GroupCard>
    </View>
  );
}
