import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';
import App from '../App';
import { createAppContext } from '../src/services/appContext';
import { createFakeActionQueue } from './fakes/actionQueue';
import { createFakeBilling } from './fakes/billing';
import { createFakeShortcuts } from './fakes/shortcuts';
import { createFakeSyncStore } from './fakes/syncStore';
import { createFakeWidgets } from './fakes/widgets';
import DevPanel from './panel/DevPanel';
import { loadScenarioIfEmpty } from './scenarios/scenarios';

const isBrowser = Platform.OS === 'web';
const urlParams = new URLSearchParams(isBrowser ? window.location.search : '');

// Each set of adapters imports modules that exist only on its platform.
const platformAdapters = isBrowser
  ? require('./browser/browserAdapters').createBrowserAdapters()
  : require('../src/adapters/deviceAdapters').createDeviceAdapters();

const appContext = createAppContext({
  ...platformAdapters,
  actionQueue: createFakeActionQueue(),
  billing: createFakeBilling({ storage: AsyncStorage }),
  shortcuts: createFakeShortcuts(),
  syncStore: createFakeSyncStore(),
  widgets: createFakeWidgets(),
});

// The browser tests and the debugger console control the fakes through this.
globalThis.appContext = appContext;

const scenarioName = urlParams.get('scenario');
const scenarioPromise = scenarioName && loadScenarioIfEmpty(appContext, scenarioName).catch(console.error);

function DevApp() {
  if (scenarioPromise) use(scenarioPromise);
  return <App appContext={appContext}>{urlParams.get('panel') !== 'hidden' && <DevPanel />}</App>;
}

registerRootComponent(function Root() {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
});
