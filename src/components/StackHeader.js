import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';

/** The back button and optional `title` of a pushed screen. `children` are its icon buttons. */
export default function StackHeader({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <View className="flex-1">
        {title && (
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4} numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
