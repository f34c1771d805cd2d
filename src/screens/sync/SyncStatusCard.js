import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import InlineError from '../../components/InlineError';
import ProgressBar from '../../components/ProgressBar';
import SummaryCard from '../../components/SummaryCard';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { acceptCurrentAccount, reconnectSync } from '../../services/sync/syncSettings';
import { useSyncToggle } from './useSyncToggle';

const syncNow = (appContext) => appContext.syncScheduler.syncNow();

const RETRY_ACTION = { labelKey: 'common.retry', task: syncNow };
const ACTIONS_BY_STATE = {
  upToDate: { labelKey: 'sync.syncNow', task: syncNow },
  waiting: RETRY_ACTION,
  signedOut: { labelKey: 'sync.signIn', task: reconnectSync },
  storageFull: RETRY_ACTION,
  refused: RETRY_ACTION,
  updateNeeded: RETRY_ACTION,
  accountChanged: { labelKey: 'sync.acceptAccount', task: acceptCurrentAccount },
  failed: RETRY_ACTION,
};

/** The button that resolves or retries the state of `status`. */
function StateAction({ status }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { runAction, isRunning, error } = useAction();
  const { labelKey, task } = ACTIONS_BY_STATE[status.state];
  return (
    <>
      <InlineError message={formatError(error)} />
      <Button label={t(labelKey, status.providerOptions)} isBusy={isRunning} onPress={() => runAction(task)} />
    </>
  );
}

/** Leads the Cloud sync screen with `status`, a result of `useSyncStatus`, and what the user can do about it. */
export default function SyncStatusCard({ status }) {
  const { t } = useTranslation();
  const { setSyncEnabled, isRunning, errorMessage } = useSyncToggle();
  const { state, icon, tone, title, message, progress, progressText, lastSyncedText, providerOptions } = status;
  const isOff = state === 'off';
  const lastSyncedCaption = lastSyncedText && t('sync.lastSynced', { age: lastSyncedText });

  return (
    <SummaryCard className="gap-4 p-5">
      <View accessible aria-live="polite" className="flex-row items-center gap-3">
        <IconTile isRound icon={icon} tone={tone} size={56} />
        <View className="flex-1">
          <AppText variant="heading">{isOff ? t('sync.offHeading') : title}</AppText>
          <AppText variant="caption" color="foreground-muted">
            {progressText ?? lastSyncedCaption ?? t('sync.through', providerOptions)}
          </AppText>
        </View>
      </View>
      {state === 'syncing' && <ProgressBar fraction={progress ? progress.completedCount / progress.totalCount : 0} />}
      <AppText>{message}</AppText>
      <View className="gap-2">
        {state in ACTIONS_BY_STATE && <StateAction key={state} status={status} />}
        <InlineError message={errorMessage} />
        <Button
          variant={isOff ? 'primary' : 'secondary'}
          label={t(isOff ? 'sync.turnOn' : 'sync.turnOff')}
          isBusy={isRunning}
          onPress={() => setSyncEnabled(isOff)}
        />
      </View>
    </SummaryCard>
  );
}
