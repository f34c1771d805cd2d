import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../dev/fakes/billing';
import { completeEntry } from '../../src/services/entries';
import { getUsage } from '../../src/services/freeTier';
import { createOpenEntries } from '../support/freeTier';
import { emitAppState, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createTestContext, createTestEntry } from '../support/testContext';
import { renderAppAtLimits } from '../support/upgradeSteps';

const BUY_LABEL = 'Buy for €7.99';

async function openSettings(billing = createFakeBilling()) {
  await renderApp(await createTestContext({ billing }));
  await pressControl('Settings', 'tab');
  return billing;
}

async function openUpgrade(billing = createFakeBilling()) {
  await openSettings(billing);
  await pressControl('Upgrade');
  return billing;
}

describe('Upgrade', () => {
  test('offers a retry when the store is unreachable', async () => {
    const billing = createFakeBilling();
    billing.setConnectivity('unreachable');
    await openUpgrade(billing);
    expect(screen.getByText(/^The store can’t be reached/)).toBeOnTheScreen();
    billing.setConnectivity('reachable');

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  test('disables both buttons while buying', async () => {
    const billing = await openUpgrade();
    billing.setConnectivity('stalled');

    await pressControl(BUY_LABEL);

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });

  test.each([
    ['cancel', 'Cancelled. You haven’t been charged.'],
    ['fail', 'The store couldn’t complete that. Try again in a moment.'],
  ])('explains outcome %s', async (outcome, expectedMessage) => {
    const billing = await openUpgrade();
    billing.setPurchaseOutcome(outcome);

    await pressControl(BUY_LABEL);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('unlocks a pending purchase when the store approves it', async () => {
    const billing = await openUpgrade();
    billing.setPurchaseOutcome('pending');
    await pressControl(BUY_LABEL);
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();

    await runAndSettle(() => billing.setOwnsPro(true));

    expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openUpgrade();

    await pressControl('Restore purchase');

    expect(screen.getByText(/^No purchase found/)).toBeOnTheScreen();
  });

  test('does not promise Family Sharing where the store lacks it', async () => {
    await openUpgrade(createFakeBilling({ supportsFamilySharing: false }));

    expect(screen.getByText('Future Pro features')).toBeOnTheScreen();
    expect(screen.queryByText('Share with family')).toBeNull();
  });
});

describe('an action that a limit interrupted', () => {
  async function buyAndClose() {
    await pressControl(BUY_LABEL);
    await pressControl('Close');
  }

  test('finishes after a purchase: Duplicate', async () => {
    const appContext = await renderAppAtLimits();
    await pressControl(/Loan 10/);
    await pressControl('Duplicate');

    await buyAndClose();

    expect(await getUsage(appContext)).toMatchObject({ openEntries: 11 });
  });

  test('finishes after a purchase: Undo of Mark settled', async () => {
    const appContext = await renderAppAtLimits();
    await pressControl(/Loan 10/);
    await pressControl('Mark settled');
    await runAndSettle(() => createTestEntry(appContext));
    await pressControl('Undo');

    await buyAndClose();

    expect(await getUsage(appContext)).toMatchObject({ openEntries: 11 });
  });

  test('finishes after a purchase: a shortcut with a new person', async () => {
    const appContext = await renderAppAtLimits();
    await runAndSettle(() => appContext.shortcuts.sendLink('lendkeep://add?person=Priya&amount=20'));
    await pressControl('Save');

    await buyAndClose();

    expect(await getUsage(appContext)).toEqual({ people: 4, openEntries: 11 });
  });

  test('finishes after a purchase: the Entry Editor', async () => {
    const appContext = await renderAppAtLimits();
    await runAndSettle(() => appContext.shortcuts.sendLink('lendkeep://add?person=Sam&amount=20'));
    await pressControl('More');
    await pressControl('Save');

    await buyAndClose();

    expect(await getUsage(appContext)).toEqual({ people: 3, openEntries: 11 });
  });
});

describe('the plan in Settings', () => {
  test('counts people and open entries, but not completed ones', async () => {
    const appContext = await createTestContext();
    const [entry] = await createOpenEntries(appContext, 2);
    await completeEntry(appContext, entry.id);
    await renderApp(appContext);

    await pressControl('Settings', 'tab');

    expect(screen.getByLabelText('People: 2 of 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Open entries: 1 of 10')).toBeOnTheScreen();
  });

  test('restores Pro at launch and offers nothing more to buy', async () => {
    await openSettings(createFakeBilling({ ownsPro: true }));

    await pressControl(/^Lendkeep Pro, Active/);

    expect(screen.getByText('You have Pro')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
  });

  test('notices on foreground a refund that the store did not report', async () => {
    const billing = { ...createFakeBilling({ ownsPro: true }), subscribeToUpdates: () => () => {} };
    await openSettings(billing);
    await billing.setOwnsPro(false);

    await emitAppState('active');

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openSettings();

    await pressControl('Restore purchase');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});
