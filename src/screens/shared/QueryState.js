import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';

/** Shows the loading or error state of a `useLedgerQuery` result, and otherwise `children`. */
export default function QueryState({ query, children = null }) {
  if (query.isLoading) return <LoadingState />;
  if (query.error) return <ErrorState onRetry={query.retry} />;
  return children;
}
