import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import { useCompactLayout } from '../../components/useCompactLayout';
import { useFormatters } from '../../hooks/useFormatters';
import { ICONS_BY_ENTRY_KIND } from '../shared/EntryRow';
import { useEntryText } from '../shared/useEntryText';

/** Returns the `icon`, `tone`, `title`, `amount`, `details` and `childDetails` of a preview's deleted record. */
function useItemDescription(item, isRequired) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { getPersonName, getTitle } = useEntryText();
  const { record, entry, childCounts } = item;
  const amount = record.currency ? formatAmount(record.amountMinor, record.currency) : null;
  const entryDetails = entry ? [getPersonName(entry), getTitle(entry)] : [];

  if (record.type === 'person') {
    const detail = t(isRequired ? 'backup.deleted.requiredPerson' : 'backup.deleted.person');
    return { icon: 'person-outline', title: record.name, details: [detail] };
  }
  if (record.type === 'repayment') {
    const details = [...entryDetails, formatDate(record.paidOn)];
    return { icon: 'return-down-back-outline', title: t('backup.deleted.repayment'), amount, details };
  }
  if (record.type === 'attachment') {
    return { icon: 'image-outline', title: t(`backup.deleted.${record.kind}`), details: entryDetails };
  }
  const details = [
    t('backup.deleted.entry', { context: record.direction, name: getPersonName(item) }),
    formatDate(record.lentOn),
  ];
  const childDetails = [
    childCounts.repayment > 0 && t('backup.deleted.repayments', { count: childCounts.repayment }),
    childCounts.attachment > 0 && t('backup.deleted.photos', { count: childCounts.attachment }),
  ].filter(Boolean);
  const icon = ICONS_BY_ENTRY_KIND[record.kind];
  return { icon, tone: record.direction, title: getTitle(record), amount, details, childDetails };
}

/** A checkbox for one deleted record. `isRequired` ticks and locks it. */
export default function DeletedRecordRow({ item, isSelected, isRequired, onToggle }) {
  const isCompact = useCompactLayout();
  const { icon, tone, title, amount, details, childDetails = [] } = useItemDescription(item, isRequired);
  const isChecked = isSelected || isRequired;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={[title, amount, ...details, ...childDetails].filter(Boolean).join(', ')}
      disabled={isRequired}
      onPress={() => onToggle(item.key)}
      className={`mb-2 flex-row items-center gap-3 rounded-row border bg-surface p-3 active:bg-surface-raised ${isChecked ? 'border-primary' : 'border-border'}`}
    >
      {!isCompact && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <AppText variant="rowTitle" numberOfLines={1} className="max-w-full">
            {title}
          </AppText>
          {amount && <AppText variant="rowTitle">{amount}</AppText>}
        </View>
        <AppText variant="caption" color="foreground-muted" numberOfLines={2}>
          {details.join(' · ')}
        </AppText>
        {childDetails.length > 0 && (
          <AppText variant="caption" color="foreground-muted">
            {childDetails.join(' · ')}
          </AppText>
        )}
      </View>
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isSelected && !isRequired ? 'primary-text' : 'foreground-muted'}
      />
    </Pressable>
  );
}
