import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Snackbar from '../components/Snackbar';
import { useTabBarLayout } from '../components/useTabBarLayout';
import { useSnackbarAction } from '../hooks/useSnackbarAction';
import { hideSnackbar, useSnackbarStore } from '../store/snackbarStore';

const GAP = 10;

function SnackbarHost({ hasTabBar }) {
  const { t } = useTranslation();
  const snackbar = useSnackbarStore((state) => state.snackbar);
  const isFocused = useIsFocused();
  const runAction = useSnackbarAction();
  const { bottomOffset, height } = useTabBarLayout();
  if (!snackbar || !isFocused) return null;

  function undoLastAction() {
    hideSnackbar();
    runAction(snackbar.undo);
  }

  // A row can be completed while the search keyboard is open, which would otherwise cover Undo.
  const bottom = hasTabBar ? bottomOffset + height + GAP : bottomOffset;
  return (
    <KeyboardStickyView
      offset={{ opened: bottom - GAP }}
      style={{ position: 'absolute', bottom, alignSelf: 'center', width: '100%', maxWidth: 480, paddingHorizontal: 16 }}
    >
      <Snackbar
        key={snackbar.message}
        message={snackbar.message}
        isError={snackbar.isError}
        actionLabel={snackbar.undo && t('snackbar.undo')}
        onAction={undoLastAction}
      />
    </KeyboardStickyView>
  );
}

/** Draws the snackbar over the focused screen and under any sheet. */
export default function SnackbarLayout({ route, children }) {
  return (
    <View className="flex-1">
      {children}
      <SnackbarHost hasTabBar={route.name === 'Tabs'} />
    </View>
  );
}
