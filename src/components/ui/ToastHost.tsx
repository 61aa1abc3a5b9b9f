import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastPosition,
} from 'react-native-toast-message';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ToastAction } from './feedback';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** The height of a screen's footer, which is taller than the tab bar, plus a gap. */
const BOTTOM_BAR_CLEARANCE = 92;

function ToastCard({
  type,
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const { colors, shadows, isDark } = useTheme();
  if (!text1) {
    return null;
  }
  const isError = type === 'error';
  const backgroundColor = isDark ? colors.surfaceVariant : colors.surface;
  return (
    <View
      aria-hidden={!isVisible}
      style={[
        styles.card,
        { backgroundColor, boxShadow: shadows.floating, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={22}
        color={isError ? 'error' : 'success'}
      />
      <Text variant="captionStrong" style={styles.message}>
        {text1}
      </Text>
      {action && isVisible && (
        <TextButton
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (parameters) => <ToastCard {...parameters} />,
  error: (parameters) => <ToastCard {...parameters} />,
};

/** The most recently mounted host shows each toast, so a sheet's host draws above its modal. */
export function ToastHost({ position = 'bottom' }: { position?: ToastPosition }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + SPACING.sm}
      bottomOffset={insets.bottom + BOTTOM_BAR_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.md,
    minHeight: SIZES.button,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
});
