import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionTiles from '../../components/ActionTiles';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import InlineError from '../../components/InlineError';
import Screen from '../../components/Screen';
import ScrollScreen from '../../components/ScrollScreen';
import StackHeader from '../../components/StackHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useSharePdf } from '../../hooks/useSharePdf';
import { getPersonDetail } from '../../services/personQueries';
import PersonNotFoundState from '../shared/PersonNotFoundState';
import QueryState from '../shared/QueryState';
import MergePeopleCard from '../sync/MergePeopleCard';
import PersonEntryList from './PersonEntryList';
import PersonSummaryCard from './PersonSummaryCard';
import { usePersonMenu } from './usePersonMenu';

function PersonDetailContent({ detail, navigation }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { person, summary, completedCount } = detail;
  const menu = usePersonMenu(person);
  const pdf = useSharePdf();
  const personId = person.id;
  const hasEntries = summary.openCount + completedCount > 0;

  function openQuickAdd() {
    if (navigation.isFocused())
      navigation.push('QuickAdd', { prefill: { person: { id: personId, name: person.name } } });
  }

  const tiles = [
    { icon: 'add', label: t('entryEditor.newTitle'), onPress: openQuickAdd },
    {
      icon: 'cash-outline',
      label: t('settleUp.title'),
      isDisabled: summary.balances.length === 0,
      onPress: () => navigation.navigate('SettleUp', { personId }),
    },
    {
      icon: 'chatbubble-outline',
      label: t('actions.message'),
      isDisabled: summary.openCount === 0,
      onPress: () => navigation.navigate('ShareMessage', { personId }),
    },
    {
      icon: 'document-text-outline',
      label: t('actions.pdf'),
      isDisabled: pdf.isRunning,
      onPress: () => pdf.sharePdf({ personId }),
    },
  ];

  const listHeader = (
    <View className="gap-3 pb-2">
      <PersonSummaryCard detail={detail} />
      {hasEntries && <ActionTiles actions={tiles} />}
      <MergePeopleCard person={person} />
      {!hasEntries && (
        <EmptyState
          hasAccents
          icon="swap-horizontal-outline"
          title={t('personDetail.emptyTitle')}
          message={t('personDetail.emptyMessage')}
        >
          <Button icon="add" label={t('entryEditor.newTitle')} onPress={openQuickAdd} />
        </EmptyState>
      )}
    </View>
  );

  return (
    <Screen>
      <StackHeader>
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('PersonEditor', { personId })}
        />
        <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={menu.showMenu} />
      </StackHeader>
      <InlineError message={formatError(menu.error ?? pdf.error)} className="mx-4 mb-3" />
      <PersonEntryList detail={detail} header={listHeader} />
    </Screen>
  );
}

export default function PersonDetailScreen({ navigation, route }) {
  const query = useLedgerQuery(getPersonDetail, route.params.personId);
  if (query.data) return <PersonDetailContent key={query.data.person.id} detail={query.data} navigation={navigation} />;
  return (
    <ScrollScreen header={<StackHeader />}>
      <QueryState query={query}>
        <PersonNotFoundState />
      </QueryState>
    </ScrollScreen>
  );
}
