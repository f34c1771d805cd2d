import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createCloudKitStore } from './syncStores/cloudKitStore';
import { createDriveClient } from './syncStores/driveClient';
import { createDriveStore } from './syncStores/driveStore';

const DRIVE_BASE_URL = 'https://www.googleapis.com';

/** Returns the `SyncStore` over the platform's private cloud storage: iCloud on iOS, Google Drive on Android. */
export function createSyncStore() {
  if (Platform.OS === 'ios') return createCloudKitStore(requireNativeModule('CloudKitStore'));
  const authorizationModule = requireNativeModule('DriveAuthorization');
  return createDriveStore(createDriveClient({ baseUrl: DRIVE_BASE_URL, authorizationModule }));
}
