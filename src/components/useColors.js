import { useColorScheme } from 'nativewind';
import { createContext, useContext } from 'react';
import { COLORS } from '../constants/theme';

const ColorsContext = createContext(COLORS.light);

/**
 * Subscribes to the system theme once for every text and icon below it. NativeWind defers a theme change until the app
 * is active, so its hook, unlike React Native's, keeps these colours in step with those of class names.
 */
export function ColorsProvider({ children }) {
  const colors = useColorScheme().colorScheme === 'dark' ? COLORS.dark : COLORS.light;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

/** Returns the colour tokens of the system theme, for props that cannot take a class name. */
export function useColors() {
  return useContext(ColorsContext);
}
