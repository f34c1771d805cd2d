import { useTranslation } from 'react-i18next';
import ScrollScreen from '../../components/ScrollScreen';
import StackHeader from '../../components/StackHeader';

export default function BackupLayout({ footer, children }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('backup.title')} />} footer={footer}>
      {children}
    </ScrollScreen>
  );
}
