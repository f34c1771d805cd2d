import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';

export default function PersonNotFoundState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="person-outline" title={t('people.notFoundTitle')} message={t('people.notFoundMessage')}>
      <Button label={t('common.goBack')} onPress={navigation.goBack} />
    </EmptyState>
  );
}
