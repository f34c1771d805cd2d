import { createNativeCaller } from '../nativeErrors';

const MISSING_FILE_CODES = ['fileNotFound', 'zoneNotFound'];
const ERROR_CODES = ['syncOffline', 'syncSignedOut', 'syncStorageFull', 'changeTokenExpired', ...MISSING_FILE_CODES];

function createEmptyIndex(accountId) {
  return { accountId, changeToken: null, hashesById: new Map() };
}

function ignoreMissingFile(error) {
  if (MISSING_FILE_CODES.includes(error.code)) return null;
  throw error;
}

/**
 * The `SyncStore` over modules/cloud-kit-store. The first `list` after launch reads every file's hash into an
 * in-memory index; later calls fetch only the changes since.
 */
export function createCloudKitStore(nativeModule) {
  const callNative = createNativeCaller(nativeModule, { errorCodes: ERROR_CODES, defaultErrorCode: 'syncRefused' });
  let index = createEmptyIndex(null);

  function getAccountId() {
    return callNative('getAccountId');
  }

  async function applyChanges() {
    let page;
    do {
      page = await callNative('fetchChanges', index.changeToken);
      for (const { id, contentHash } of page.changedFiles) index.hashesById.set(id, contentHash);
      for (const id of page.deletedIds) index.hashesById.delete(id);
      index.changeToken = page.changeToken;
    } while (page.hasMore);
  }

  async function updateIndex() {
    const accountId = await getAccountId();
    if (accountId !== index.accountId) index = createEmptyIndex(accountId);
    try {
      await applyChanges();
    } catch (error) {
      if (error.code !== 'zoneNotFound' && error.code !== 'changeTokenExpired') throw error;
      index = createEmptyIndex(accountId);
      if (error.code === 'changeTokenExpired') await applyChanges();
    }
  }

  return {
    providerName: 'iCloud',
    getAccountId,
    /** iCloud has no consent screen, so this only checks that an account is signed in. */
    async connect() {
      await getAccountId();
    },
    async list() {
      await updateIndex();
      return Array.from(index.hashesById, ([id, contentHash]) => ({ id, contentHash }));
    },
    get: (id) => callNative('readFile', id).catch(ignoreMissingFile),
    async put(id, bytes) {
      try {
        await callNative('writeFile', id, bytes);
      } catch (error) {
        if (error.code !== 'zoneNotFound') throw error;
        await callNative('createZone');
        await callNative('writeFile', id, bytes);
      }
    },
    async remove(id) {
      await callNative('deleteFile', id).catch(ignoreMissingFile);
    },
  };
}
