import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Snackbar from '../components/Snackbar';
import { useTabBarLayout } from '../components/useTabBarLayout';
import { useSnackbarAction } from '../hooks/useSnackbarAction';
import { hideSnackbar, useSnackbarStore } from '../store/snackbarStore';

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

  return (
    <View
      className="absolute w-full max-w-[480px] self-center px-4"
      style={{ bottom: hasTabBar ? bottomOffset + height + 10 : bottomOffset }}
    >
      <Snackbar
        key={snackbar.message}
        message={snackbar.message}
        isError={snackbar.isError}
        actionLabel={snackbar.undo && t('snackbar.undo')}
        onAction={undoLastAction}
      />
    </View>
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
