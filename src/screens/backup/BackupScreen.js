import BackupOverview from './BackupOverview';
import BackupReady from './BackupReady';
import ProgressView from './ProgressView';
import RejectedFile from './RejectedFile';
import RestorePreview from './RestorePreview';
import RestoreResult from './RestoreResult';
import { useBackupFlow } from './useBackupFlow';

const VIEWS_BY_STAGE = {
  overview: BackupOverview,
  ready: BackupReady,
  rejected: RejectedFile,
  preview: RestorePreview,
  restored: RestoreResult,
};

export default function BackupScreen() {
  const flow = useBackupFlow();
  if (flow.progress) return <ProgressView {...flow.progress} onCancel={flow.cancelTask} />;
  const StageView = VIEWS_BY_STAGE[flow.stage.name];
  return <StageView flow={flow} />;
}
