import { useTranslation } from 'react-i18next';
import Button from './Button';
import EmptyState from './EmptyState';

/** Fills a screen whose data could not be read, and offers a retry. */
export default function ErrorState({ icon = 'alert-circle-outline', title, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={title ?? t('common.loadFailedTitle')}
      message={message ?? t('common.loadFailedMessage')}
    >
      <Button icon="refresh-outline" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
