import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';

export default function EntryNotFoundState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="help-outline" title={t('entry.notFoundTitle')} message={t('entry.notFoundMessage')}>
      <Button label={t('common.goBack')} onPress={navigation.goBack} />
    </EmptyState>
  );
}
