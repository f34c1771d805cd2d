import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';

/** The state of an entry list whose search matches nothing. */
export default function NoResultsState({ searchText }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noResultsTitle')}
      message={t('entry.noResults', { searchText: searchText.trim() })}
    />
  );
}
