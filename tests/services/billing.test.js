import { createFakeBilling } from '../../dev/fakes/billing';
import { buyPro, refreshEntitlement, restorePro } from '../../src/services/billing';
import { getSettings } from '../../src/services/settings';
import { createTestContext } from '../support/testContext';

const FREE_PLAN = { isPro: false, proTransactionId: null };
const PRO_PLAN = { isPro: true, proTransactionId: 'fake-transaction-1' };

function createReinstalledContext() {
  return createTestContext({ billing: createFakeBilling({ ownsPro: true }) });
}

describe('buyPro', () => {
  test('stores Pro and the transaction id', async () => {
    const appContext = await createTestContext();

    expect(await buyPro(appContext)).toBe('purchased');
    expect(await getSettings(appContext)).toMatchObject(PRO_PLAN);
  });

  test.each([
    ['cancel', 'billingCancelled'],
    ['fail', 'purchaseFailed'],
  ])('keeps the free tier after outcome %s', async (outcome, code) => {
    const appContext = await createTestContext();
    appContext.billing.setPurchaseOutcome(outcome);

    await expect(buyPro(appContext)).rejects.toMatchObject({ code });
    expect(await getSettings(appContext)).toMatchObject(FREE_PLAN);
  });

  test('keeps the free tier when the store is unreachable', async () => {
    const appContext = await createTestContext();
    appContext.billing.setConnectivity('unreachable');

    await expect(buyPro(appContext)).rejects.toMatchObject({ code: 'billingUnreachable' });
    expect(await getSettings(appContext)).toMatchObject(FREE_PLAN);
  });

  test('grants nothing for a pending purchase', async () => {
    const appContext = await createTestContext();
    appContext.billing.setPurchaseOutcome('pending');

    expect(await buyPro(appContext)).toBe('pending');
    expect(await getSettings(appContext)).toMatchObject(FREE_PLAN);
  });
});

describe('restorePro', () => {
  test('stores a purchase from an earlier install', async () => {
    const appContext = await createReinstalledContext();

    expect(await restorePro(appContext)).toBe('restored');
    expect(await getSettings(appContext)).toMatchObject(PRO_PLAN);
  });

  test('returns notFound without a purchase', async () => {
    expect(await restorePro(await createTestContext())).toBe('notFound');
  });

  test('returns pending while a purchase awaits approval', async () => {
    const appContext = await createTestContext();
    appContext.billing.setPurchaseOutcome('pending');
    await buyPro(appContext);

    expect(await restorePro(appContext)).toBe('pending');
  });
});

describe('refreshEntitlement', () => {
  test('restores Pro after a reinstall', async () => {
    const appContext = await createReinstalledContext();

    await refreshEntitlement(appContext);

    expect(await getSettings(appContext)).toMatchObject(PRO_PLAN);
  });

  test('clears Pro after a refund', async () => {
    const appContext = await createTestContext();
    await buyPro(appContext);
    await appContext.billing.setOwnsPro(false);

    await refreshEntitlement(appContext);

    expect(await getSettings(appContext)).toMatchObject(FREE_PLAN);
  });

  test('keeps Pro when the store is unreachable', async () => {
    const appContext = await createTestContext();
    await buyPro(appContext);
    await appContext.billing.setOwnsPro(false);
    appContext.billing.setConnectivity('unreachable');

    await refreshEntitlement(appContext);

    expect(await getSettings(appContext)).toMatchObject(PRO_PLAN);
  });

  test('ignores an answer that is older than a purchase', async () => {
    const appContext = await createTestContext();
    const { getEntitlement } = appContext.billing;
    appContext.billing.getEntitlement = async () => {
      const staleEntitlement = await getEntitlement();
      await buyPro(appContext);
      return staleEntitlement;
    };

    await refreshEntitlement(appContext);

    expect(await getSettings(appContext)).toMatchObject(PRO_PLAN);
  });
});
