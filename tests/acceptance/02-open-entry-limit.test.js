import { screen } from '@testing-library/react-native';
import { getUsage } from '../../src/services/freeTier';
import { pressControl } from '../support/renderApp';
import { renderAppAtLimits, saveQuickAddEntry } from '../support/upgradeSteps';

test('shows the paywall instead of saving an 11th open entry, and keeps the draft', async () => {
  const appContext = await renderAppAtLimits();

  await saveQuickAddEntry();
  expect(screen.getByText(/^You’ve reached the free plan’s 10 open entries/)).toBeOnTheScreen();

  await pressControl('Close');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20.00');
  expect(await getUsage(appContext)).toMatchObject({ openEntries: 10 });
});
