import { v4 as createUuid } from 'uuid';

/** Returns seeded random functions (mulberry32), so that a failing seed can be replayed. */
export function createRandomSource(seed) {
  let state = seed;

  function getFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), 1 | state);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  const getInteger = (bound) => Math.floor(getFraction() * bound);
  const getBytes = (length) => Uint8Array.from({ length }, () => getInteger(256));
  return {
    getInteger,
    getBytes,
    hasChance: (probability) => getFraction() < probability,
    pickValue: (values) => values[getInteger(values.length)],
    createId: () => createUuid({ random: getBytes(16) }),
  };
}
