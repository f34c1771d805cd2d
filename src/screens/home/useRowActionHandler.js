import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useModals } from '../../hooks/useModals';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { useEntryActions } from '../shared/useEntryActions';
import { useEntryText } from '../shared/useEntryText';
import { getRowActions } from './rowActions';

/** Returns `handleRowAction(name, entry)`. Its identity is stable, so that memoized rows do not re-render. */
export function useRowActionHandler() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickOption } = useModals();
  const { getPersonName, getTitle } = useEntryText();
  const { markCompleted, changeDueDate } = useEntryActions(useSnackbarAction());

  async function showMenu(entry) {
    const name = await pickOption({
      title: getPersonName(entry),
      subtitle: getTitle(entry),
      options: getRowActions(entry).map((action) => ({
        value: action.name,
        icon: action.icon,
        label: t(action.labelKey),
      })),
    });
    if (name) handlers[name](entry);
  }

  const handlers = {
    open: (entry) => navigation.navigate('EntryDetail', { entryId: entry.id }),
    repay: (entry) => navigation.navigate('RecordRepayment', { entryId: entry.id }),
    message: (entry) => navigation.navigate('ShareMessage', { entryId: entry.id }),
    complete: markCompleted,
    changeDueDate,
    showMenu,
  };
  return useLatestCallback((name, entry) => handlers[name](entry));
}
