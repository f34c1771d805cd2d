import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import InlineError from '../../components/InlineError';
import { useFormatters } from '../../hooks/useFormatters';
import BackupLayout from './BackupLayout';
import FileCard from './FileCard';
import StatusMessage from './StatusMessage';

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1_000_000;

/** The share sheet does not report whether the file was saved, so this never says so and offers it again. */
export default function BackupReady({ flow }) {
  const { t } = useTranslation();
  const { formatError, formatInteger } = useFormatters();
  const { fileName, byteCount, missingPhotoCount } = flow.stage.backup;
  const sizeText =
    byteCount < BYTES_PER_MB
      ? t('backup.ready.kilobytes', { size: formatInteger(Math.ceil(byteCount / BYTES_PER_KB)) })
      : t('backup.ready.megabytes', { size: formatInteger(Math.round(byteCount / BYTES_PER_MB)) });

  const footer = (
    <>
      <InlineError message={formatError(flow.error)} />
      <Button icon="share-outline" label={t('backup.ready.share')} onPress={flow.shareAgain} />
      <Button isSmall variant="plain" label={t('common.done')} onPress={flow.showOverview} />
    </>
  );
  return (
    <BackupLayout footer={footer}>
      <StatusMessage icon="checkmark" tone="lent" title={t('backup.ready.title')} message={t('backup.ready.message')}>
        <FileCard fileName={fileName} caption={sizeText} />
        {missingPhotoCount > 0 && (
          <Banner icon="image-outline" message={t('backup.ready.missingPhotos', { count: missingPhotoCount })} />
        )}
      </StatusMessage>
    </BackupLayout>
  );
}
