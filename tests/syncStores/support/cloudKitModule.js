import { createHash } from 'node:crypto';

const CHANGES_PER_PAGE = 3;

function createNativeError(code) {
  return Object.assign(new Error(`stand-in error ${code}`), { code });
}

/** Stands in for modules/cloud-kit-store. A change token is an index into the zone's change log. */
export function createCloudKitModule() {
  const zonesByAccountId = new Map();
  const state = { accountId: 'account-1', errorCode: null, isFull: false, hasExpiredTokens: false };

  function checkAvailability() {
    if (state.errorCode) throw createNativeError(state.errorCode);
  }

  function requireZone() {
    checkAvailability();
    if (!zonesByAccountId.has(state.accountId)) throw createNativeError('zoneNotFound');
    return zonesByAccountId.get(state.accountId);
  }

  return {
    state,
    deleteZone: () => zonesByAccountId.delete(state.accountId),

    async getAccountId() {
      checkAvailability();
      return state.accountId;
    },
    async createZone() {
      zonesByAccountId.set(state.accountId, { filesById: new Map(), changedIds: [] });
    },
    async fetchChanges(changeToken) {
      const { filesById, changedIds } = requireZone();
      if (changeToken && state.hasExpiredTokens) throw createNativeError('changeTokenExpired');
      state.hasExpiredTokens = false;
      const startIndex = Number(changeToken);
      const ids = changedIds.slice(startIndex, startIndex + CHANGES_PER_PAGE);
      const getHash = (id) => createHash('sha256').update(filesById.get(id)).digest('hex');
      return {
        changedFiles: ids.filter((id) => filesById.has(id)).map((id) => ({ id, contentHash: getHash(id) })),
        deletedIds: ids.filter((id) => !filesById.has(id)),
        changeToken: String(startIndex + ids.length),
        hasMore: startIndex + ids.length < changedIds.length,
      };
    },
    async readFile(id) {
      const bytes = requireZone().filesById.get(id);
      if (!bytes) throw createNativeError('fileNotFound');
      return bytes;
    },
    async writeFile(id, bytes) {
      const zone = requireZone();
      if (state.isFull) throw createNativeError('syncStorageFull');
      zone.filesById.set(id, Uint8Array.from(bytes));
      zone.changedIds.push(id);
    },
    async deleteFile(id) {
      const zone = requireZone();
      if (zone.filesById.delete(id)) zone.changedIds.push(id);
    },
  };
}
