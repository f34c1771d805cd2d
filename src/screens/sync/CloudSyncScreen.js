import { useTranslation } from 'react-i18next';
import GroupCard from '../../components/GroupCard';
import ListRow from '../../components/ListRow';
import ScrollScreen from '../../components/ScrollScreen';
import SectionLabel from '../../components/SectionLabel';
import StackHeader from '../../components/StackHeader';
import SyncStatusCard from './SyncStatusCard';
import { useSyncStatus } from './useSyncStatus';

const ICONS_BY_FACT = {
  privacy: 'lock-closed-outline',
  devices: 'laptop-outline',
  content: 'images-outline',
  turningOff: 'phone-portrait-outline',
};

export default function CloudSyncScreen({ navigation }) {
  const { t } = useTranslation();
  const status = useSyncStatus();
  return (
    <ScrollScreen header={<StackHeader title={t('sync.title')} />}>
      <SyncStatusCard status={status} />

      <SectionLabel label={t('sync.howItWorks')} />
      <GroupCard>
        {Object.entries(ICONS_BY_FACT).map(([fact, icon]) => (
          <ListRow
            key={fact}
            icon={icon}
            title={t(`sync.facts.${fact}.title`, status.providerOptions)}
            subtitle={t(`sync.facts.${fact}.message`, status.providerOptions)}
          />
        ))}
        <ListRow
          icon="archive-outline"
          title={t('sync.facts.platforms.title')}
          subtitle={t('sync.facts.platforms.message')}
          onPress={() => navigation.navigate('Backup')}
        />
      </GroupCard>
    </ScrollScreen>
  );
}
