import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import InlineError from '../../components/InlineError';
import SummaryCard from '../../components/SummaryCard';
import TextField from '../../components/TextField';
import AmountField from '../shared/AmountField';
import DirectionKindFields from '../shared/DirectionKindFields';

function LockNotice({ currency }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1.5 px-1">
      <Icon name="lock-closed-outline" size={16} color="foreground-muted" />
      <AppText variant="caption" color="foreground-muted" className="flex-1">
        {t('entryEditor.locked', { currency })}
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
        <SummaryCard className="gap-2 p-4">
          <AmountField
            value={draft.amountText}
            currency={draft.currency}
            error={getErrorMessage('currency') ?? getErrorMessage('amount')}
            onChangeText={(amountText) => onChange({ amountText })}
            onChangeCurrency={isCurrencyLocked ? undefined : (currency) => onChange({ currency })}
          />
          {hasRepayments && <LockNotice currency={storedEntry.currency} />}
          <TextField {...titleProps} label={t('entryForm.title')} placeholder={t('entryForm.titlePlaceholder')} />
        </SummaryCard>
      ) : (
        <SummaryCard className="gap-3 p-4">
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
        </SummaryCard>
      )}
    </>
  );
}
