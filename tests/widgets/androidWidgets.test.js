import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';
import appConfig from '../../app.json';
import { registerWidgetTask } from '../../src/adapters/widgetTask';
import { ANDROID_WIDGET_NAMES } from '../../src/widgets/androidWidgets';
import { createTestContext, createTestEntry } from '../support/testContext';

// The library's own code builds each tree; only its native module is replaced.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { drawWidgetById: jest.fn() },
}));

/** Runs the headless task as Android does, and returns the `{ light, dark }` trees that it drew, if any. */
async function runWidgetTask(appContext, widgetName, widgetAction = 'WIDGET_UPDATE') {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  AndroidWidget.drawWidgetById.mockClear();
  registerWidgetTask(appContext);
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ widgetName, widgetId: 1, widgetAction });
  return AndroidWidget.drawWidgetById.mock.lastCall?.[0];
}

function collectProps(tree, name) {
  const childValues = tree.children.flatMap((child) => collectProps(child, name));
  return name in tree.props ? [tree.props[name], ...childValues] : childValues;
}

async function createLedger() {
  const appContext = await createTestContext();
  const loan = await createTestEntry(appContext, { lentOn: '2027-01-01', dueOn: '2027-01-07' });
  const ladder = await createTestEntry(appContext, {
    direction: 'borrowed',
    kind: 'item',
    title: 'Ladder',
    dueOn: '2027-01-11',
  });
  return { appContext, loan, ladder };
}

test('app.json declares the widgets that the app draws', () => {
  const [, { widgets }] = appConfig.expo.plugins.find(([name]) => name === 'react-native-android-widget');

  expect(widgets.map(({ name }) => name)).toEqual(ANDROID_WIDGET_NAMES);
});

test('the small widget shows both counts', async () => {
  const { appContext } = await createLedger();

  const { light } = await runWidgetTask(appContext, 'Counts');

  expect(collectProps(light, 'text')).toEqual(['LENDKEEP', '1', 'overdue', '0', 'due today']);
});

test('the periodic update recounts after midnight', async () => {
  const { appContext } = await createLedger();
  appContext.clock.setNow('2027-01-10T23:01:00Z');

  const { light } = await runWidgetTask(appContext, 'Counts');

  expect(light.props.accessibilityLabel).toBe('Lendkeep. 1 overdue, 1 due today');
});

test('the medium widget shows redacted rows with relative due dates', async () => {
  const { appContext } = await createLedger();

  const { light } = await runWidgetTask(appContext, 'NextDue');

  expect(collectProps(light, 'text')).toEqual([
    'NEXT DUE',
    'Lent',
    'Money',
    '3 days ago',
    'Borrowed',
    'Item',
    'Tomorrow',
  ]);
});

test('the card opens Home and each row opens its entry', async () => {
  const { appContext, loan, ladder } = await createLedger();

  const { light } = await runWidgetTask(appContext, 'NextDue');

  expect(collectProps(light, 'clickActionData')).toEqual([
    { uri: 'lendkeep://home' },
    { uri: `lendkeep://entry?id=${loan.id}` },
    { uri: `lendkeep://entry?id=${ladder.id}` },
  ]);
});

test.each([
  ['Counts', ['LENDKEEP', 'All clear', 'Nothing is due today.']],
  ['NextDue', ['NEXT DUE', 'Nothing due', 'Entries with a due date appear here.']],
])('%s has an empty state', async (widgetName, expectedTexts) => {
  const { light } = await runWidgetTask(await createTestContext(), widgetName);

  expect(collectProps(light, 'text')).toEqual(expectedTexts);
});

test('a widget is drawn in both themes', async () => {
  const { light, dark } = await runWidgetTask(await createTestContext(), 'Counts');

  expect([light.props.backgroundGradient.to, dark.props.backgroundGradient.to]).toEqual(['#FFFFFF', '#0F0E0B']);
});

test('a removed widget is not drawn', async () => {
  expect(await runWidgetTask(await createTestContext(), 'Counts', 'WIDGET_DELETED')).toBeUndefined();
});
