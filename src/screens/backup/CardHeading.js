import { View } from 'react-native';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';

export default function CardHeading({ icon, title, caption }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} />
      <View className="flex-1 gap-0.5">
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="foreground-muted">
          {caption}
        </AppText>
      </View>
    </View>
  );
}
