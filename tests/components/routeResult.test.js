import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
  usePreventRemove,
} from '@react-navigation/native';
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
  usePreventRemove(true, () => {});
  useImperativeHandle(formRef, () => ({ openRoute }));
  return null;
}

function PickerScreen() {
  const routeResult = useRouteResult();
  useImperativeHandle(pickerRef, () => routeResult);
  return null;
}

function EmptyScreen() {
  return null;
}

/** Opens the picker over a form with unsaved input, and returns the mock that receives its result. */
async function openPicker() {
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={EmptyScreen} />
        <Stack.Screen name="Form" component={FormScreen} />
        <Stack.Screen name="Picker" component={PickerScreen} />
        <Stack.Screen name="Entry" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => navigationRef.navigate('Form'));
  const onResult = jest.fn();
  await act(async () => {
    formRef.current.openRoute('Picker').then(onResult);
  });
  return onResult;
}

function getRouteNames() {
  return navigationRef.getRootState().routes.map(({ name }) => name);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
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

test('delivers the result after the form below has prevented closing both', async () => {
  const onResult = await openPicker();
  await act(async () => navigationRef.dispatch(StackActions.popTo('Home')));

  await act(async () => pickerRef.current.closeWithResult('2027-01-17'));

  expect(onResult).toHaveBeenCalledWith('2027-01-17');
});

test('removes a picker that closes under a pushed screen', async () => {
  await openPicker();
  await act(async () => navigationRef.navigate('Entry'));

  await act(async () => pickerRef.current.closeWithResult('2027-01-17'));

  expect(getRouteNames()).toEqual(['Home', 'Form', 'Entry']);
});
