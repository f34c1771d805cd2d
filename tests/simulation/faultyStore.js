import { AppError } from '../../src/domain/errors';

const FAILURE_PROBABILITY = 0.02;
const STALE_LISTING_PROBABILITY = 0.15;
const FAILURE_CODES = ['syncOffline', 'syncSignedOut', 'syncRefused', 'syncStorageFull'];

/**
 * Wraps `store` so that, while `world.hasFaults` is true, calls fail at random and listings lag. A put can also fail
 * after it took effect. Each put is appended to `world.puts`, from which the simulation replays old versions.
 */
export function createFaultyStore(store, world) {
  const { random } = world;
  let previousListing = [];

  function failAtRandom(methodName) {
    if (world.hasFaults && random.hasChance(FAILURE_PROBABILITY)) {
      throw new AppError(`injected failure of ${methodName}`, { code: random.pickValue(FAILURE_CODES) });
    }
  }

  return {
    ...store,
    async list() {
      failAtRandom('list');
      const listing = await store.list();
      if (!world.hasFaults || !random.hasChance(STALE_LISTING_PROBABILITY)) previousListing = listing;
      return previousListing;
    },
    async get(id) {
      failAtRandom('get');
      return store.get(id);
    },
    async put(id, bytes) {
      failAtRandom('put');
      await store.put(id, bytes);
      world.puts.push({ id, bytes });
      failAtRandom('the response to put');
    },
    async remove(id) {
      failAtRandom('remove');
      return store.remove(id);
    },
  };
}
