import { useTranslation } from 'react-i18next';
import { playSaveHaptic } from '../../components/haptics';
import { truncateInlineText } from '../../domain/text';
import { undoCreateEntry } from '../../services/entries';
import { showSnackbar } from '../../store/snackbarStore';
import { useEntryText } from './useEntryText';

/** Returns a function that confirms the result of `createEntry` with a haptic and a snackbar with Undo. */
export function useEntryCreatedFeedback() {
  const { t } = useTranslation();
  const { getSubject } = useEntryText();
  return function showEntryCreated(result) {
    const { entry } = result;
    const name = truncateInlineText(entry.personName);
    const subject = truncateInlineText(getSubject(entry));
    playSaveHaptic();
    showSnackbar({
      message: t('snackbar.added', { context: entry.direction, name, subject }),
      undo: (appContext) => undoCreateEntry(appContext, result),
    });
  };
}
