import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { TONES } from '../../components/tones';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { getUnmatchedRepayments } from '../../services/sync/unmatchedRepayments';
import { useSyncStatus } from './useSyncStatus';

// A smaller transfer ends so soon that a line for it would only make the list jump.
const MIN_DISPLAYED_TRANSFER_COUNT = 20;

function StatusLink({ icon, tone, label, routeName }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate(routeName)}
      className="min-h-[44px] flex-row items-center gap-2.5 rounded-field border border-border bg-surface px-3.5 py-2 active:opacity-60"
    >
      <Icon name={icon} size={17} color={TONES[tone].color} />
      <AppText variant="caption" color={tone === 'neutral' ? 'foreground-muted' : 'foreground'} className="flex-1">
        {label}
      </AppText>
      <Icon name="chevron-forward" size={15} color="foreground-muted" />
    </Pressable>
  );
}

/** Says on Home when the data may be stale or the user must act. It renders nothing while all is well. */
export default function SyncStatusLine() {
  const { t } = useTranslation();
  const { state, icon, tone, summary, progress } = useSyncStatus();
  const unmatchedCount = useLedgerQuery(getUnmatchedRepayments).data?.length ?? 0;
  const showsStatus = tone === 'warning' || state === 'waiting' || progress?.totalCount >= MIN_DISPLAYED_TRANSFER_COUNT;
  if (!showsStatus && unmatchedCount === 0) return null;

  return (
    <View className="gap-2">
      {showsStatus && (
        <StatusLink
          icon={icon}
          tone={tone}
          label={state === 'syncing' ? summary : t('sync.homeLine', { status: summary })}
          routeName="CloudSync"
        />
      )}
      {unmatchedCount > 0 && (
        <StatusLink
          icon="git-compare-outline"
          tone="primary"
          label={t('unmatchedRepayments.reviewLink', { count: unmatchedCount })}
          routeName="UnmatchedRepayments"
        />
      )}
    </View>
  );
}
