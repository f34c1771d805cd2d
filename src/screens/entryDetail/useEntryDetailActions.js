import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { playSaveHaptic } from '../../components/haptics';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useModals } from '../../hooks/useModals';
import { deleteEntry, duplicateEntry, reopenEntry, undoCreateEntry } from '../../services/entries';
import { deleteRepayments } from '../../services/repayments';
import { showSnackbar } from '../../store/snackbarStore';
import { useEntryActions } from '../shared/useEntryActions';
import { useEntryText } from '../shared/useEntryText';

/** The writing actions of Entry Detail, and the `error` of the last one. */
export function useEntryDetailActions(entry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormatters();
  const { getPersonName, getSummary } = useEntryText();
  const { pickOption, requestConfirmation } = useModals();
  const { runAction, error } = useAction();
  const { markCompleted, changeDueDate } = useEntryActions(runAction);

  async function confirmDeleteRepayment(repayment, dialogKey = 'entryDetail.deleteRepayment') {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t(`${dialogKey}.title`),
      message: t(`${dialogKey}.message`, {
        context: repayment.kind,
        amount: formatAmount(repayment.amountMinor, repayment.currency),
        date: formatDate(repayment.paidOn),
      }),
      confirmLabel: t('entryDetail.deleteRepayment.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(async (appContext) => {
      await deleteRepayments(appContext, [repayment.id]);
      showSnackbar({ message: t('snackbar.repaymentDeleted') });
    });
  }

  function markOpen() {
    const isFullyRepaid = entry.kind === 'money' && entry.remainingMinor <= 0;
    if (isFullyRepaid) return confirmDeleteRepayment(entry.repayments.at(-1), 'entryDetail.reopenRepaid');
    return runAction(async (appContext) => {
      await reopenEntry(appContext, entry.id);
      playSaveHaptic();
      showSnackbar({ message: t('snackbar.reopened') });
    });
  }

  function createDuplicate() {
    return runAction(async (appContext) => {
      const result = await duplicateEntry(appContext, entry.id);
      playSaveHaptic();
      navigation.push('EntryDetail', { entryId: result.entry.id });
      async function undoDuplicate() {
        await undoCreateEntry(appContext, result);
        const isCopyOpen = navigation.getState().routes.at(-1).params?.entryId === result.entry.id;
        if (isCopyOpen) navigation.dispatch(StackActions.pop());
      }
      showSnackbar({ message: t('snackbar.duplicated'), undo: undoDuplicate });
    });
  }

  async function confirmDeleteEntry() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t('entryDetail.deleteEntry.title'),
      message: t('entryDetail.deleteEntry.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(async (appContext) => {
      await deleteEntry(appContext, entry.id);
      navigation.goBack();
      showSnackbar({ message: t('snackbar.deleted') });
    });
  }

  async function showMenu() {
    const choice = await pickOption({
      title: t('common.moreActions'),
      subtitle: entry.status === 'open' ? getSummary(entry) : undefined,
      options: [
        { value: 'person', icon: 'person-outline', label: t('entryDetail.openPerson', { name: getPersonName(entry) }) },
        { value: 'delete', icon: 'trash-outline', label: t('entryDetail.deleteEntry.action'), isDestructive: true },
      ],
    });
    if (choice === 'person') navigation.navigate('PersonDetail', { personId: entry.personId });
    if (choice === 'delete') await confirmDeleteEntry();
  }

  return {
    error,
    markCompleted: () => markCompleted(entry),
    changeDueDate: () => changeDueDate(entry),
    confirmDeleteRepayment,
    markOpen,
    createDuplicate,
    showMenu,
  };
}
