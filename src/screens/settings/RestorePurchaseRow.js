import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import ListRow from '../../components/ListRow';
import { useColors } from '../../components/useColors';
import { useModals } from '../../hooks/useModals';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { restorePro } from '../../services/billing';
import { showSnackbar } from '../../store/snackbarStore';

const NOTICES_BY_OUTCOME = {
  notFound: {
    icon: 'receipt-outline',
    titleKey: 'restorePurchase.notFoundTitle',
    messageKey: 'restorePurchase.notFound',
  },
  pending: { icon: 'hourglass-outline', titleKey: 'upgrade.heading.pending', messageKey: 'upgrade.message.pending' },
};

export default function RestorePurchaseRow() {
  const { t } = useTranslation();
  const colors = useColors();
  const { showNotice } = useModals();
  const runAction = useSnackbarAction();
  const [isRestoring, setIsRestoring] = useState(false);

  function showOutcome(outcome) {
    if (outcome === 'restored') return showSnackbar({ message: t('restorePurchase.restored') });
    const { icon, titleKey, messageKey } = NOTICES_BY_OUTCOME[outcome];
    return showNotice({ icon, title: t(titleKey), message: t(messageKey) });
  }

  function restorePurchase() {
    runAction(async (appContext) => {
      setIsRestoring(true);
      const outcome = await restorePro(appContext).finally(() => setIsRestoring(false));
      showOutcome(outcome);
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
