import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import InlineError from '../../components/InlineError';
import PickerField from '../../components/PickerField';
import TextField from '../../components/TextField';
import { useFormatters } from '../../hooks/useFormatters';
import { useModals } from '../../hooks/useModals';

/** The date and note of a payment, with their `errors`. `onChange` receives `{ paidOn }` or `{ note }`. */
export default function PaymentDetailFields({ paidOn, note, minimumDate, maximumDate, errors, onChange }) {
  const { t } = useTranslation();
  const { formatError, formatPastDate } = useFormatters();
  const { pickDate } = useModals();

  async function changePaidOn() {
    const date = await pickDate({ title: t('repayment.date'), value: paidOn, minimumDate, maximumDate });
    if (date) onChange({ paidOn: date });
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <PickerField
          isLabelHidden
          icon="calendar-outline"
          label={t('repayment.date')}
          value={formatPastDate(paidOn)}
          onPress={changePaidOn}
        />
        <TextField
          isLabelHidden
          label={t('repayment.note')}
          placeholder={t('repayment.note')}
          value={note}
          onChangeText={(text) => onChange({ note: text })}
          className="min-w-[150px] flex-1"
        />
      </View>
      <InlineError message={formatError(errors.paidOn ?? errors.note)} />
    </>
  );
}
