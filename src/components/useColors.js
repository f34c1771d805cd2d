import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS } from '../constants/theme';

const ColorsContext = createContext(COLORS.light);

/** Subscribes to the system theme once for every text and icon below it. */
export function ColorsProvider({ children }) {
  const colors = useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

/** Returns the colour tokens of the system theme, for props that cannot take a class name. */
export function useColors() {
  return useContext(ColorsContext);
}
