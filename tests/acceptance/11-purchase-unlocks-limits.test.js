import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../dev/fakes/billing';
import { getUsage } from '../../src/services/freeTier';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';
import { renderAppAtLimits, saveQuickAddEntry } from '../support/upgradeSteps';

test('saves the interrupted 11th entry after buying Pro', async () => {
  const appContext = await renderAppAtLimits();
  await saveQuickAddEntry();

  await pressControl('Buy for €7.99');
  await pressControl('Continue');

  expect(screen.getByText('Saved: 20.00 EUR lent to Sam')).toBeOnTheScreen();
  expect(await getUsage(appContext)).toMatchObject({ openEntries: 11 });
});

test('brings Pro back with Restore purchase after a reinstall', async () => {
  // The store is unreachable at launch, so that the silent check does not restore Pro first.
  const billing = createFakeBilling({ ownsPro: true });
  billing.setConnectivity('unreachable');
  await renderApp(await createTestContext({ billing }));
  await pressControl('Settings', 'tab');
  expect(screen.getByText('Free plan')).toBeOnTheScreen();
  billing.setConnectivity('reachable');

  await pressControl('Restore purchase');

  expect(screen.getByRole('button', { name: /^Lendkeep Pro, Active/ })).toBeOnTheScreen();
});
