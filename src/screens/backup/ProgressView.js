import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ProgressBar from '../../components/ProgressBar';
import { useFormatters } from '../../hooks/useFormatters';
import BackupLayout from './BackupLayout';
import StatusMessage from './StatusMessage';

const ICONS_BY_OPERATION = { backup: 'archive-outline', preview: 'search-outline', restore: 'arrow-undo-outline' };

export default function ProgressView({ operation, percent, onCancel }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const title = t(`backup.progress.${operation}`);
  return (
    <BackupLayout footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}>
      <StatusMessage icon={ICONS_BY_OPERATION[operation]} title={title} message={t('backup.progress.message')}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="w-full max-w-[290px] gap-3 self-center"
        >
          <ProgressBar fraction={percent / 100} height={8} />
          <AppText variant="rowTitle" color="primary-text" className="text-center">
            {t('backup.progress.percent', { percent: formatInteger(percent) })}
          </AppText>
        </View>
      </StatusMessage>
    </BackupLayout>
  );
}
