import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import { useColors } from '../components/useColors';
import { useTabBarLayout } from '../components/useTabBarLayout';

const ICONS_BY_ROUTE = {
  Home: 'home-outline',
  People: 'people-outline',
  Completed: 'checkmark-done-outline',
  Settings: 'settings-outline',
};

// iOS has no accessibility trait for `tablist`, and Android rejects `tabbar`.
const TAB_LIST_PROPS = Platform.select({ ios: { accessibilityRole: 'tabbar' }, default: { role: 'tablist' } });

// Below this width, the labels fit only with a smaller screen margin.
const NARROW_WINDOW_WIDTH = 340;

function TabButton({ route, isSelected, navigation }) {
  const { t } = useTranslation();
  const label = t(`tabs.${route.name}`);
  const color = isSelected ? 'primary-foreground' : 'foreground-muted';

  function selectTab() {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={selectTab}
      className={`min-w-[44px] shrink grow items-center justify-center rounded-full px-0.5 active:opacity-70 ${isSelected ? 'bg-primary' : ''}`}
    >
      <Icon name={ICONS_BY_ROUTE[route.name]} size={21} color={color} />
      <AppText variant="badge" color={color} allowFontScaling={false} numberOfLines={1} style={{ fontSize: 10.5 }}>
        {label}
      </AppText>
    </Pressable>
  );
}

/** The floating pill of tabs, with the Quick Add button beside it. */
export default function TabBar({ state, navigation }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { height, bottomOffset } = useTabBarLayout();
  const marginClass = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 'px-2' : 'px-4';
  return (
    <View className="absolute inset-x-0 bottom-0 pt-3" style={{ paddingBottom: bottomOffset }} pointerEvents="box-none">
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.45]}
        style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
      />
      <View className={`w-full max-w-[480px] flex-row gap-2 self-center ${marginClass}`} style={{ height }}>
        <View {...TAB_LIST_PROPS} className="flex-1 flex-row rounded-full border border-primary-border bg-surface p-1">
          {state.routes.map((route, index) => (
            <TabButton key={route.key} route={route} isSelected={index === state.index} navigation={navigation} />
          ))}
        </View>
        <Pressable
          role="button"
          aria-label={t('quickAdd.title')}
          onPress={() => navigation.navigate('QuickAdd')}
          className="items-center justify-center rounded-full bg-primary active:opacity-70"
          style={{ width: height, boxShadow: `0 4px 18px ${colors.primary}55` }}
        >
          <Icon name="add" size={32} color="primary-foreground" />
        </Pressable>
      </View>
    </View>
  );
}
