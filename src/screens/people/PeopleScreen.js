import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import RecycledList from '../../components/RecycledList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SectionLabel from '../../components/SectionLabel';
import TabHeader from '../../components/TabHeader';
import { useTabBarLayout } from '../../components/useTabBarLayout';
import { normalizeLine } from '../../domain/text';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { getPeopleList } from '../../services/personQueries';
import { usePreferencesStore } from '../../store/preferencesStore';
import EmptyTabContent from '../shared/EmptyTabContent';
import { useResettableState } from '../shared/useResettableState';
import PersonRow from './PersonRow';

function buildSection(labelKey, people) {
  return people.length === 0 ? [] : [{ id: labelKey, labelKey, count: people.length }, ...people];
}

function buildListItems({ openPeople = [], settledPeople = [] } = {}) {
  return [...buildSection('people.open', openPeople), ...buildSection('people.allSquare', settledPeople)];
}

function EmptyListState({ searchText, onAdd }) {
  const { t } = useTranslation();
  const name = normalizeLine(searchText);
  if (name === '') {
    return (
      <EmptyState hasAccents icon="people-outline" title={t('people.emptyTitle')} message={t('people.emptyMessage')}>
        <Button icon="add" label={t('common.add')} onPress={onAdd} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noResultsTitle')}
      message={t('people.noResults', { searchText: name })}
    >
      <Button icon="add" label={t('entryForm.addPerson', { name })} onPress={() => onAdd({ name })} />
    </EmptyState>
  );
}

/** `route.params.searchText` prefills the search. A new `params` object, as a link sends, replaces typed text. */
export default function PeopleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clearance } = useTabBarLayout();
  const isAmountHidden = usePreferencesStore((state) => state.areAmountsHidden);
  const listRef = useRef(null);
  const [searchText, setSearchText] = useResettableState(route.params?.searchText ?? '', route.params);
  const query = useLedgerQuery(getPeopleList, { searchText });
  const items = useMemo(() => buildListItems(query.data), [query.data]);
  const personCount = query.data?.personCount ?? 0;
  const openEditor = (params) => navigation.navigate('PersonEditor', params);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  function renderItem({ item }) {
    if (item.labelKey) return <SectionLabel isAfterRows label={t(item.labelKey)} count={item.count} />;
    const openPerson = () => navigation.navigate('PersonDetail', { personId: item.id });
    return (
      <View className="pb-2">
        <PersonRow person={item} isAmountHidden={isAmountHidden} onPress={openPerson} />
      </View>
    );
  }

  const hasSearchField = query.isLoading || personCount > 0 || searchText !== '';
  return (
    <Screen>
      <TabHeader caption={t('people.count', { count: personCount })} title={t('tabs.People')}>
        <IconButton icon="person-add-outline" label={t('people.add')} onPress={openEditor} />
      </TabHeader>
      {hasSearchField && (
        <SearchField label={t('people.search')} value={searchText} onChangeText={setSearchText} className="px-4 pb-2" />
      )}
      {items.length === 0 ? (
        <EmptyTabContent query={query} hasSearchField={hasSearchField}>
          <EmptyListState searchText={query.params?.searchText} onAdd={openEditor} />
        </EmptyTabContent>
      ) : (
        <RecycledList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.id}
          getItemType={(item) => (item.labelKey ? 'header' : 'person')}
          bottomPadding={clearance}
        />
      )}
    </Screen>
  );
}
