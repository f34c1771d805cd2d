import { useColorScheme } from 'react-native';
import { COLORS } from '../constants/theme';

/** Returns the colour tokens of the system theme, for props that cannot take a class name. */
export function useColors() {
  return COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
