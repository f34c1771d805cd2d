import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '../components/EmptyState';
import RecycledList from '../components/RecycledList';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import SectionLabel from '../components/SectionLabel';
import TabHeader from '../components/TabHeader';
import { useTabBarLayout } from '../components/useTabBarLayout';
import { getWallClock } from '../domain/calendarDates';
import { useCompletedEntries } from '../hooks/useCompletedEntries';
import { useFormatters } from '../hooks/useFormatters';
import { useLedgerStore } from '../store/ledgerStore';
import { usePreferencesStore } from '../store/preferencesStore';
import EmptyTabContent from './shared/EmptyTabContent';
import EntryRow from './shared/EntryRow';
import NoResultsState from './shared/NoResultsState';

function insertMonthHeaders(entries, timeZone) {
  const items = [];
  let currentMonth = null;
  for (const entry of entries) {
    const month = getWallClock(entry.completedAt, timeZone).date.slice(0, 7);
    if (month !== currentMonth) items.push({ id: month, month });
    currentMonth = month;
    items.push(entry);
  }
  return items;
}

export default function CompletedScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { clearance } = useTabBarLayout();
  const timeZone = useLedgerStore((state) => state.timeZone);
  const isAmountHidden = usePreferencesStore((state) => state.areAmountsHidden);
  const listRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const query = useCompletedEntries({ searchText });
  const items = useMemo(() => insertMonthHeaders(query.data?.entries ?? [], timeZone), [query.data, timeZone]);
  const isArchiveEmpty = items.length === 0 && query.params?.searchText === '';

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  function renderItem({ item }) {
    if (item.month) return <SectionLabel isAfterRows label={formatDate(`${item.month}-15`, 'monthYear')} />;
    const openEntry = () => navigation.navigate('EntryDetail', { entryId: item.id });
    return (
      <View className="pb-2">
        <EntryRow entry={item} isAmountHidden={isAmountHidden} onPress={openEntry} />
      </View>
    );
  }

  const emptyState = isArchiveEmpty ? (
    <EmptyState
      hasAccents
      icon="checkmark-done-outline"
      title={t('completed.emptyTitle')}
      message={t('completed.emptyMessage')}
    />
  ) : (
    <NoResultsState searchText={query.params?.searchText ?? ''} />
  );

  return (
    <Screen>
      <TabHeader caption={t('completed.caption')} title={t('tabs.Completed')} />
      {!isArchiveEmpty && (
        <SearchField label={t('entry.search')} value={searchText} onChangeText={setSearchText} className="px-4 pb-2" />
      )}
      {items.length === 0 ? (
        <EmptyTabContent query={query} hasSearchField={!isArchiveEmpty}>
          {emptyState}
        </EmptyTabContent>
      ) : (
        <RecycledList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.id}
          getItemType={(item) => (item.month ? 'header' : 'entry')}
          onEndReached={query.loadMore}
          bottomPadding={clearance}
        />
      )}
    </Screen>
  );
}
