import { useWindowDimensions } from 'react-native';

/** Returns true when text is so large, relative to the window, that side-by-side content has to stack. */
export function useCompactLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 300;
}
