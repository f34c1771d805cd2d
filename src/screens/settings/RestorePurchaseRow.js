import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import ListRow from '../../components/ListRow';
import { useColors } from '../../components/useColors';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { restorePro } from '../../services/billing';
import { showSnackbar } from '../../store/snackbarStore';

export default function RestorePurchaseRow() {
  const { t } = useTranslation();
  const colors = useColors();
  const runAction = useSnackbarAction();
  const [isRestoring, setIsRestoring] = useState(false);

  function restorePurchase() {
    runAction(async (appContext) => {
      setIsRestoring(true);
      const outcome = await restorePro(appContext).finally(() => setIsRestoring(false));
      showSnackbar({ message: t(`restorePurchase.${outcome}`) });
    });
  }

  return (
    <ListRow
      icon="refresh-outline"
      title={t('restorePurchase.action')}
      subtitle={isRestoring ? t('restorePurchase.running') : undefined}
      trailing={isRestoring ? <ActivityIndicator color={colors['primary-text']} /> : null}
      onPress={restorePurchase}
    />
  );
}
