import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ErrorState from '../../components/ErrorState';
import RecycledList from '../../components/RecycledList';
import SectionLabel from '../../components/SectionLabel';
import { useTabBarLayout } from '../../components/useTabBarLayout';
import { useCompletedEntries } from '../../hooks/useCompletedEntries';
import EntryRow from '../shared/EntryRow';
import { usePersonText } from '../shared/usePersonText';

/** The open and then the paged completed entries of a person's `detail`, below `header`. */
export default function PersonEntryList({ detail, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clearance } = useTabBarLayout();
  const { getCompletedCountText } = usePersonText();
  const { person, openEntries, completedCount } = detail;
  const completedQuery = useCompletedEntries({ personId: person.id });
  const completedEntries = completedQuery.data?.entries;
  const items = useMemo(
    () => [
      ...(openEntries.length > 0 ? [{ id: 'open', isHeader: true }, ...openEntries] : []),
      ...(completedEntries?.length > 0 ? [{ id: 'completed', isHeader: true }, ...completedEntries] : []),
    ],
    [openEntries, completedEntries],
  );

  function renderItem({ item }) {
    if (item.id === 'open') return <SectionLabel isAfterRows label={t('people.open')} count={openEntries.length} />;
    if (item.id === 'completed') {
      return (
        <SectionLabel isAfterRows label={t('personDetail.completed')} count={getCompletedCountText(completedCount)} />
      );
    }
    const openEntry = () => navigation.push('EntryDetail', { entryId: item.id });
    return (
      <View className="pb-2">
        <EntryRow entry={item} showsPerson={false} onPress={openEntry} />
      </View>
    );
  }

  return (
    <RecycledList
      data={items}
      renderItem={renderItem}
      // The two sections load separately, so an entry whose status changes can be in both for one render.
      keyExtractor={(item) => `${item.status}:${item.id}`}
      getItemType={(item) => (item.isHeader ? 'header' : 'entry')}
      ListHeaderComponent={header}
      ListFooterComponent={completedQuery.error && <ErrorState onRetry={completedQuery.retry} />}
      onEndReached={completedQuery.loadMore}
      bottomPadding={clearance}
    />
  );
}
