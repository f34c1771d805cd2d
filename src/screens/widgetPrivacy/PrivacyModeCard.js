import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import NextDuePreview from './NextDuePreview';

/** A radio button for one privacy `mode`, with the medium widget as that mode draws `content`. */
export default function PrivacyModeCard({ mode, content, isSelected, onPress }) {
  const { t } = useTranslation();
  const title = t(`settings.widgetPrivacy.${mode}`);
  const description = t(`widgetPrivacy.descriptions.${mode}`);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}, ${description}`}
      onPress={onPress}
      className={`gap-2.5 rounded-sheet border bg-surface p-2 pt-3 active:opacity-70 ${isSelected ? 'border-primary' : 'border-border'}`}
    >
      <View className="flex-row items-center gap-3 px-4">
        <View className="flex-1">
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="caption" color="foreground-muted">
            {description}
          </AppText>
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary-text' : 'foreground-muted'}
        />
      </View>
      <NextDuePreview content={content} />
    </Pressable>
  );
}
