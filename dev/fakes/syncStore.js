import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { AppError } from '../../src/domain/errors';

const ERROR_CODES_BY_MODE = {
  offline: 'syncOffline',
  signedOut: 'syncSignedOut',
  full: 'syncStorageFull',
  refusing: 'syncRefused',
};

function createCallCounts() {
  return { connect: 0, getAccountId: 0, list: 0, get: 0, put: 0, remove: 0 };
}

/**
 * An in-memory `SyncStore`. Stores that are given the same `filesByAccountId` map share their files, as devices on one
 * cloud account do, while each has its own mode, account and call counts.
 */
export function createFakeSyncStore({ filesByAccountId = new Map(), accountId = 'account-1' } = {}) {
  const state = { mode: 'online', accountId, callCounts: createCallCounts() };

  function getFiles() {
    if (!filesByAccountId.has(state.accountId)) filesByAccountId.set(state.accountId, new Map());
    return filesByAccountId.get(state.accountId);
  }

  function beginCall(methodName) {
    state.callCounts[methodName] += 1;
    // A full store still lists, reads and removes.
    if (state.mode === 'online' || (state.mode === 'full' && methodName !== 'put')) return;
    throw new AppError(`${methodName} failed in mode ${state.mode}`, { code: ERROR_CODES_BY_MODE[state.mode] });
  }

  return {
    providerName: 'iCloud',
    async connect() {
      beginCall('connect');
    },
    async getAccountId() {
      beginCall('getAccountId');
      return state.accountId;
    },
    async list() {
      beginCall('list');
      return Array.from(getFiles(), ([id, { contentHash }]) => ({ id, contentHash }));
    },
    async get(id) {
      beginCall('get');
      return getFiles().get(id)?.bytes.slice() ?? null;
    },
    async put(id, bytes) {
      beginCall('put');
      getFiles().set(id, { bytes: Uint8Array.from(bytes), contentHash: bytesToHex(sha256(bytes)) });
    },
    async remove(id) {
      beginCall('remove');
      getFiles().delete(id);
    },

    /** `mode` is `online`, `offline`, `signedOut`, `full` or `refusing`. */
    setMode(mode) {
      state.mode = mode;
    },
    getMode: () => state.mode,
    setAccountId(nextAccountId) {
      state.accountId = nextAccountId;
    },
    getCallCounts: () => ({ ...state.callCounts }),
    resetCallCounts() {
      state.callCounts = createCallCounts();
    },
    removeAllFiles: () => getFiles().clear(),
    /** Returns an online store for another device on the same account. */
    createPeerStore: () => createFakeSyncStore({ filesByAccountId, accountId: state.accountId }),
  };
}
