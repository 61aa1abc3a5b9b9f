import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { FormScrollView } from './FormScrollView';
import { Text } from './Text';

export interface SheetPanelProps {
  title: string;
  message?: string;
  /** Actions that stay visible while the content scrolls. */
  footer?: ReactNode;
  /** True when `children` holds its own virtualised list. */
  isFullHeight?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

const MAX_WIDTH = 480;
const MIN_CLOSING_DRAG_DISTANCE = 72;

/** The surface of a `Sheet`. Dragging its header down closes it. */
export function SheetPanel({
  title,
  message,
  footer,
  isFullHeight,
  onClose,
  children,
}: SheetPanelProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dragStartYRef = useRef(0);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(0, nativeEvent.pageY - dragStartYRef.current);
  }

  function cancelDrag(): void {
    dragOffset.set(withTiming(0));
  }

  function finishDrag(event: GestureResponderEvent): void {
    if (getDragDistance(event) >= MIN_CLOSING_DRAG_DISTANCE) {
      onClose();
    } else {
      cancelDrag();
    }
  }

  const panelStyle = { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.md };
  const content = (
    <>
      {message !== undefined && <Text color="onSurfaceVariant">{message}</Text>}
      {children}
    </>
  );
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, isFullHeight && styles.fill, panelStyle, dragStyle]}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent }) => {
          dragStartYRef.current = nativeEvent.pageY;
        }}
        onResponderMove={(event) => dragOffset.set(getDragDistance(event))}
        onResponderRelease={finishDrag}
        onResponderTerminate={cancelDrag}
        style={styles.header}
      >
        <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </View>
      {isFullHeight ? (
        <View style={[styles.fill, styles.content]}>{content}</View>
      ) : (
        <FormScrollView alwaysBounceVertical={false} contentStyle={styles.content}>
          {content}
        </FormScrollView>
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    userSelect: 'none',
  },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.pill },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
});
