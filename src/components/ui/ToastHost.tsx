import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ToastAction } from './feedback';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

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
      style={[styles.card, { backgroundColor, boxShadow: shadows.floating }]}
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
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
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
