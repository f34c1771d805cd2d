import { AppError } from '../../src/domain/errors';

const PRICE = '€7.99';
const TRANSACTION_ID = 'fake-transaction-1';
const STORAGE_KEY = 'dev.billing.ownsPro';
const ERROR_CODES_BY_OUTCOME = { cancel: 'billingCancelled', fail: 'purchaseFailed' };

/**
 * An app store that sells Pro at a fixed price. With `storage`, which has AsyncStorage's interface, the purchase
 * survives a reload. The methods after `subscribeToUpdates` are controls for tests and the dev panel.
 */
export function createFakeBilling({ ownsPro = false, storage = null, supportsFamilySharing = true } = {}) {
  const state = { ownsPro, isPending: false, purchaseOutcome: 'succeed', connectivity: 'reachable' };
  const listeners = new Set();
  const stalledRequests = [];
  const storageLoad = storage?.getItem(STORAGE_KEY).then((value) => {
    if (value !== null) state.ownsPro = JSON.parse(value);
  });

  async function waitForResponse(methodName) {
    await storageLoad;
    if (state.connectivity === 'stalled') await new Promise((resolve) => stalledRequests.push(resolve));
    if (state.connectivity === 'unreachable') {
      throw new AppError(`${methodName} failed: connectivity is unreachable`, { code: 'billingUnreachable' });
    }
  }

  async function storeOwnership(nextOwnsPro) {
    if (storageLoad) await storageLoad;
    Object.assign(state, { ownsPro: nextOwnsPro, isPending: false });
    await storage?.setItem(STORAGE_KEY, JSON.stringify(nextOwnsPro));
  }

  function buildEntitlement() {
    return { isPro: state.ownsPro, transactionId: state.ownsPro ? TRANSACTION_ID : null, isPending: state.isPending };
  }

  async function getEntitlement() {
    await waitForResponse('getEntitlement');
    return buildEntitlement();
  }

  return {
    supportsFamilySharing,
    getEntitlement,
    restore: getEntitlement,
    async getPrice() {
      await waitForResponse('getPrice');
      return PRICE;
    },
    async buy() {
      await waitForResponse('buy');
      if (state.ownsPro) return buildEntitlement();
      const code = ERROR_CODES_BY_OUTCOME[state.purchaseOutcome];
      if (code) throw new AppError(`buy failed: purchaseOutcome is ${state.purchaseOutcome}`, { code });
      state.isPending = state.purchaseOutcome === 'pending';
      if (state.purchaseOutcome === 'succeed') await storeOwnership(true);
      return buildEntitlement();
    },
    subscribeToUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getState: () => ({ ...state }),
    /** Changes ownership outside the app: true approves a pending purchase, false is a refund. */
    async setOwnsPro(nextOwnsPro) {
      await storeOwnership(nextOwnsPro);
      listeners.forEach((listener) => listener());
    },
    /** `purchaseOutcome` is `succeed`, `cancel`, `fail` or `pending`. */
    setPurchaseOutcome(purchaseOutcome) {
      state.purchaseOutcome = purchaseOutcome;
    },
    /** `connectivity` is `reachable`, `unreachable` or `stalled`. Stalled requests resume when it is set again. */
    setConnectivity(connectivity) {
      state.connectivity = connectivity;
      stalledRequests.splice(0).forEach((resume) => resume());
    },
  };
}
