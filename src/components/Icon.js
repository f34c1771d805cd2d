import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useColors } from './useColors';

/** A decorative Ionicons glyph. `color` is a theme token. */
function Icon({ name, size = 20, color = 'primary-text' }) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

export default memo(Icon);
