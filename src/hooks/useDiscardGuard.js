import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useModals } from './useModals';

/** Asks before the screen closes while `hasChanges`. Returns `disableGuard`, to call before closing after a save. */
export function useDiscardGuard(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useModals();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canClose =
      isDisabledRef.current ||
      (await requestConfirmation({
        icon: 'create-outline',
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
