import { getSettings, updateSettings } from './settings';

function storeEntitlement(appContext, { isPro, transactionId }) {
  return updateSettings(appContext, { isPro, proTransactionId: transactionId });
}

/** Stores the answer of `query`. An answer without the purchase clears Pro; a rejection changes nothing. */
async function applyEntitlementQuery(appContext, query) {
  const { isPro: wasPro } = await getSettings(appContext);
  const entitlement = await query();
  // A query that started on the free tier must not undo a purchase that finished while it was in flight.
  if (entitlement.isPro || wasPro) await storeEntitlement(appContext, entitlement);
  return entitlement;
}

/** Opens the store's payment sheet. Returns `purchased` or `pending`; a cancelled or failed purchase rejects. */
export async function buyPro(appContext) {
  const entitlement = await appContext.billing.buy();
  if (!entitlement.isPro) return 'pending';
  await storeEntitlement(appContext, entitlement);
  return 'purchased';
}

/** Asks the store for an earlier purchase, which may prompt for sign-in. Returns `restored`, `pending` or `notFound`. */
export async function restorePro(appContext) {
  const { isPro, isPending } = await applyEntitlementQuery(appContext, appContext.billing.restore);
  if (isPro) return 'restored';
  return isPending ? 'pending' : 'notFound';
}

/** The silent check that restores Pro after a reinstall and notices approvals and refunds. It never rejects. */
export async function refreshEntitlement(appContext) {
  try {
    await applyEntitlementQuery(appContext, appContext.billing.getEntitlement);
  } catch (error) {
    if (error.code !== 'billingUnreachable') console.warn('refreshEntitlement failed; isPro is unchanged', error);
  }
}
