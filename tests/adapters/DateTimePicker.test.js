import NativePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from '../../src/adapters/DateTimePicker';
import { getSettings } from '../../src/services/settings';
import { fillField, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

afterEach(() => jest.restoreAllMocks());

const getPickerProps = () => screen.UNSAFE_getByType(NativePicker).props;

async function openAndroidTimePicker() {
  const appContext = await createTestContext({ DateTimePicker });
  await renderApp(appContext);
  await pressControl('Settings', 'tab');
  jest.replaceProperty(Platform, 'OS', 'android');
  await pressControl('Reminder time, 09:00');
  return appContext;
}

test('returns the calendar date that the iOS picker shows when Done is pressed', async () => {
  await renderApp(await createTestContext({ DateTimePicker }));
  await pressControl('Quick Add');
  await fillField('Amount', '5');
  await pressControl('Pick a date');

  act(() => getPickerProps().onValueChange({}, new Date('2027-03-01T23:59:59Z')));
  await pressControl('Done');

  expect(screen.getByRole('button', { name: 'Due 1 Mar, change date' })).toBeOnTheScreen();
});

test('returns the time that the Android dialog confirms', async () => {
  const appContext = await openAndroidTimePicker();

  await runAndSettle(() => getPickerProps().onValueChange({}, new Date('2000-01-01T18:30:00Z')));

  expect(await getSettings(appContext)).toMatchObject({ defaultReminderTime: '18:30' });
});

test('closes its route when the Android dialog is dismissed', async () => {
  await openAndroidTimePicker();

  await runAndSettle(() => getPickerProps().onDismiss());

  expect(screen.getByRole('button', { name: 'Reminder time, 09:00' })).toBeOnTheScreen();
});
