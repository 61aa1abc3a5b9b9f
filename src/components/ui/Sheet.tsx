import { useEffect, useId, useSyncExternalStore, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import {
  getSheetLockOwnerId,
  releaseSheetLock,
  subscribeToSheetLock,
  tryAcquireSheetLock,
} from './sheetLock';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

export interface SheetVisibilityProps {
  isVisible: boolean;
  /** Called when the user taps the backdrop or presses the back button. */
  onClose: () => void;
}

interface SheetProps extends SheetVisibilityProps {
  title: string;
  message?: string;
  /** Actions that stay visible while the content scrolls. */
  footer?: ReactNode;
  /** True when `children` holds its own virtualised list. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

const ANIMATION_DURATION_MS = 250;
const MAX_WIDTH = 480;

/** A bottom sheet. Sheets do not nest: a second one opens after the first has closed. */
export function Sheet({
  isVisible,
  onClose,
  title,
  message,
  footer,
  isFullHeight,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  const sheetId = useId();
  const lockOwnerId = useSyncExternalStore(subscribeToSheetLock, getSheetLockOwnerId);

  useEffect(() => {
    if (isVisible && lockOwnerId === null) {
      tryAcquireSheetLock(sheetId);
    }
  }, [isVisible, lockOwnerId, sheetId]);
  useEffect(() => () => releaseSheetLock(sheetId), [sheetId]);

  if (lockOwnerId !== sheetId) {
    return null;
  }
  const sheetStyle = { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.md };
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalHide={() => releaseSheetLock(sheetId)}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={1}
      customBackdrop={
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={onClose}
          style={[styles.fill, { backgroundColor: colors.backdrop }]}
        />
      }
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.xxxl }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isFullHeight && styles.fill, sheetStyle]}
        >
          <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
          <View style={styles.group}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="onSurfaceVariant">{message}</Text>}
          </View>
          {isFullHeight && <View style={[styles.fill, styles.content]}>{children}</View>}
          {!isFullHeight && Boolean(children) && (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {Boolean(footer) && <View style={styles.group}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {isVisible && <ToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  modal: { margin: 0 },
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    gap: SPACING.lg,
    width: '100%',
    maxWidth: MAX_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  group: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
});
