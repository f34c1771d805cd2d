import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from './useColors';

/** A decorative Ionicons glyph. `color` is a theme token. */
export default function Icon({ name, size = 20, color = 'primary-text' }) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
