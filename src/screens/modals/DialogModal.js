import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useRouteResult } from '../../hooks/useRouteResult';

export default function DialogModal({ route }) {
  const { t } = useTranslation();
  const { closeWithResult } = useRouteResult();
  const { icon = 'help-circle-outline', confirmLabel, cancelLabel, isNotice, ...dialogProps } = route.params;
  return (
    <ConfirmDialog
      {...dialogProps}
      icon={icon}
      confirmLabel={confirmLabel ?? t('common.ok')}
      cancelLabel={isNotice ? null : (cancelLabel ?? t('common.cancel'))}
      onConfirm={() => closeWithResult(true)}
      onCancel={() => closeWithResult(null)}
    />
  );
}
