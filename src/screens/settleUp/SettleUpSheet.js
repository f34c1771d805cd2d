import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { playSaveHaptic } from '../../components/haptics';
import InlineError from '../../components/InlineError';
import Sheet from '../../components/Sheet';
import { truncateInlineText } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { deleteRepayments } from '../../services/repayments';
import { getSettlementData, recordSettlement } from '../../services/settlements';
import { showSnackbar } from '../../store/snackbarStore';
import AmountField from '../shared/AmountField';
import { getVisibleAmountError, isOverpayment } from '../shared/paymentAmountError';
import PaymentDetailFields from '../shared/PaymentDetailFields';
import PersonNotFoundState from '../shared/PersonNotFoundState';
import QueryState from '../shared/QueryState';
import { usePersonText } from '../shared/usePersonText';
import SettlementPreview from './SettlementPreview';
import SettlementTermFields from './SettlementTermFields';
import { useSettlementForm } from './useSettlementForm';

/** States the net balance that the form's settlement leaves. */
function OutcomeSentence({ form }) {
  const { t } = useTranslation();
  const { getBalanceText } = usePersonText();
  const { allocations, balance, settlement } = form;
  const { currency, direction, amountMinor } = settlement;
  const netMinor = balance.netMinor + (direction === 'lent' ? -amountMinor : amountMinor);
  return (
    <AppText variant="caption" color="foreground-muted" className="text-center">
      {allocations.every(({ remainingAfterMinor }) => remainingAfterMinor === 0)
        ? t('settleUp.afterwardsSettled', { currency })
        : t('settleUp.afterwards', { balance: getBalanceText({ currency, netMinor }) })}
    </AppText>
  );
}

function SettlementForm({ data, navigation }) {
  const { t } = useTranslation();
  const { today, formatAmount, formatError } = useFormatters();
  const { getBalanceText } = usePersonText();
  const { runAction, isRunning, error: saveError } = useAction();
  const form = useSettlementForm(data);
  const disableGuard = useDiscardGuard(form.hasChanges);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { person, balances } = data;
  const { settlement, errors, updateFields } = form;
  const { currency, direction, amountMinor, includesOffset } = settlement;
  const isOffsetOnly = includesOffset && amountMinor === 0 && !errors.amount;

  function saveSettlement() {
    setHasSubmitted(true);
    if (Object.keys(errors).length > 0) return;
    runAction(async (appContext) => {
      const { repaymentIds, completedCount } = await recordSettlement(appContext, {
        personId: person.id,
        ...settlement,
      });
      playSaveHaptic();
      showSnackbar({
        message: t(isOffsetOnly ? 'settleUp.savedOffset' : 'settleUp.saved', {
          amount: formatAmount(amountMinor, currency),
          count: completedCount,
        }),
        undo: () => deleteRepayments(appContext, repaymentIds),
      });
      disableGuard();
      navigation.goBack();
    });
  }

  const footer = (
    <>
      <InlineError message={formatError(saveError)} />
      {!errors.amount && <OutcomeSentence form={form} />}
      <Button
        label={t(isOffsetOnly ? 'settleUp.saveOffset' : 'settleUp.save')}
        isDisabled={isOverpayment(errors.amount)}
        isBusy={isRunning}
        onPress={saveSettlement}
      />
    </>
  );
  return (
    <Sheet
      title={t('settleUp.title')}
      subtitle={`${truncateInlineText(person.name)} · ${getBalanceText(form.balance)}`}
      footer={footer}
    >
      <SettlementTermFields balances={balances} form={form} />
      {form.limits.payableMinor > 0 && (
        <View>
          <AppText variant="section" color={direction} numberOfLines={1} className="px-1">
            {t(`settleUp.payer.${direction}`, { name: person.name })}
          </AppText>
          <AmountField
            selectTextOnFocus
            value={form.amountText}
            currency={currency}
            error={formatError(getVisibleAmountError(errors.amount, hasSubmitted))}
            onChangeText={(amountText) => updateFields({ amountText })}
          />
        </View>
      )}
      <PaymentDetailFields
        paidOn={settlement.paidOn}
        note={settlement.note}
        maximumDate={today}
        errors={errors}
        onChange={updateFields}
      />
      <SettlementPreview
        allocations={form.allocations.filter(({ entry }) => includesOffset || entry.direction === direction)}
      />
    </Sheet>
  );
}

export default function SettleUpSheet({ navigation, route }) {
  const { t } = useTranslation();
  const query = useLedgerQuery(getSettlementData, route.params.personId);
  if (query.data?.entries.length > 0) return <SettlementForm data={query.data} navigation={navigation} />;
  return (
    <Sheet title={t('settleUp.title')}>
      <QueryState query={query}>
        {query.data ? (
          <EmptyState
            icon="checkmark-done-outline"
            title={t('settleUp.emptyTitle')}
            message={t('settleUp.emptyMessage')}
          />
        ) : (
          <PersonNotFoundState />
        )}
      </QueryState>
    </Sheet>
  );
}
