import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { buildQuickAddPrefill, isAppLink } from '../../domain/links';
import { resolveLink } from '../../services/links';
import { useAppContext } from '../useAppContext';
import { useFormatters } from '../useFormatters';
import { useModals } from '../useModals';

/** Opens the screen for each `lendkeep://` link: the one that launched the app, later ones, and those of App Intents. */
export function useLinkLifecycle() {
  const { t } = useTranslation();
  const appContext = useAppContext();
  const navigation = useNavigation();
  const { locale, formatError } = useFormatters();
  const { requestConfirmation, showNotice } = useModals();

  function openTab(screen, params) {
    navigation.dispatch(StackActions.popTo('Tabs', { screen, params }));
  }

  async function offerToAddPerson(name) {
    const isConfirmed = await requestConfirmation({
      icon: 'person-add-outline',
      title: t('links.unknownPersonTitle'),
      message: t('links.unknownPersonMessage', { name }),
      confirmLabel: t('links.addPerson'),
    });
    if (isConfirmed) navigation.dispatch(StackActions.push('PersonEditor', { name }));
  }

  function openBalance({ personName = '', matchingPeople }) {
    if (matchingPeople.length === 1) navigation.navigate('PersonDetail', { personId: matchingPeople[0].id });
    else if (personName && matchingPeople.length === 0) offerToAddPerson(personName);
    else openTab('People', { searchText: personName });
  }

  // Forms are pushed, so that one that is already open keeps its input.
  const openersByAction = {
    home: () => openTab('Home', {}),
    overdue: () => openTab('Home', { section: 'overdue' }),
    entry: ({ entryId }) => navigation.navigate('EntryDetail', { entryId }),
    add: (link) => navigation.dispatch(StackActions.push('QuickAdd', { prefill: buildQuickAddPrefill(link, locale) })),
    balance: openBalance,
  };

  const openUrl = useEffectEvent(async (url) => {
    if (!url || !isAppLink(url)) return;
    try {
      const link = await resolveLink(appContext, url);
      openersByAction[link.action](link);
    } catch (error) {
      showNotice({ icon: 'link-outline', title: t('links.failedTitle'), message: formatError(error) });
    }
  });

  useEffect(() => {
    Linking.getInitialURL().then((url) => openUrl(url));
    const urlSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
    const unsubscribeFromIntents = appContext.shortcuts.subscribeToLinks((url) => openUrl(url));
    return () => {
      urlSubscription.remove();
      unsubscribeFromIntents();
    };
  }, [appContext]);
}
