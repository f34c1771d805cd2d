import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import Banner from './Banner';

/** Explains a denied permission and links to the app's page in the system settings. */
export default function PermissionBanner({ message }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="lock-closed-outline"
      message={message}
      actionLabel={t('common.openSettings')}
      onAction={() => Linking.openSettings()}
    />
  );
}
