import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScrollScreen from '../../components/ScrollScreen';
import StackHeader from '../../components/StackHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useModals } from '../../hooks/useModals';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { dismissUnmatchedRepayment, getUnmatchedRepayments } from '../../services/sync/unmatchedRepayments';
import QueryState from '../shared/QueryState';
import UnmatchedRepaymentCard from './UnmatchedRepaymentCard';

export default function UnmatchedRepaymentsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { requestConfirmation } = useModals();
  const runAction = useSnackbarAction();
  const query = useLedgerQuery(getUnmatchedRepayments);

  function dismissRepayment({ id, amountMinor, currency }) {
    runAction(async (appContext) => {
      const isConfirmed = await requestConfirmation({
        icon: 'trash-outline',
        title: t('unmatchedRepayments.confirmTitle'),
        message: t('unmatchedRepayments.confirmMessage', { amount: formatAmount(amountMinor, currency) }),
        confirmLabel: t('unmatchedRepayments.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) await dismissUnmatchedRepayment(appContext, id);
    });
  }

  return (
    <ScrollScreen header={<StackHeader title={t('unmatchedRepayments.title')} />}>
      {query.data?.length > 0 ? (
        <View className="gap-3">
          <AppText color="foreground-muted" className="px-1">
            {t('unmatchedRepayments.introduction', { count: query.data.length })}
          </AppText>
          {query.data.map((repayment) => (
            <UnmatchedRepaymentCard
              key={repayment.id}
              repayment={repayment}
              onOpenEntry={() => navigation.navigate('EntryDetail', { entryId: repayment.entryId })}
              onDismiss={() => dismissRepayment(repayment)}
            />
          ))}
        </View>
      ) : (
        <QueryState query={query}>
          <EmptyState
            icon="checkmark-done-outline"
            tone="lent"
            title={t('unmatchedRepayments.emptyTitle')}
            message={t('unmatchedRepayments.emptyMessage')}
          >
            <Button label={t('common.done')} onPress={navigation.goBack} />
          </EmptyState>
        </QueryState>
      )}
    </ScrollScreen>
  );
}
