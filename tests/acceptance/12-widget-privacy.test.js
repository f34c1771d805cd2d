import { screen } from '@testing-library/react-native';
import { getWidgetContent } from '../../src/domain/snapshots';
import { updateSettings } from '../../src/services/settings';
import { getNextDueLayout } from '../../src/widgets/widgetLayout';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestContext, createTestEntry } from '../support/testContext';

async function openWidgetPrivacy(appContext) {
  await renderApp(appContext);
  await pressControl('Settings', 'tab');
  await pressControl(/^Widgets show/);
}

test('the medium widget has no name or amount after choosing Counts only', async () => {
  const appContext = await createTestContext();
  await createTestEntry(appContext, { personName: 'Sam Berg', amountMinor: 5000, dueOn: '2027-01-14' });
  await updateSettings(appContext, { widgetPrivacy: 'full' });
  await openWidgetPrivacy(appContext);
  expect(JSON.stringify(appContext.widgets.getSnapshot())).toContain('Sam Berg, Lent, 50.00 EUR');

  await pressControl(/^Counts only/, 'radio');

  const snapshot = appContext.widgets.getSnapshot();
  expect(screen.getByRole('radio', { name: /^Counts only/ })).toBeChecked();
  expect(JSON.stringify(snapshot)).not.toMatch(/Sam|Berg|SB|50\.00|EUR|Concert/);
  expect(getNextDueLayout(getWidgetContent(snapshot, '2027-01-10')).summary).toBe('Next due. Lent, Money, In 4 days');
});

test('each mode is previewed with labelled examples while no entry has a due date', async () => {
  await openWidgetPrivacy(await createTestContext());

  expect(screen.getByText('Examples, until an entry has a due date.')).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Lent|AK|Alex Kim)$/).map((text) => text.props.children)).toEqual([
    'Lent',
    'AK',
    'Alex Kim',
  ]);
});
