import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Button from '../../components/Button';
import { playSaveHaptic } from '../../components/haptics';
import InlineError from '../../components/InlineError';
import Sheet from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { getEntryDetail } from '../../services/entryQueries';
import { deleteRepayments, recordRepayment } from '../../services/repayments';
import { showSnackbar } from '../../store/snackbarStore';
import AmountField from '../shared/AmountField';
import EntryNotFoundState from '../shared/EntryNotFoundState';
import { getVisibleAmountError, isOverpayment } from '../shared/paymentAmountError';
import PaymentDetailFields from '../shared/PaymentDetailFields';
import QueryState from '../shared/QueryState';
import { useEntryText } from '../shared/useEntryText';
import AmountPresetChips from './AmountPresetChips';
import SettledConfirmation from './SettledConfirmation';
import { useRepaymentForm } from './useRepaymentForm';

function RepaymentForm({ entry, navigation }) {
  const { t } = useTranslation();
  const { formatAmount, formatError } = useFormatters();
  const { getSummary } = useEntryText();
  const { runAction, error: saveError } = useAction();
  const { fields, input, errors, latestPaidOn, hasChanges, updateFields, setAmount } = useRepaymentForm(entry);
  const disableGuard = useDiscardGuard(hasChanges);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSettled, setIsSettled] = useState(false);

  function saveRepayment() {
    setHasSubmitted(true);
    if (Object.keys(errors).length > 0) return;
    runAction(async (appContext) => {
      const { repaymentId, entry: savedEntry } = await recordRepayment(appContext, input);
      const isCompleted = savedEntry.status === 'completed';
      playSaveHaptic();
      showSnackbar({
        message: t(isCompleted ? 'snackbar.repaidInFull' : 'snackbar.repaid', {
          amount: formatAmount(input.amountMinor, entry.currency),
          remaining: formatAmount(savedEntry.remainingMinor, entry.currency),
        }),
        undo: () => deleteRepayments(appContext, [repaymentId]),
      });
      disableGuard();
      Keyboard.dismiss();
      if (isCompleted) setIsSettled(true);
      else navigation.goBack();
    });
  }

  if (isSettled) {
    return (
      <Sheet title={t('actions.recordRepayment')}>
        <SettledConfirmation onFinish={() => navigation.isFocused() && navigation.goBack()} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <InlineError message={formatError(saveError)} />
      <Button
        label={t(input.amountMinor === entry.remainingMinor ? 'repayment.saveAndComplete' : 'repayment.save')}
        isDisabled={isOverpayment(errors.amount)}
        onPress={saveRepayment}
      />
    </>
  );
  return (
    <Sheet title={t('actions.recordRepayment')} subtitle={getSummary(entry)} footer={footer}>
      <AmountField
        autoFocus
        selectTextOnFocus
        value={fields.amountText}
        currency={entry.currency}
        error={formatError(getVisibleAmountError(errors.amount, hasSubmitted))}
        onChangeText={(amountText) => updateFields({ amountText })}
      />
      <AmountPresetChips entry={entry} selectedMinor={input.amountMinor} onSelect={setAmount} />
      <PaymentDetailFields
        paidOn={input.paidOn}
        note={fields.note}
        minimumDate={entry.lentOn}
        maximumDate={latestPaidOn}
        errors={errors}
        onChange={updateFields}
      />
    </Sheet>
  );
}

export default function RecordRepaymentSheet({ navigation, route }) {
  const { t } = useTranslation();
  const query = useLedgerQuery(getEntryDetail, route.params.entryId);
  if (query.data) return <RepaymentForm entry={query.data} navigation={navigation} />;
  return (
    <Sheet title={t('actions.recordRepayment')}>
      <QueryState query={query}>
        <EntryNotFoundState />
      </QueryState>
    </Sheet>
  );
}
