import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_BAR_HEIGHT = 64;

/** Returns the floating tab bar's `height`, its `bottomOffset`, and the `clearance` that content keeps below itself. */
export function useTabBarLayout() {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, 12);
  return { height: TAB_BAR_HEIGHT, bottomOffset, clearance: bottomOffset + TAB_BAR_HEIGHT + 16 };
}
