import { View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import { TONES } from './tones';

/** A tinted notice with an optional action. */
export default function Banner({
  icon = 'information-circle-outline',
  tone = 'primary',
  message,
  actionLabel,
  onAction,
}) {
  return (
    <View className={`gap-2.5 rounded-row p-3.5 ${TONES[tone].subtleClass}`}>
      <View className="flex-row gap-2.5">
        <Icon name={icon} color={TONES[tone].color} />
        <AppText className="flex-1">{message}</AppText>
      </View>
      {actionLabel && <Button isSmall variant="secondary" label={actionLabel} onPress={onAction} />}
    </View>
  );
}
