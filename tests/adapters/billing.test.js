import { requireNativeModule } from 'expo';
import { createBilling } from '../../src/adapters/billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function createBillingWithModule(methods) {
  requireNativeModule.mockReturnValue({ getPrice: async () => '€7.99', ...methods });
  return createBilling();
}

function rejectWithCode(code) {
  return () => Promise.reject(Object.assign(new Error('native failure'), { code }));
}

test('buys the product app.lendkeep.pro', async () => {
  const billing = createBillingWithModule({ buy: async (productId) => ({ transactionId: `order-${productId}` }) });

  expect(await billing.buy()).toEqual({ isPro: true, transactionId: 'order-app.lendkeep.pro', isPending: false });
});

test('does not grant Pro for a pending purchase', async () => {
  const billing = createBillingWithModule({ buy: async () => ({ isPending: true }) });

  expect(await billing.buy()).toEqual({ isPro: false, transactionId: null, isPending: true });
});

test.each([
  ['billingCancelled', 'billingCancelled'],
  ['billingUnreachable', 'billingUnreachable'],
  ['billingUnavailable', 'billingUnavailable'],
  ['purchaseUnverified', 'purchaseUnverified'],
  ['ERR_UNEXPECTED', 'purchaseFailed'],
])('maps native code %s to %s', async (nativeCode, code) => {
  const billing = createBillingWithModule({ buy: rejectWithCode(nativeCode) });

  await expect(billing.buy()).rejects.toMatchObject({ name: 'AppError', code });
});

test('reports a missing purchase when the store is reachable', async () => {
  const billing = createBillingWithModule({ restore: async () => ({}) });

  expect(await billing.restore()).toEqual({ isPro: false, transactionId: null, isPending: false });
});

test('rejects instead of reporting a missing purchase from an offline cache', async () => {
  const getPrice = rejectWithCode('billingUnreachable');
  const billing = createBillingWithModule({ getPrice, getEntitlement: async () => ({}) });

  await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'billingUnreachable' });
});

test('accepts a cached purchase while offline', async () => {
  const getPrice = rejectWithCode('billingUnreachable');
  const billing = createBillingWithModule({ getPrice, getEntitlement: async () => ({ transactionId: '42' }) });

  expect(await billing.getEntitlement()).toMatchObject({ isPro: true });
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  const billing = createBillingWithModule({ addListener: () => ({ remove }) });

  billing.subscribeToUpdates(() => {})();

  expect(remove).toHaveBeenCalledTimes(1);
});
