import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { useOpenRoute, useRouteResult } from '../../src/hooks/useRouteResult';

const Stack = createStackNavigator();
const navigationRef = createNavigationContainerRef();
const formRef = createRef();
const pickerRef = createRef();

function FormScreen() {
  const openRoute = useOpenRoute();
  useImperativeHandle(formRef, () => ({ openRoute }));
  return null;
}

function PickerScreen() {
  const routeResult = useRouteResult();
  useImperativeHandle(pickerRef, () => routeResult);
  return null;
}

function EntryScreen() {
  return null;
}

/** Opens the picker over the form, and returns the mock that receives its result. */
async function openPicker() {
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Form" component={FormScreen} />
        <Stack.Screen name="Picker" component={PickerScreen} />
        <Stack.Screen name="Entry" component={EntryScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const onResult = jest.fn();
  await act(async () => {
    formRef.current.openRoute('Picker').then(onResult);
  });
  return onResult;
}

function getRouteNames() {
  return navigationRef.getRootState().routes.map(({ name }) => name);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves with null after a back action', async () => {
  const onResult = await openPicker();

  await act(async () => navigationRef.goBack());

  expect(onResult).toHaveBeenCalledWith(null);
});

test('delivers the first of two results', async () => {
  const onResult = await openPicker();

  await act(async () => {
    pickerRef.current.closeWithResult('2027-01-17');
    pickerRef.current.closeWithResult('2027-01-18');
  });

  expect(onResult).toHaveBeenCalledWith('2027-01-17');
});

test('removes a picker that closes under a pushed screen', async () => {
  await openPicker();
  await act(async () => navigationRef.navigate('Entry'));

  await act(async () => pickerRef.current.closeWithResult('2027-01-17'));

  expect(getRouteNames()).toEqual(['Form', 'Entry']);
});
