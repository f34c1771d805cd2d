import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import InlineError from '../../components/InlineError';
import TextField from '../../components/TextField';
import { useFormatters } from '../../hooks/useFormatters';
import AmountField from '../shared/AmountField';
import DirectionKindFields from '../shared/DirectionKindFields';

function LockNotice({ storedEntry }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { repaidMinor, currency } = storedEntry;
  return (
    <View className="flex-row gap-1.5 px-1">
      <Icon name="lock-closed-outline" size={16} color="foreground-muted" />
      <AppText variant="caption" color="foreground-muted" className="flex-1">
        {t('entryEditor.locked', { amount: formatAmount(repaidMinor, currency), currency })}
      </AppText>
    </View>
  );
}

/** What was lent or borrowed: direction, kind, title, and the amount or quantity. */
export default function SubjectFields({ draft, storedEntry, getErrorMessage, onChange }) {
  const { t } = useTranslation();
  const isMoney = draft.kind === 'money';
  const hasRepayments = Boolean(storedEntry?.repayments.length);
  // A repayment can sync in after the user changed the kind or currency; they must be able to change it back.
  const isKindLocked = hasRepayments && isMoney;
  const isCurrencyLocked = hasRepayments && draft.currency === storedEntry.currency;

  const titleProps = {
    value: draft.title,
    error: getErrorMessage('title'),
    onChangeText: (title) => onChange({ title }),
  };
  return (
    <>
      <DirectionKindFields draft={draft} isKindLocked={isKindLocked} onChange={onChange} />
      <InlineError message={getErrorMessage('kind')} />
      {isMoney ? (
        <>
          <AmountField
            value={draft.amountText}
            currency={draft.currency}
            error={getErrorMessage('currency') ?? getErrorMessage('amount')}
            onChangeText={(amountText) => onChange({ amountText })}
            onChangeCurrency={isCurrencyLocked ? undefined : (currency) => onChange({ currency })}
          />
          {hasRepayments && <LockNotice storedEntry={storedEntry} />}
          <TextField {...titleProps} label={t('entryForm.title')} placeholder={t('entryForm.titlePlaceholder')} />
        </>
      ) : (
        <>
          <TextField
            {...titleProps}
            icon="cube-outline"
            label={t('entryForm.itemName')}
            placeholder={t('entryForm.itemPlaceholder')}
          />
          <TextField
            selectTextOnFocus
            inputMode="numeric"
            icon="layers-outline"
            label={t('entryEditor.quantity')}
            placeholder="1"
            value={draft.quantityText}
            error={getErrorMessage('quantity')}
            onChangeText={(quantityText) => onChange({ quantityText })}
          />
        </>
      )}
    </>
  );
}
