import './browser.css';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { openConnection } from '../../src/adapters/database';
import { clock, getLocale } from '../../src/adapters/device';
import FakeDateTimePicker from '../fakes/DateTimePicker';
import { createFakeNotifications } from '../fakes/notifications';
import { createBrowserContacts } from './contacts';
import { createBrowserFiles } from './files';
import { createBrowserImages } from './images';
import { createBrowserPrinter } from './printer';
import { createBrowserSharing } from './sharing';

/** Returns what `createDeviceAdapters` does, with stand-ins for the APIs that a browser lacks. */
export function createBrowserAdapters() {
  // react-native-web has no system settings to open.
  Linking.openSettings = async () => window.alert('On a phone, this opens Lendkeep in the system settings.');

  const files = createBrowserFiles();
  return {
    openConnection,
    createId: randomUUID,
    clock,
    // A browser reports neither the currency of its region nor the device's clock setting.
    getLocale: () => ({ ...getLocale(), currencyCode: 'EUR', uses24HourClock: true }),
    DateTimePicker: FakeDateTimePicker,
    files,
    sharing: createBrowserSharing(files),
    printer: createBrowserPrinter(files),
    images: createBrowserImages(files),
    contacts: createBrowserContacts(),
    notifications: createFakeNotifications(),
  };
}
