import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import SummaryCard from '../../components/SummaryCard';
import BackupLayout from './BackupLayout';
import RecordCounts from './RecordCounts';
import RestoreProblems from './RestoreProblems';
import StatusMessage from './StatusMessage';

export default function RestoreResult({ flow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { summary } = flow.stage;
  const showHome = () => navigation.popTo('Tabs', { screen: 'Home', params: {} });
  return (
    <BackupLayout footer={<Button label={t('backup.restored.goHome')} onPress={showHome} />}>
      <StatusMessage
        icon="checkmark"
        tone="lent"
        title={t('backup.restored.title')}
        message={t('backup.restored.message')}
      >
        <RestoreProblems summary={summary} />
        <SummaryCard>
          <AppText variant="section" color="primary-text">
            {t('backup.restored.added')}
          </AppText>
          <RecordCounts counts={summary.addedCounts} />
          {summary.updatedCount > 0 && (
            <AppText color="foreground-muted">{t('backup.restored.updated', { count: summary.updatedCount })}</AppText>
          )}
        </SummaryCard>
      </StatusMessage>
    </BackupLayout>
  );
}
