import NativePicker from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from '../../src/adapters/DateTimePicker';
import { getSettings } from '../../src/services/settings';
import { fillField, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/Los_Angeles' }] }));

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

  act(() => getPickerProps().onValueChange({}, new Date('2027-03-02T07:59:00Z')));
  await pressControl('Done');

  expect(screen.getByRole('button', { name: 'Due 1 Mar, change date' })).toBeOnTheScreen();
});

test('gives the Android dialog the limits as instants in the time zone of the device', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(
    <DateTimePicker mode="date" value="2027-01-08" minimumDate="2027-01-05" maximumDate="2027-01-10" locale={{}} />,
  );

  expect(getPickerProps()).toMatchObject({
    value: new Date('2027-01-08T20:00:00Z'),
    minimumDate: new Date('2027-01-05T08:00:00Z'),
    maximumDate: new Date('2027-01-11T07:59:00Z'),
  });
});

test('starts at the minimum date when the value is earlier', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<DateTimePicker mode="date" value="0001-01-01" minimumDate="2027-01-05" locale={{}} />);

  expect(getPickerProps().value).toEqual(new Date('2027-01-05T20:00:00Z'));
});

test('returns the time that the Android dialog confirms', async () => {
  const appContext = await openAndroidTimePicker();

  await runAndSettle(() => getPickerProps().onValueChange({}, new Date('2000-01-02T02:30:00Z')));

  expect(await getSettings(appContext)).toMatchObject({ defaultReminderTime: '18:30' });
});

test('closes its route when the Android dialog is dismissed', async () => {
  await openAndroidTimePicker();

  await runAndSettle(() => getPickerProps().onDismiss());

  expect(screen.getByRole('button', { name: 'Reminder time, 09:00' })).toBeOnTheScreen();
});
