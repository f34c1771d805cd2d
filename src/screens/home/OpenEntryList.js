import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import RecycledList from '../../components/RecycledList';
import SectionLabel from '../../components/SectionLabel';
import { useTabBarLayout } from '../../components/useTabBarLayout';
import { groupByDueSection } from '../../domain/dueDates';
import { useLedgerStore } from '../../store/ledgerStore';
import { AnimatedCell } from './rowMotion';
import SwipeableEntryRow from './SwipeableEntryRow';
import { useRowActionHandler } from './useRowActionHandler';

const getItemKey = (item) => item.section ?? item.id;
const getItemType = (item) => (item.section ? 'header' : 'entry');

function buildListItems(entries, today) {
  return groupByDueSection(entries, today).flatMap(({ section, entries: sectionEntries }) => [
    { section, entryCount: sectionEntries.length },
    ...sectionEntries,
  ]);
}

/** Open `entries` under their due section headings, below `header`. */
export default function OpenEntryList({ listRef, entries, isAmountHidden, header, emptyState }) {
  const { t } = useTranslation();
  const today = useLedgerStore((state) => state.today);
  const { clearance } = useTabBarLayout();
  const handleRowAction = useRowActionHandler();
  const items = useMemo(() => buildListItems(entries, today), [entries, today]);

  const renderItem = useCallback(
    ({ item }) =>
      item.section ? (
        <SectionLabel
          isAfterRows
          label={t(`home.section.${item.section}`)}
          count={item.entryCount}
          color={item.section === 'overdue' ? 'warning' : 'primary-text'}
        />
      ) : (
        <SwipeableEntryRow entry={item} isAmountHidden={isAmountHidden} onAction={handleRowAction} />
      ),
    [t, isAmountHidden, handleRowAction],
  );

  return (
    <RecycledList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      CellRendererComponent={AnimatedCell}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      bottomPadding={clearance}
    />
  );
}
