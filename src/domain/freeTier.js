import { FREE_TIER_LIMITS } from '../constants/limits';

/**
 * Returns the name of the limit that a write exceeds, or null. Usage that was already above a limit, after a refund
 * or a sync merge, may stay or shrink.
 */
export function findExceededLimit(usageBefore, usageAfter) {
  const isExceeded = (limit) => usageAfter[limit] > FREE_TIER_LIMITS[limit] && usageAfter[limit] > usageBefore[limit];
  return Object.keys(FREE_TIER_LIMITS).find(isExceeded) ?? null;
}
