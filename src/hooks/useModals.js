import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useOpenRoute } from './useRouteResult';

/** Opens the shared dialogs and pickers. Each function resolves with the user's choice, or null when dismissed. */
export function useModals() {
  const openRoute = useOpenRoute();
  return useMemo(() => {
    function openModal(name, params) {
      Keyboard.dismiss();
      return openRoute(name, params);
    }
    return {
      /** Takes `{ icon, title, message, confirmLabel, cancelLabel, isDestructive }`; resolves with true to confirm. */
      requestConfirmation: (params) => openModal('Dialog', params),
      /** Takes `{ icon, title, message }`. */
      showNotice: (params) => openModal('Dialog', { ...params, isNotice: true }),
      /** Takes `{ title, subtitle, options }`; an option is `{ value, label, icon, subtitle, detail, isDestructive, isSelected }`. */
      pickOption: (params) => openModal('OptionMenu', params),
      /** Takes `{ title, value, minimumDate, maximumDate }` as calendar dates. */
      pickDate: (params) => openModal('DateTimePicker', { ...params, mode: 'date' }),
      /** Takes `{ title, value }` as `HH:mm`. */
      pickTime: (params) => openModal('DateTimePicker', { ...params, mode: 'time' }),
      pickCurrency: (selectedCode) => openModal('CurrencyPicker', { selectedCode }),
    };
  }, [openRoute]);
}
