import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import FakeDateTimePicker from '../../dev/fakes/DateTimePicker';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { hideSnackbar } from '../../src/store/snackbarStore';

// Screen tests run on fake timers, so no animation or timeout fires outside `act`. Jest's timers leave promises alone.
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  AppState.addEventListener.mockClear();
  hideSnackbar();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

/** Runs `action`, then lets the reads, writes and transitions that it started finish. Returns its result. */
export async function runAndSettle(action = () => {}) {
  const result = await act(async () => action());
  for (let step = 0; step < 3; step += 1) await advanceTimers(100);
  return result;
}

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the whole app on a context from `createTestContext`. */
export async function renderApp(appContext) {
  appContext.DateTimePicker ??= FakeDateTimePicker;
  render(<App appContext={appContext} />);
  await runAndSettle();
}

/** Presses the control with this exact name, or a name that matches a RegExp. */
export function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
}

export function fillField(label, text) {
  const field = screen.getByLabelText(label);
  return runAndSettle(() => fireEvent.changeText(field, text));
}

/** Reports an app state, such as 'background' or 'active', to the mounted app. */
export function emitAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return runAndSettle(() => listeners.forEach(([, listener]) => listener(state)));
}
