import './global.css';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ColorsProvider } from './src/components/useColors';
import { useStartup } from './src/hooks/lifecycle/useStartup';
import { AppContext } from './src/hooks/useAppContext';
import { i18n } from './src/locales/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import RecoveryScreen from './src/screens/RecoveryScreen';

const FONTS = { SpaceGrotesk_400Regular, SpaceGrotesk_500Medium, SpaceGrotesk_700Bold, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

function RenderErrorFallback({ resetErrorBoundary }) {
  return <RecoveryScreen cause="render" onRetry={resetErrorBoundary} />;
}

function StartupGate({ appContext }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { isReady, error, retry } = useStartup(appContext);
  const canRender = Boolean((areFontsLoaded || fontError) && (isReady || error));

  useEffect(() => {
    if (canRender) SplashScreen.hide();
  }, [canRender]);

  if (!canRender) return null;
  if (error) return <RecoveryScreen cause={error.code === 'databaseNewer' ? error.code : 'database'} onRetry={retry} />;
  return (
    <ErrorBoundary FallbackComponent={RenderErrorFallback}>
      <RootNavigator />
    </ErrorBoundary>
  );
}

/** The providers and the root navigator. An entry point builds `appContext` from its adapters. */
export default function App({ appContext, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <AppContext value={appContext}>
              <StatusBar style="auto" />
              <ColorsProvider>
                <StartupGate appContext={appContext} />
                {children}
              </ColorsProvider>
            </AppContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
