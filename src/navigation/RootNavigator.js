import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../components/useColors';
import { MOTION_DURATION_MS } from '../constants/theme';
import AppLifecycle from './AppLifecycle';
import DoubleTapGuard from './DoubleTapGuard';
import { DETAIL_ROUTES, MODAL_ROUTES, TASK_ROUTES } from './routes';
import SnackbarLayout from './SnackbarLayout';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

const MODAL_TRANSITION = {
  animation: 'timing',
  config: { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) },
};

// Without an explicit `presentation`, a screen pushed over a sheet would become an iOS modal card.
const SCREEN_OPTIONS = {
  headerShown: false,
  presentation: 'card',
  animation: 'slide_from_right',
  cardStyle: { flex: 1 },
};

// `animation: 'none'` would also turn off the iOS swipe back.
const REDUCED_MOTION_SCREEN_OPTIONS = { ...SCREEN_OPTIONS, animation: 'fade', gestureDirection: 'horizontal' };

// A sheet or dialog animates its own backdrop and panel from the route's progress. Without an explicit
// `gestureDirection`, the stack closes a route over the window's height but divides by its width to get the progress.
const MODAL_OPTIONS = {
  presentation: 'transparentModal',
  gestureEnabled: false,
  gestureDirection: 'vertical',
  cardOverlayEnabled: false,
  cardStyleInterpolator: () => ({}),
  transitionSpec: { open: MODAL_TRANSITION, close: MODAL_TRANSITION },
};

function renderScreens(routes) {
  return Object.entries(routes).map(([name, getComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent} />
  ));
}

export default function RootNavigator() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface, text: colors.foreground },
  };
  const screenOptions = isMotionReduced ? REDUCED_MOTION_SCREEN_OPTIONS : SCREEN_OPTIONS;
  const modalOptions = { ...MODAL_OPTIONS, animation: isMotionReduced ? 'none' : 'default' };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Group screenLayout={(props) => <SnackbarLayout {...props} />}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {renderScreens(DETAIL_ROUTES)}
        </Stack.Group>
        {renderScreens(TASK_ROUTES)}
        <Stack.Group screenOptions={modalOptions}>{renderScreens(MODAL_ROUTES)}</Stack.Group>
      </Stack.Navigator>
      {isReady && <AppLifecycle />}
      {isReady && <DoubleTapGuard />}
    </NavigationContainer>
  );
}
