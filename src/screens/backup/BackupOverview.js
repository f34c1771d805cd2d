import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import GroupCard from '../../components/GroupCard';
import InlineError from '../../components/InlineError';
import ListRow from '../../components/ListRow';
import SectionLabel from '../../components/SectionLabel';
import SummaryCard from '../../components/SummaryCard';
import { MAX_BACKUP_GIGABYTES } from '../../domain/backup/format';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { getBackupContents } from '../../services/backup/createBackup';
import { usePreferencesStore } from '../../store/preferencesStore';
import QueryState from '../shared/QueryState';
import BackupLayout from './BackupLayout';
import CardHeading from './CardHeading';
import RecordCounts from './RecordCounts';

const NOTE_ICONS = { portable: 'swap-horizontal-outline', private: 'lock-open-outline', limit: 'images-outline' };

function BackupCard({ counts, flow }) {
  const { t } = useTranslation();
  const { formatPastDate } = useFormatters();
  const lastBackupOn = usePreferencesStore((state) => state.lastBackupOn);
  const caption = lastBackupOn
    ? t('backup.overview.lastMade', { date: formatPastDate(lastBackupOn) })
    : t('backup.overview.neverMade');
  return (
    <SummaryCard className="gap-4 p-5">
      <CardHeading icon="archive-outline" title={t('backup.overview.createTitle')} caption={caption} />
      <RecordCounts counts={counts} />
      <Button icon="share-outline" label={t('backup.overview.create')} onPress={flow.startBackup} />
    </SummaryCard>
  );
}

function RestoreControls({ buttonVariant, flow }) {
  const { t } = useTranslation();
  return (
    <>
      <CardHeading
        icon="arrow-undo-outline"
        title={t('backup.overview.restoreTitle')}
        caption={t('backup.overview.restoreMessage')}
      />
      <Button
        variant={buttonVariant}
        icon="folder-open-outline"
        label={t('backup.overview.chooseFile')}
        isBusy={flow.isRunning}
        onPress={flow.chooseFile}
      />
    </>
  );
}

/** With an empty ledger there is nothing to back up, so restoring leads. */
function ActionCards({ counts, flow }) {
  const { t } = useTranslation();
  if (counts.person + counts.entry === 0) {
    return (
      <>
        <SummaryCard className="gap-4 p-5">
          <RestoreControls buttonVariant="primary" flow={flow} />
        </SummaryCard>
        <Banner tone="neutral" icon="archive-outline" message={t('backup.overview.emptyMessage')} />
      </>
    );
  }
  return (
    <>
      <BackupCard counts={counts} flow={flow} />
      <View className="gap-4 rounded-card border border-border bg-surface p-5">
        <RestoreControls buttonVariant="secondary" flow={flow} />
      </View>
    </>
  );
}

export default function BackupOverview({ flow }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const query = useLedgerQuery(getBackupContents);
  return (
    <BackupLayout>
      <QueryState query={query}>
        <View className="gap-3">
          <InlineError message={formatError(flow.error)} />
          <ActionCards counts={query.data} flow={flow} />
        </View>
        <SectionLabel label={t('backup.overview.notes')} />
        <GroupCard>
          {Object.entries(NOTE_ICONS).map(([note, icon]) => (
            <ListRow
              key={note}
              icon={icon}
              title={t(`backup.overview.${note}Title`, { gigabytes: MAX_BACKUP_GIGABYTES })}
              subtitle={t(`backup.overview.${note}Message`)}
            />
          ))}
        </GroupCard>
      </QueryState>
    </BackupLayout>
  );
}
