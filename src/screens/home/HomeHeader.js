import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import SearchField from '../../components/SearchField';
import TabHeader from '../../components/TabHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferencesStore } from '../../store/preferencesStore';

/** The title with its buttons, and the search input, which is closed while `searchText` is null. */
export default function HomeHeader({ hasEntries, isAmountHidden, searchText, onChangeSearchText }) {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatters();
  const isSearching = searchText !== null;
  return (
    <>
      <TabHeader caption={formatDate(today, 'full')} title={t('common.appName')}>
        {/* People and Completed hide their amounts too, so the way back stays even when nothing is open. */}
        {(hasEntries || isAmountHidden) && (
          <IconButton
            icon={isAmountHidden ? 'eye-off-outline' : 'eye-outline'}
            label={t(isAmountHidden ? 'home.showAmounts' : 'home.hideAmounts')}
            onPress={() => usePreferencesStore.setState({ areAmountsHidden: !isAmountHidden })}
          />
        )}
        {hasEntries && (
          <IconButton
            icon={isSearching ? 'close' : 'search-outline'}
            label={t(isSearching ? 'home.closeSearch' : 'home.search')}
            onPress={() => onChangeSearchText(isSearching ? null : '')}
          />
        )}
      </TabHeader>
      {hasEntries && isSearching && (
        <View className="px-4 pb-3">
          <SearchField autoFocus label={t('entry.search')} value={searchText} onChangeText={onChangeSearchText} />
        </View>
      )}
    </>
  );
}
