import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export const TABS = [
  { routeName: 'index', label: 'Home', icon: 'grid' },
  { routeName: 'transactions', label: 'Transactions', icon: 'receipt' },
  { routeName: 'net-worth', label: 'Net Worth', icon: 'stats-chart' },
  { routeName: 'chat', label: 'Chat', icon: 'sparkles' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;

const MAX_LABEL_FONT_SCALE = 1.15;

/** Each tab is at least as wide as its label, so "Transactions" fits on a 320-point screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <Text
              variant="badge"
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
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
