import { useBillingLifecycle } from '../hooks/lifecycle/useBillingLifecycle';
import { useClockLifecycle } from '../hooks/lifecycle/useClockLifecycle';
import { useDraftRecovery } from '../hooks/lifecycle/useDraftRecovery';
import { useExportCleanup } from '../hooks/lifecycle/useExportCleanup';
import { useLinkLifecycle } from '../hooks/lifecycle/useLinkLifecycle';
import { useReminderLifecycle } from '../hooks/lifecycle/useReminderLifecycle';
import { useSnackbarLifecycle } from '../hooks/lifecycle/useSnackbarLifecycle';
import { useSyncLifecycle } from '../hooks/lifecycle/useSyncLifecycle';

/** Runs the app-wide subscriptions. It mounts once navigation is ready, so that they can navigate. */
export default function AppLifecycle() {
  useClockLifecycle();
  useSnackbarLifecycle();
  useReminderLifecycle();
  useLinkLifecycle();
  useDraftRecovery();
  useBillingLifecycle();
  useSyncLifecycle();
  useExportCleanup();
  return null;
}
