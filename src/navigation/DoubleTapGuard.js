import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSnackbarStore } from '../store/snackbarStore';

// Android's ViewConfiguration counts a second tap within this interval as a double tap.
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers the app briefly after a route opens or closes and after a snackbar appears. Both put a different control under
 * the finger, which the second tap of a double tap would press: a backdrop, another Duplicate, or Undo.
 */
export default function DoubleTapGuard() {
  const navigation = useNavigation();
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    const getTopRouteKey = () => navigation.getRootState().routes.at(-1).key;
    let topRouteKey = getTopRouteKey();
    let timeoutId;

    function blockTaps() {
      setIsActive(true);
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    }

    const unsubscribeFromRoutes = navigation.addListener('state', () => {
      if (getTopRouteKey() !== topRouteKey) blockTaps();
      topRouteKey = getTopRouteKey();
    });
    const unsubscribeFromSnackbar = useSnackbarStore.subscribe(({ snackbar }) => snackbar && blockTaps());
    return () => {
      unsubscribeFromRoutes();
      unsubscribeFromSnackbar();
      clearTimeout(timeoutId);
    };
  }, [navigation]);

  return isActive ? <View testID="doubleTapGuard" collapsable={false} className="absolute inset-0" /> : null;
}
