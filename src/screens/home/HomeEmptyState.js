import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { getPersonSuggestions } from '../../services/personSearch';

/** Shown when no entry is open. Before any person exists, it also offers the ways to bring data from another device. */
export default function HomeEmptyState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: people, isLoading } = useLedgerQuery(getPersonSuggestions);
  if (isLoading) return null;
  return (
    <EmptyState
      hasAccents
      icon="return-down-back-outline"
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
    >
      <Button icon="add" label={t('common.add')} onPress={() => navigation.navigate('QuickAdd')} className="mb-2" />
      {people?.length === 0 && (
        <>
          <Button isSmall variant="plain" label={t('sync.turnOn')} onPress={() => navigation.navigate('CloudSync')} />
          <Button
            isSmall
            variant="plain"
            label={t('home.restoreBackup')}
            onPress={() => navigation.navigate('Backup')}
          />
        </>
      )}
    </EmptyState>
  );
}
