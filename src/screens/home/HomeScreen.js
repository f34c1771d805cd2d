import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { getHomeData } from '../../services/entryQueries';
import { usePreferencesStore } from '../../store/preferencesStore';
import EmptyTabContent from '../shared/EmptyTabContent';
import NoResultsState from '../shared/NoResultsState';
import { useResettableState } from '../shared/useResettableState';
import SyncStatusLine from '../sync/SyncStatusLine';
import HomeEmptyState from './HomeEmptyState';
import HomeHeader from './HomeHeader';
import OpenEntryList from './OpenEntryList';
import { RowMotionContext, useRowMotion } from './rowMotion';
import TotalsCard from './TotalsCard';

const FILTERS = ['all', 'lent', 'borrowed'];

/** A new `route.params` object, as a link to the overdue entries sends, clears the filters and scrolls to the top. */
export default function HomeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const { animatedRange, startRowMotion } = useRowMotion(listRef);
  const [direction, setDirection] = useResettableState('all', route.params);
  // `searchText` is null while the search input is closed.
  const [searchText, setSearchText] = useResettableState(null, route.params);
  const isAmountHidden = usePreferencesStore((state) => state.areAmountsHidden);
  const query = useLedgerQuery(getHomeData, { searchText: searchText ?? '' }, { onRefresh: startRowMotion });
  const hasEntries = query.data?.openEntryCount > 0;
  const entries = useMemo(
    () => query.data?.entries.filter((entry) => direction === 'all' || entry.direction === direction),
    [query.data, direction],
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [route.params, searchText]);

  function renderEmptyList() {
    if (searchText?.trim()) return <NoResultsState searchText={searchText} />;
    if (direction === 'all') return null;
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone={direction}
        title={t(`home.emptyFilter.${direction}.title`)}
        message={t(`home.emptyFilter.${direction}.message`)}
      >
        <Button
          icon="add"
          label={t('common.add')}
          onPress={() => navigation.navigate('QuickAdd', { prefill: { direction } })}
        />
      </EmptyState>
    );
  }

  function renderListHeader() {
    return (
      <View className="gap-3 pb-2">
        <SyncStatusLine />
        {searchText === null && <TotalsCard totals={query.data.totals} isAmountHidden={isAmountHidden} />}
        <SegmentedControl
          label={t('home.filter.label')}
          options={FILTERS.map((value) => ({ value, label: t(`home.filter.${value}`) }))}
          value={direction}
          onChange={setDirection}
        />
      </View>
    );
  }

  return (
    <Screen>
      <HomeHeader
        hasEntries={hasEntries}
        isAmountHidden={isAmountHidden}
        searchText={searchText}
        onChangeSearchText={setSearchText}
      />
      {hasEntries ? (
        <RowMotionContext value={animatedRange}>
          <OpenEntryList
            listRef={listRef}
            entries={entries}
            isAmountHidden={isAmountHidden}
            header={renderListHeader()}
            emptyState={renderEmptyList()}
          />
        </RowMotionContext>
      ) : (
        <EmptyTabContent query={query}>
          <SyncStatusLine />
          <HomeEmptyState />
        </EmptyTabContent>
      )}
    </Screen>
  );
}
