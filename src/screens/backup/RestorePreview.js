import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import InlineError from '../../components/InlineError';
import RecycledList from '../../components/RecycledList';
import Screen from '../../components/Screen';
import SectionLabel from '../../components/SectionLabel';
import StackHeader from '../../components/StackHeader';
import SummaryCard from '../../components/SummaryCard';
import { applySelection, hasChanges } from '../../domain/backup/selection';
import { getWallClock } from '../../domain/calendarDates';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerStore } from '../../store/ledgerStore';
import BackupLayout from './BackupLayout';
import CardHeading from './CardHeading';
import DeletedRecordRow from './DeletedRecordRow';
import FileCard from './FileCard';
import RecordCounts from './RecordCounts';
import RestoreProblems from './RestoreProblems';
import StatusMessage from './StatusMessage';

const getItemKey = (item) => item.key;

function useCreatedAtText(createdAt) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const timeZone = useLedgerStore((state) => state.timeZone);
  const { date, time } = getWallClock(createdAt, timeZone);
  return t('backup.preview.madeAt', { date: formatDate(date), time: formatTime(time) });
}

function NothingToRestore({ flow }) {
  const { t } = useTranslation();
  const { fileName, preview } = flow.stage;
  const createdAtText = useCreatedAtText(preview.createdAt);
  return (
    <BackupLayout footer={<Button label={t('common.done')} onPress={flow.showOverview} />}>
      <StatusMessage
        icon="checkmark-done"
        title={t('backup.preview.upToDateTitle')}
        message={t('backup.preview.upToDateMessage')}
      >
        <FileCard fileName={fileName} caption={createdAtText} />
        <RestoreProblems summary={preview} />
      </StatusMessage>
    </BackupLayout>
  );
}

/** When the backup adds nothing by itself, the counts are left out so that the deleted records lead. */
function PreviewSummary({ fileName, preview, addedCounts }) {
  const { t } = useTranslation();
  const createdAtText = useCreatedAtText(preview.createdAt);
  if (!hasChanges(preview)) return <FileCard fileName={fileName} caption={createdAtText} />;
  return (
    <SummaryCard>
      <CardHeading icon="document-outline" title={fileName} caption={createdAtText} />
      <AppText variant="section" color="primary-text" className="mt-2">
        {t('backup.preview.willAdd')}
      </AppText>
      <RecordCounts counts={addedCounts} />
      {preview.updatedCount > 0 && (
        <AppText color="foreground-muted">{t('backup.preview.updated', { count: preview.updatedCount })}</AppText>
      )}
    </SummaryCard>
  );
}

function DeletedRecordsHeading({ deletedRecords, selectedKeys, onChange }) {
  const { t } = useTranslation();
  const areAllSelected = selectedKeys.size === deletedRecords.length;
  return (
    <View>
      <SectionLabel label={t('backup.preview.deleted')} count={deletedRecords.length} />
      <View className="-mt-2 flex-row items-center pb-1 pl-1">
        <AppText variant="caption" color="foreground-muted" className="flex-1">
          {t('backup.preview.deletedMessage')}
        </AppText>
        <Button
          isSmall
          variant="plain"
          label={t(areAllSelected ? 'backup.preview.selectNone' : 'backup.preview.selectAll')}
          onPress={() => onChange(new Set(areAllSelected ? [] : deletedRecords.map(getItemKey)))}
          className="-mr-3"
        />
      </View>
    </View>
  );
}

export default function RestorePreview({ flow }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { bottom } = useSafeAreaInsets();
  const { fileName, preview, selectedKeys } = flow.stage;
  const { deletedRecords, updatedCount } = preview;
  if (!hasChanges(preview) && deletedRecords.length === 0) return <NothingToRestore flow={flow} />;

  const { requiredKeys, addedCounts } = applySelection(preview, selectedKeys);

  function toggleKey(key) {
    const nextKeys = new Set(selectedKeys);
    if (!nextKeys.delete(key)) nextKeys.add(key);
    flow.setSelectedKeys(nextKeys);
  }

  const renderItem = ({ item }) => (
    <DeletedRecordRow
      item={item}
      isSelected={selectedKeys.has(item.key)}
      isRequired={requiredKeys.has(item.key)}
      onToggle={toggleKey}
    />
  );
  const header = (
    <>
      <View className="gap-3">
        <PreviewSummary fileName={fileName} preview={preview} addedCounts={addedCounts} />
        <RestoreProblems summary={preview} />
      </View>
      {deletedRecords.length > 0 && (
        <DeletedRecordsHeading
          deletedRecords={deletedRecords}
          selectedKeys={selectedKeys}
          onChange={flow.setSelectedKeys}
        />
      )}
    </>
  );

  return (
    <Screen>
      <StackHeader title={t('backup.title')} />
      <RecycledList
        data={deletedRecords}
        extraData={selectedKeys}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        ListHeaderComponent={header}
        bottomPadding={16}
      />
      <View className="gap-2 px-4 pt-3" style={{ paddingBottom: bottom + 12 }}>
        <InlineError message={formatError(flow.error)} />
        <Button
          label={t('backup.preview.restore')}
          isDisabled={!hasChanges({ addedCounts, updatedCount })}
          onPress={flow.startRestore}
        />
        <Button isSmall variant="plain" label={t('common.cancel')} onPress={flow.showOverview} />
      </View>
    </Screen>
  );
}
