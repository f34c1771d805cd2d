import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import InlineError from '../../components/InlineError';
import ListRow from '../../components/ListRow';
import ToggleSwitch from '../../components/ToggleSwitch';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useSyncToggle } from '../sync/useSyncToggle';

/** The switch is beside the row's button, not inside it, so that screen readers reach both. */
export default function CloudSyncRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, icon, tone, summary } = useSyncStatus();
  const { setSyncEnabled, isRunning, errorMessage } = useSyncToggle();
  const isOn = state !== 'off' || isRunning;

  return (
    <View>
      <View className="flex-row">
        <View className="flex-1">
          <ListRow
            icon={icon}
            tone={tone === 'warning' ? 'warning' : 'primary'}
            title={t('sync.title')}
            subtitle={summary}
            trailing={<View className="h-7 w-px bg-border" />}
            onPress={() => navigation.navigate('CloudSync')}
          />
        </View>
        <View className="justify-center border-t border-border pl-3">
          <ToggleSwitch label={t('sync.title')} isOn={isOn} onChange={setSyncEnabled} />
        </View>
      </View>
      <InlineError message={errorMessage} className="pb-3" />
    </View>
  );
}
