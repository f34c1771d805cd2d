import { useTranslation } from 'react-i18next';
import AmountInput from '../../components/AmountInput';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import { useFormatters } from '../../hooks/useFormatters';
import { useModals } from '../../hooks/useModals';

/** The amount input with its currency, which opens the picker unless `onChangeCurrency` is missing. */
export default function AmountField({ currency, onChangeCurrency, ...inputProps }) {
  const { t } = useTranslation();
  const { formatAmountNumber } = useFormatters();
  const { pickCurrency } = useModals();

  async function changeCurrency() {
    const code = await pickCurrency(currency);
    if (code) onChangeCurrency(code);
  }

  const currencyControl = onChangeCurrency ? (
    <Chip
      label={currency}
      trailingIcon="chevron-down"
      accessibilityLabel={t('entryForm.currency', { currency })}
      onPress={changeCurrency}
    />
  ) : (
    <AppText variant="label" color="foreground-muted" className="pr-1">
      {currency}
    </AppText>
  );
  return (
    <AmountInput
      label={t('entryForm.amount')}
      placeholder={formatAmountNumber(0, currency)}
      trailing={currencyControl}
      {...inputProps}
    />
  );
}
