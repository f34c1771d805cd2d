import { useTranslation } from 'react-i18next';
import ErrorState from '../components/ErrorState';
import ScrollScreen from '../components/ScrollScreen';

const ICONS_BY_CAUSE = {
  database: 'server-outline',
  databaseNewer: 'arrow-up-circle-outline',
  render: 'bandage-outline',
};

/** Replaces the app when it cannot start or a screen throws. `cause` is a key of `ICONS_BY_CAUSE`. */
export default function RecoveryScreen({ cause, onRetry }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <ErrorState
        icon={ICONS_BY_CAUSE[cause]}
        title={t(`recovery.${cause}.title`)}
        message={t(`recovery.${cause}.message`)}
        onRetry={onRetry}
      />
    </ScrollScreen>
  );
}
