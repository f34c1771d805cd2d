import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useModals } from '../../hooks/useModals';
import { deletePerson } from '../../services/people';
import { getPersonEntryCount } from '../../services/personQueries';
import { showSnackbar } from '../../store/snackbarStore';

/** Returns `showMenu`, which offers to delete `person`, and the `error` of the last attempt. */
export function usePersonMenu(person) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickOption, requestConfirmation, showNotice } = useModals();
  const { runAction, error } = useAction();

  async function confirmDeletePerson(appContext) {
    const entryCount = await getPersonEntryCount(appContext, person.id);
    if (entryCount > 0) {
      await showNotice({
        icon: 'albums-outline',
        title: t('personDetail.delete.blockedTitle'),
        message: t('errors.personHasEntries', { count: entryCount }),
      });
      return;
    }
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t('personDetail.delete.title', { name: person.name }),
      message: t('personDetail.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePerson(appContext, person.id);
    navigation.goBack();
    showSnackbar({ message: t('personDetail.delete.done', { name: person.name }) });
  }

  async function showMenu() {
    const choice = await pickOption({
      title: t('common.moreActions'),
      subtitle: person.name,
      options: [
        { value: 'delete', icon: 'trash-outline', label: t('personDetail.delete.action'), isDestructive: true },
      ],
    });
    if (choice === 'delete') await runAction(confirmDeletePerson);
  }

  return { showMenu, error };
}
