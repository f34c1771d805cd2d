import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import RecycledList from '../../components/RecycledList';
import SearchField from '../../components/SearchField';
import SectionLabel from '../../components/SectionLabel';
import Sheet from '../../components/Sheet';
import { searchCurrencies } from '../../domain/currencies';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useRouteResult } from '../../hooks/useRouteResult';
import { getUsedCurrencies } from '../../services/entryQueries';
import { useLedgerStore } from '../../store/ledgerStore';

function buildListItems(currencies, usedCodes) {
  const sections = {
    used: currencies.filter(({ code }) => usedCodes.has(code)),
    other: currencies.filter(({ code }) => !usedCodes.has(code)),
  };
  return Object.entries(sections).flatMap(([section, rows]) => (rows.length > 0 ? [{ section }, ...rows] : []));
}

export default function CurrencyPickerSheet({ route }) {
  const { t } = useTranslation();
  const { closeWithResult } = useRouteResult();
  const { selectedCode } = route.params;
  const defaultCurrency = useLedgerStore((state) => state.settings.defaultCurrency);
  const { data: storedCodes = [], isLoading } = useLedgerQuery(getUsedCurrencies);
  const [searchText, setSearchText] = useState('');
  const items = buildListItems(searchCurrencies(searchText), new Set([selectedCode, defaultCurrency, ...storedCodes]));

  function renderItem({ item }) {
    if (item.section) return <SectionLabel label={t(`currencyPicker.${item.section}`)} />;
    return (
      <ListRow
        title={item.code}
        subtitle={item.name}
        isSelected={item.code === selectedCode}
        onPress={() => closeWithResult(item.code)}
      />
    );
  }

  return (
    <Sheet hasOwnList title={t('currencyPicker.title')}>
      <SearchField
        label={t('currencyPicker.search')}
        value={searchText}
        onChangeText={setSearchText}
        className="px-4"
      />
      <View className="flex-1">
        {!isLoading && (
          <RecycledList
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => item.section ?? item.code}
            getItemType={(item) => (item.section ? 'header' : 'currency')}
            ListEmptyComponent={
              <EmptyState
                icon="search-outline"
                title={t('common.noResultsTitle')}
                message={t('currencyPicker.noResults')}
              />
            }
          />
        )}
      </View>
    </Sheet>
  );
}
