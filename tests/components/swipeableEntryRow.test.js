import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { i18n } from '../../src/locales/i18n';
import SwipeableEntryRow from '../../src/screens/home/SwipeableEntryRow';
import { refreshDeviceState } from '../../src/store/ledgerStore';
import { createTestContext, createTestEntry } from '../support/testContext';

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </GestureHandlerRootView>
  );
}

test('opens a swiped entry after the list has recycled its row and scrolled back', async () => {
  const appContext = await createTestContext();
  refreshDeviceState(appContext);
  const swipedEntry = await createTestEntry(appContext, { personName: 'Sam' });
  const otherEntry = await createTestEntry(appContext, { personName: 'Mei' });
  const onAction = jest.fn();
  render(<SwipeableEntryRow entry={swipedEntry} onAction={onAction} />, { wrapper: Providers });
  await act(async () => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpenStartDrag());

  await act(async () => screen.rerender(<SwipeableEntryRow entry={otherEntry} onAction={onAction} />));
  await act(async () => screen.rerender(<SwipeableEntryRow entry={swipedEntry} onAction={onAction} />));
  fireEvent.press(screen.getByRole('button', { name: /Sam/ }));

  expect(onAction).toHaveBeenCalledWith('open', swipedEntry);
});
