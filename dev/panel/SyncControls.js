import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../src/components/AppText';
import Chip from '../../src/components/Chip';
import SectionLabel from '../../src/components/SectionLabel';
import { useAppContext } from '../../src/hooks/useAppContext';
import { useSyncStatus } from '../../src/screens/sync/useSyncStatus';
import { applySecondDeviceChange, SECOND_DEVICE_CHANGES } from '../scenarios/secondDevice';

const LABELS_BY_MODE = {
  online: 'Online',
  offline: 'Offline',
  signedOut: 'Signed out',
  full: 'Full',
  refusing: 'Refusing',
};

export default function SyncControls() {
  const appContext = useAppContext();
  const { syncScheduler, syncStore, createId } = appContext;
  const { summary } = useSyncStatus();
  const [mode, setMode] = useState(syncStore.getMode);
  const [changeResult, setChangeResult] = useState('Changes arrive while sync is on.');

  function changeStore(change) {
    change();
    setMode(syncStore.getMode());
    syncScheduler.syncNow();
  }

  async function applyChange(changeName) {
    const title = await applySecondDeviceChange(appContext, changeName);
    setChangeResult(title ? `${changeName}: done with “${title}”.` : 'Add an open money entry first.');
  }

  return (
    <View>
      <SectionLabel label="Cloud storage" />
      <View className="mb-2 flex-row flex-wrap gap-2">
        {Object.entries(LABELS_BY_MODE).map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === mode}
            onPress={() => changeStore(() => syncStore.setMode(value))}
          />
        ))}
        <Chip label="Switch account" onPress={() => changeStore(() => syncStore.setAccountId(createId()))} />
        <Chip label="Wipe store" onPress={() => changeStore(syncStore.removeAllFiles)} />
      </View>
      <AppText variant="caption" color="foreground-muted">
        Sync: {summary}
      </AppText>

      <SectionLabel label="Second device" />
      <View className="mb-2 flex-row flex-wrap gap-2">
        {Object.keys(SECOND_DEVICE_CHANGES).map((changeName) => (
          <Chip key={changeName} label={changeName} onPress={() => applyChange(changeName)} />
        ))}
      </View>
      <AppText variant="caption" color="foreground-muted">
        {changeResult}
      </AppText>
    </View>
  );
}
