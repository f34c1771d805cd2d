import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import GroupCard from '../../components/GroupCard';
import ListRow from '../../components/ListRow';
import ScrollScreen from '../../components/ScrollScreen';
import SectionLabel from '../../components/SectionLabel';
import StackHeader from '../../components/StackHeader';

const ICONS_BY_STATEMENT = {
  storage: 'phone-portrait-outline',
  tracking: 'eye-off-outline',
  sync: 'cloud-outline',
  permissions: 'people-outline',
  messages: 'chatbubble-outline',
  deletion: 'trash-outline',
};

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('about.title')} />}>
      <View className="items-center gap-1 py-4">
        <View className="mb-2 overflow-hidden rounded-card border border-border">
          <Image source={require('../../../assets/icon.png')} style={{ width: 88, height: 88 }} />
        </View>
        <AppText variant="title">{t('common.appName')}</AppText>
        <AppText variant="caption" color="foreground-muted">
          {t('about.version', { version: Constants.expoConfig.version })}
        </AppText>
      </View>
      <SectionLabel label={t('settings.privacy')} />
      <GroupCard>
        {Object.entries(ICONS_BY_STATEMENT).map(([statement, icon]) => (
          <ListRow
            key={statement}
            icon={icon}
            title={t(`about.${statement}.title`)}
            subtitle={t(`about.${statement}.message`)}
          />
        ))}
      </GroupCard>
    </ScrollScreen>
  );
}
