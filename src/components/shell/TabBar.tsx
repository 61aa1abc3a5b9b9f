import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { MAX_FONT_SCALES, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export const TABS = [
  { routeName: 'index', label: 'Home', icon: 'grid' },
  { routeName: 'transactions', label: 'Transactions', icon: 'receipt' },
  { routeName: 'net-worth', label: 'Net Worth', icon: 'stats-chart' },
  { routeName: 'chat', label: 'Chat', icon: 'sparkles' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;

/** iOS has no trait for the `tablist` and `tab` roles, so VoiceOver would read plain text. */
const TAB_LIST_ROLE_PROPS = Platform.select<AccessibilityProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** Each tab is at least as wide as its label, so "Transactions" fits on a 320-point screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();

  function selectTab(routeName: string): void {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    // The selected tab's screen listens for this event, and scrolls to its top.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };
  return (
    <View {...TAB_LIST_ROLE_PROPS} style={[styles.bar, barStyle]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <Text
              variant="badge"
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
              align="center"
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', gap: SPACING.xxs, paddingVertical: SPACING.sm },
  label: { minWidth: SIZES.button },
});
