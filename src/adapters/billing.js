import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createNativeCaller } from './nativeErrors';

const PRO_PRODUCT_ID = 'app.lendkeep.pro';

const ERROR_CODES = ['billingCancelled', 'billingUnreachable', 'billingUnavailable', 'purchaseUnverified'];

/**
 * The `Billing` interface over modules/store-billing. `buy`, `restore` and `getEntitlement` resolve to an entitlement,
 * `{ isPro, transactionId, isPending }`. Failures reject with one of `ERROR_CODES` or `purchaseFailed`.
 */
export function createBilling() {
  const nativeModule = requireNativeModule('StoreBilling');
  const callNative = createNativeCaller(nativeModule, { errorCodes: ERROR_CODES, defaultErrorCode: 'purchaseFailed' });

  function getPrice() {
    return callNative('getPrice', PRO_PRODUCT_ID);
  }

  async function requestEntitlement(methodName) {
    const { transactionId = null, isPending = false } = await callNative(methodName, PRO_PRODUCT_ID);
    return { isPro: transactionId !== null, transactionId, isPending };
  }

  async function queryEntitlement(methodName) {
    const entitlement = await requestEntitlement(methodName);
    // Offline, both stores answer from a cache that can be empty. The price request then rejects, so that a missing
    // purchase is not mistaken for a refund.
    if (!entitlement.isPro) await getPrice();
    return entitlement;
  }

  return {
    // Google Play's Family Library excludes in-app purchases.
    supportsFamilySharing: Platform.OS === 'ios',
    getPrice,
    buy: () => requestEntitlement('buy'),
    restore: () => queryEntitlement('restore'),
    getEntitlement: () => queryEntitlement('getEntitlement'),
    /** Calls `listener` when a purchase changes outside the app. Returns the unsubscribe function. */
    subscribeToUpdates(listener) {
      const subscription = nativeModule.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
