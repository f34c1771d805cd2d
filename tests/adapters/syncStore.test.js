import { Platform } from 'react-native';
import { createSyncStore } from '../../src/adapters/syncStore';

// The modules have no methods, so no token exists and no request can be sent.
jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));

test.each([
  ['ios', 'iCloud'],
  ['android', 'Google Drive'],
])('selects the store for %s', (platform, providerName) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createSyncStore().providerName).toBe(providerName);
});
