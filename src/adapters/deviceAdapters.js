import { randomUUID } from 'expo-crypto';
import { createContacts } from './contacts';
import { openConnection } from './database';
import DateTimePicker from './DateTimePicker';
import { clock, getLocale } from './device';
import { createFiles } from './files';
import { createImages } from './images';
import { createNotifications } from './notifications';
import { createPrinter } from './printer';
import { createSharing } from './sharing';

/** Returns the adapters that need none of the app's own native modules, and so also run in Expo Go. */
export function createDeviceAdapters() {
  const files = createFiles();
  return {
    openConnection,
    createId: randomUUID,
    clock,
    getLocale,
    DateTimePicker,
    files,
    sharing: createSharing(files),
    printer: createPrinter(files),
    images: createImages(files),
    contacts: createContacts(),
    notifications: createNotifications(),
  };
}
