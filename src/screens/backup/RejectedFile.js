import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import InlineError from '../../components/InlineError';
import { useFormatters } from '../../hooks/useFormatters';
import BackupLayout from './BackupLayout';
import FileCard from './FileCard';
import StatusMessage from './StatusMessage';

export default function RejectedFile({ flow }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { fileName, error } = flow.stage;

  const footer = (
    <>
      <InlineError message={formatError(flow.error)} />
      <Button
        icon="folder-open-outline"
        label={t('backup.rejected.chooseAnother')}
        isBusy={flow.isRunning}
        onPress={flow.chooseFile}
      />
      <Button isSmall variant="plain" label={t('common.cancel')} onPress={flow.showOverview} />
    </>
  );
  return (
    <BackupLayout footer={footer}>
      <StatusMessage
        icon="alert-circle-outline"
        tone="warning"
        title={t('backup.rejected.title')}
        message={formatError(error)}
      >
        <FileCard fileName={fileName} caption={t('backup.rejected.unchanged')} />
      </StatusMessage>
    </BackupLayout>
  );
}
