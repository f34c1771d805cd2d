import { registerRootComponent } from 'expo';
import App from './App';
import { createActionQueue } from './src/adapters/actionQueue';
import { createBilling } from './src/adapters/billing';
import { createDeviceAdapters } from './src/adapters/deviceAdapters';
import { registerReminderTask } from './src/adapters/reminderTask';
import { createShortcuts } from './src/adapters/shortcuts';
import { createSyncStore } from './src/adapters/syncStore';
import { createWidgets } from './src/adapters/widgets';
import { registerWidgetTask } from './src/adapters/widgetTask';
import { createAppContext } from './src/services/appContext';

const appContext = createAppContext({
  ...createDeviceAdapters(),
  actionQueue: createActionQueue(),
  billing: createBilling(),
  shortcuts: createShortcuts(),
  syncStore: createSyncStore(),
  widgets: createWidgets(),
});

// Android starts these tasks without mounting the UI.
registerReminderTask(appContext);
registerWidgetTask(appContext);

registerRootComponent(function Root() {
  return <App appContext={appContext} />;
});
