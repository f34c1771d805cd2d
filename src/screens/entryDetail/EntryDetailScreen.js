import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionTiles from '../../components/ActionTiles';
import IconButton from '../../components/IconButton';
import InlineError from '../../components/InlineError';
import ScrollScreen from '../../components/ScrollScreen';
import StackHeader from '../../components/StackHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useSharePdf } from '../../hooks/useSharePdf';
import { getEntryDetail } from '../../services/entryQueries';
import EntryNotFoundState from '../shared/EntryNotFoundState';
import QueryState from '../shared/QueryState';
import EntryAttachments from './EntryAttachments';
import EntryDetails from './EntryDetails';
import EntrySummaryCard from './EntrySummaryCard';
import PaymentHistory from './PaymentHistory';
import { useEntryDetailActions } from './useEntryDetailActions';

function EntryDetailContent({ entry, navigation }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const actions = useEntryDetailActions(entry);
  const pdf = useSharePdf();
  const entryId = entry.id;

  const messageTile = {
    icon: 'chatbubble-outline',
    label: t('actions.message'),
    onPress: () => navigation.navigate('ShareMessage', { entryId }),
  };
  const settleTile = {
    icon: 'checkmark-done-outline',
    label: t('actions.markSettled'),
    onPress: actions.markCompleted,
  };
  const dueDateTile = {
    icon: 'time-outline',
    label: t(entry.dueOn ? 'actions.moreTime' : 'actions.setDate'),
    onPress: actions.changeDueDate,
  };
  const reopenTile = { icon: 'arrow-undo-outline', label: t('actions.reopen'), onPress: actions.markOpen };
  const openEntryTile = entry.kind === 'money' ? settleTile : dueDateTile;
  const tiles = [
    messageTile,
    entry.status === 'open' ? openEntryTile : reopenTile,
    {
      icon: 'document-text-outline',
      label: t('actions.pdf'),
      isDisabled: pdf.isRunning,
      onPress: () => pdf.sharePdf({ entryId }),
    },
    { icon: 'copy-outline', label: t('actions.duplicate'), onPress: actions.createDuplicate },
  ];

  const header = (
    <>
      <StackHeader>
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('EntryEditor', { entryId })}
        />
        <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={actions.showMenu} />
      </StackHeader>
      <InlineError message={formatError(actions.error ?? pdf.error)} className="mx-4 mb-3" />
    </>
  );
  return (
    <ScrollScreen header={header}>
      <View className="gap-3">
        <EntrySummaryCard entry={entry} onMarkCompleted={actions.markCompleted} />
        <ActionTiles actions={tiles} />
      </View>
      <PaymentHistory entry={entry} onDeleteRepayment={actions.confirmDeleteRepayment} />
      <EntryDetails entry={entry} onChangeDueDate={actions.changeDueDate} />
      <EntryAttachments entry={entry} />
    </ScrollScreen>
  );
}

export default function EntryDetailScreen({ navigation, route }) {
  const query = useLedgerQuery(getEntryDetail, route.params.entryId);
  if (query.data) return <EntryDetailContent entry={query.data} navigation={navigation} />;
  return (
    <ScrollScreen header={<StackHeader />}>
      <QueryState query={query}>
        <EntryNotFoundState />
      </QueryState>
    </ScrollScreen>
  );
}
