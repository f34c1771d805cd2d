import { ScrollView } from 'react-native';
import { useTabBarLayout } from '../../components/useTabBarLayout';
import QueryState from './QueryState';

/**
 * Replaces the list of a tab that has no rows with the loading or error state of `query`, or else `children`. With
 * `hasSearchField` it stays at the top, where the keyboard does not cover it.
 */
export default function EmptyTabContent({ query, hasSearchField = false, children }) {
  const { clearance } = useTabBarLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: hasSearchField ? 0 : 1, paddingHorizontal: 16, paddingBottom: clearance }}
    >
      <QueryState query={query}>{children}</QueryState>
    </ScrollView>
  );
}
