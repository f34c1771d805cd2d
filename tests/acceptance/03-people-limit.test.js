import { screen } from '@testing-library/react-native';
import { getUsage } from '../../src/services/freeTier';
import { fillField, pressControl } from '../support/renderApp';
import { renderAppAtLimits } from '../support/upgradeSteps';

test('shows the paywall instead of adding a 4th person', async () => {
  const appContext = await renderAppAtLimits();

  await pressControl('People', 'tab');
  await pressControl('Add person');
  await fillField('Name', 'Priya');
  await pressControl('Save');

  expect(screen.getByText(/^You’ve reached the free plan’s 3 people/)).toBeOnTheScreen();
  expect(await getUsage(appContext)).toMatchObject({ people: 3 });
});
