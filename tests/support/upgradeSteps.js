import { createOpenEntries } from './freeTier';
import { fillField, pressControl, renderApp } from './renderApp';
import { createTestContext } from './testContext';

/** Mounts the app on the free tier with 3 people and 10 open entries. Returns the app context. */
export async function renderAppAtLimits() {
  const appContext = await createTestContext();
  await createOpenEntries(appContext, 10);
  await renderApp(appContext);
  return appContext;
}

/** Saves 20.00 EUR lent to Sam, who must exist, through Quick Add. */
export async function saveQuickAddEntry() {
  await pressControl('Quick Add');
  await fillField('Amount', '20.00');
  await pressControl('Sam');
  await pressControl('Save');
}
