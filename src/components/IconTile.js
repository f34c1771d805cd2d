import { memo } from 'react';
import { View } from 'react-native';
import Icon from './Icon';
import { TONES } from './tones';

/** An icon on a tinted square or circle. `tone` is a key of `TONES`. */
function IconTile({ icon, tone = 'primary', size = 44, isRound = false }) {
  return (
    <View
      className={`items-center justify-center ${isRound ? 'rounded-full' : 'rounded-tile'} ${TONES[tone].subtleClass}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={TONES[tone].color} />
    </View>
  );
}

export default memo(IconTile);
