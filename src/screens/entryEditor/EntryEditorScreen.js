import ScrollScreen from '../../components/ScrollScreen';
import StackHeader from '../../components/StackHeader';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { getEntryDetail } from '../../services/entryQueries';
import EntryNotFoundState from '../shared/EntryNotFoundState';
import QueryState from '../shared/QueryState';
import EntryForm from './EntryForm';

function StoredEntryEditor({ entryId }) {
  const query = useLedgerQuery(getEntryDetail, entryId);
  if (query.data) return <EntryForm storedEntry={query.data} />;
  return (
    <ScrollScreen header={<StackHeader />}>
      <QueryState query={query}>
        <EntryNotFoundState />
      </QueryState>
    </ScrollScreen>
  );
}

/**
 * Edits the entry `route.params.entryId`, or adds one that starts from `route.params.draft`. After a restart, `editId`
 * names the unsaved edit to continue.
 */
export default function EntryEditorScreen({ route }) {
  const entryId = route.params?.entryId;
  return entryId ? <StoredEntryEditor entryId={entryId} /> : <EntryForm storedEntry={null} />;
}
