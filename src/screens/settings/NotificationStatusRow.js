import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { useCompactLayout } from '../../components/useCompactLayout';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

const TONES_BY_PERMISSION = { granted: 'lent', denied: 'warning', undetermined: 'neutral' };

export default function NotificationStatusRow() {
  const { t } = useTranslation();
  const { permission, changePermission } = useNotificationPermission();
  const isCompact = useCompactLayout();
  const title = t('reminders.permission.title');
  if (!permission) return <ListRow icon="notifications-outline" title={title} />;

  const status = t(`reminders.permission.status.${permission}`);
  const hint = permission === 'granted' ? null : t(`reminders.permission.hint.${permission}`);
  return (
    <ListRow
      icon="notifications-outline"
      title={title}
      subtitle={hint}
      accessibilityLabel={[title, status, hint].filter(Boolean).join(', ')}
      value={isCompact ? status : null}
      trailing={isCompact ? undefined : <Badge label={status} tone={TONES_BY_PERMISSION[permission]} />}
      onPress={changePermission}
    />
  );
}
