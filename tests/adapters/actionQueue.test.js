import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createActionQueue } from '../../src/adapters/actionQueue';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

test('parses the JSON files of the iOS queue', async () => {
  Platform.OS = 'ios';
  requireNativeModule.mockReturnValueOnce({ listActions: async () => ['{"id":"a1","type":"snooze"}'] });

  expect(await createActionQueue().listActions()).toEqual([{ id: 'a1', type: 'snooze' }]);
});

test('is empty on Android, which has no native module', async () => {
  Platform.OS = 'android';

  expect(await createActionQueue().listActions()).toEqual([]);
});
