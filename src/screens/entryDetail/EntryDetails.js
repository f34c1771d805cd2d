import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import GroupCard from '../../components/GroupCard';
import ListRow from '../../components/ListRow';
import SectionLabel from '../../components/SectionLabel';
import { useFormatters } from '../../hooks/useFormatters';
import NextReminderRow from './NextReminderRow';

export default function EntryDetails({ entry, onChangeDueDate }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  return (
    <View>
      <SectionLabel label={t('entryDetail.details')} />
      <GroupCard>
        <ListRow
          icon="calendar-outline"
          title={t('entryDetail.due')}
          value={entry.dueOn ? formatDate(entry.dueOn, 'weekday') : t('due.none')}
          onPress={entry.status === 'open' ? onChangeDueDate : undefined}
        />
        <NextReminderRow entry={entry} />
        {entry.kind === 'money' && (
          <ListRow
            icon="cash-outline"
            title={t('entryDetail.originalAmount', { context: entry.direction })}
            value={formatAmount(entry.amountMinor, entry.currency)}
          />
        )}
      </GroupCard>
      {entry.note && (
        <>
          <SectionLabel label={t('entryDetail.note')} />
          <GroupCard>
            <AppText selectable className="py-3.5">
              {entry.note}
            </AppText>
          </GroupCard>
        </>
      )}
    </View>
  );
}
