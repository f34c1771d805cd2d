import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

// Route params must be serializable, so the callback that receives a route's result waits here.
const resolversByRouteName = new Map();

function isRouteOpen(navigation, routeKey) {
  return navigation.getState().routes.some(({ key }) => key === routeKey);
}

/** Returns `openRoute(name, params)`, which resolves with that route's result, or null when it is dismissed. */
export function useOpenRoute() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) =>
      new Promise((resolve) => {
        resolversByRouteName.get(name)?.(null);
        resolversByRouteName.set(name, resolve);
        navigation.navigate(name, params);
      }),
    [navigation],
  );
}

/** For a route that `openRoute` opens. `setResult(value)` sets the result that any way of closing then delivers. */
export function useRouteResult() {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const resultRef = useRef(null);

  useEffect(() => {
    function deliverResultIfClosed() {
      if (isRouteOpen(navigation, key)) return;
      resolversByRouteName.get(name)?.(resultRef.current);
      resolversByRouteName.delete(name);
    }
    // A form below this route can still prevent an action that would remove both, so the check follows the action.
    return navigation.addListener('beforeRemove', () => queueMicrotask(deliverResultIfClosed));
  }, [navigation, key, name]);

  const setResult = useCallback((result) => {
    resultRef.current = result;
  }, []);

  // The route may not be the top one: Android's date dialog stays open over a screen that a notification pushes.
  function closeWithResult(result) {
    if (!isRouteOpen(navigation, key)) return;
    setResult(result);
    navigation.dispatch({ ...StackActions.pop(), source: key, target: navigation.getState().key });
  }

  return { setResult, closeWithResult };
}
