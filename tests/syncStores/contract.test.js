import { createFakeSyncStore } from '../../dev/fakes/syncStore';
import { createCloudKitStore } from '../../src/adapters/syncStores/cloudKitStore';
import { createCloudKitModule } from './support/cloudKitModule';
import { buildErrorResponse } from './support/driveFolder';
import { startDriveServer } from './support/driveServer';
import { getText, listIds, putText } from './support/text';

const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

// Each fixture has `store`, `peerStore` (another device on the same account), `setMode`, `setAccountId` and `close`.

async function createFakeFixture() {
  const store = createFakeSyncStore();
  const { setMode, setAccountId } = store;
  return { store, peerStore: store.createPeerStore(), setMode, setAccountId, close() {} };
}

async function createDriveFixture() {
  const server = await startDriveServer();
  const responsesByMode = { offline: { fault: 'disconnect' }, refusing: buildErrorResponse(403, 'domainPolicy') };
  return {
    store: server.createStore(),
    peerStore: server.createStore(),
    setMode(mode) {
      server.setInterceptor(() => responsesByMode[mode]);
      server.folder.state.isFull = mode === 'full';
      server.account.hasConsent = mode !== 'signedOut';
    },
    setAccountId: (permissionId) => Object.assign(server.account, { permissionId }),
    close: server.close,
  };
}

async function createCloudKitFixture() {
  const nativeModule = createCloudKitModule();
  const codesByMode = { offline: 'syncOffline', signedOut: 'syncSignedOut', refusing: 'ERR_UNEXPECTED' };
  return {
    store: createCloudKitStore(nativeModule),
    peerStore: createCloudKitStore(nativeModule),
    setMode: (mode) => Object.assign(nativeModule.state, { errorCode: codesByMode[mode], isFull: mode === 'full' }),
    setAccountId: (accountId) => Object.assign(nativeModule.state, { accountId }),
    close() {},
  };
}

describe.each([
  ['the fake store', createFakeFixture],
  ['the Drive store on a loopback server', createDriveFixture],
  ['the CloudKit store on a stand-in module', createCloudKitFixture],
])('SyncStore contract: %s', (_name, createFixture) => {
  let fixture;
  let store;

  beforeEach(async () => {
    fixture = await createFixture();
    store = fixture.store;
  });
  afterEach(() => fixture.close());

  test('lists nothing in a new account', async () => {
    await store.connect();

    expect(await store.list()).toEqual([]);
  });

  test('lists a file with the SHA-256 of its bytes', async () => {
    await putText(store, 'entry-1.json', 'abc');

    expect(await store.list()).toEqual([{ id: 'entry-1.json', contentHash: ABC_SHA256 }]);
  });

  test('lists every file once across pages', async () => {
    const ids = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];
    for (const id of ids) await putText(store, id, id);

    expect(await listIds(fixture.peerStore)).toEqual(ids);
  });

  test('returns every byte value unchanged', async () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
    await store.put('photo-1.jpg', bytes);

    expect(await fixture.peerStore.get('photo-1.jpg')).toEqual(bytes);
  });

  test('stores only the bytes of a view into a larger buffer', async () => {
    await store.put('photo-1.jpg', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

    expect(await store.get('photo-1.jpg')).toEqual(Uint8Array.of(2, 3));
  });

  test('returns null for a missing file', async () => {
    expect(await store.get('entry-1.json')).toBeNull();
  });

  test('replaces a file on a second put', async () => {
    await putText(store, 'entry-1.json', 'first');
    await putText(store, 'entry-1.json', 'abc');

    expect(await store.list()).toEqual([{ id: 'entry-1.json', contentHash: ABC_SHA256 }]);
  });

  test('keeps the last put of two devices', async () => {
    await putText(store, 'entry-1.json', 'first');
    await putText(fixture.peerStore, 'entry-1.json', 'second');

    expect(await getText(store, 'entry-1.json')).toBe('second');
  });

  test('accepts concurrent puts of different files', async () => {
    await store.list();
    await Promise.all(['a', 'b', 'c', 'd'].map((id) => putText(store, id, id)));

    expect(await listIds(store)).toEqual(['a', 'b', 'c', 'd']);
  });

  test('stops listing a file that another device removed', async () => {
    await putText(store, 'a', 'a');
    await putText(store, 'b', 'b');
    await store.list();

    await fixture.peerStore.remove('a');

    expect(await listIds(store)).toEqual(['b']);
  });

  test('returns null for a file that was removed after the listing', async () => {
    await putText(store, 'a', 'a');
    await store.list();

    await fixture.peerStore.remove('a');

    expect(await store.get('a')).toBeNull();
  });

  test('recreates a file that was removed after the listing', async () => {
    await putText(store, 'a', 'first');
    await fixture.peerStore.remove('a');

    await putText(store, 'a', 'second');

    expect(await getText(store, 'a')).toBe('second');
  });

  test('resolves when removing a missing file', async () => {
    await expect(store.remove('photo-1.jpg')).resolves.toBeUndefined();
  });

  test('returns the current account id', async () => {
    await store.getAccountId();
    fixture.setAccountId('account-2');

    expect(await store.getAccountId()).toBe('account-2');
  });

  describe.each([
    ['offline', 'syncOffline'],
    ['signedOut', 'syncSignedOut'],
    ['refusing', 'syncRefused'],
  ])('in mode %s', (mode, code) => {
    test.each(['list', 'get', 'put', 'remove', 'getAccountId'])(`%s rejects with ${code}`, async (methodName) => {
      await putText(store, 'a', 'a');
      fixture.setMode(mode);

      await expect(store[methodName]('a', Uint8Array.of(1))).rejects.toMatchObject({ name: 'AppError', code });
    });

    test('keeps its files and recovers afterwards', async () => {
      await putText(store, 'a', 'first');
      fixture.setMode(mode);
      await putText(store, 'a', 'second').catch(() => {});

      fixture.setMode('online');

      expect(await getText(store, 'a')).toBe('first');
    });
  });

  test('rejects a put with syncStorageFull when full', async () => {
    fixture.setMode('full');

    await expect(putText(store, 'a', 'a')).rejects.toMatchObject({ name: 'AppError', code: 'syncStorageFull' });
  });

  test('still reads when full', async () => {
    await putText(store, 'a', 'stored');
    fixture.setMode('full');

    expect(await getText(fixture.peerStore, 'a')).toBe('stored');
  });
});
