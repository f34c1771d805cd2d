import { createCloudKitStore } from '../../src/adapters/syncStores/cloudKitStore';
import { createCloudKitModule } from './support/cloudKitModule';
import { listIds, putText } from './support/text';

async function createListedStore() {
  const nativeModule = createCloudKitModule();
  const store = createCloudKitStore(nativeModule);
  for (const id of ['a', 'b', 'c', 'd']) await putText(store, id, id);
  await store.list();
  return { nativeModule, store };
}

test('fetches only the changes after the first listing', async () => {
  const { nativeModule, store } = await createListedStore();
  const fetchChanges = jest.spyOn(nativeModule, 'fetchChanges');

  await store.list();

  expect(fetchChanges.mock.calls).toEqual([['4']]);
});

test('lists from the start when the change token has expired', async () => {
  const { nativeModule, store } = await createListedStore();
  await nativeModule.createZone();
  await putText(store, 'e', 'e');
  nativeModule.state.hasExpiredTokens = true;

  expect(await listIds(store)).toEqual(['e']);
});

test('lists nothing after the user deletes the zone', async () => {
  const { nativeModule, store } = await createListedStore();

  nativeModule.deleteZone();

  expect(await store.list()).toEqual([]);
});

test('does not list the files of the previous account', async () => {
  const { nativeModule, store } = await createListedStore();

  nativeModule.state.accountId = 'account-2';
  await putText(store, 'e', 'e');

  expect(await listIds(store)).toEqual(['e']);
});

test('rejects connect with syncSignedOut without an iCloud account', async () => {
  const { nativeModule, store } = await createListedStore();

  nativeModule.state.errorCode = 'syncSignedOut';

  await expect(store.connect()).rejects.toMatchObject({ code: 'syncSignedOut' });
});
