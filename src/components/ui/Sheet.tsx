import {
  createContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import {
  getSheetLockOwnerId,
  releaseSheetLock,
  subscribeToSheetLock,
  tryAcquireSheetLock,
} from './sheetLock';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { ToastHost } from './ToastHost';

export interface SheetVisibilityProps {
  isVisible: boolean;
  /** Called when the user taps the backdrop, drags the sheet down or presses the back button. */
  onClose: () => void;
}

/** True for a sheet's content until its opening animation ends. */
export const SheetOpeningContext = createContext(false);

const ANIMATION_DURATION_MS = 250;

/** `onModalHide` is called before the native modal has been dismissed. */
const NATIVE_DISMISSAL_DELAY_MS = 50;

/** A bottom sheet. Sheets do not nest: a second one opens after the first has closed. */
export function Sheet({
  isVisible,
  ...panelProps
}: SheetVisibilityProps & SheetPanelProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // react-native-modal caches the window's size, and its backdrop can miss a resize.
  const windowSize = useWindowDimensions();
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  const sheetId = useId();
  const lockOwnerId = useSyncExternalStore(subscribeToSheetLock, getSheetLockOwnerId);
  const [isOpening, setIsOpening] = useState(true);

  useEffect(() => {
    if (isVisible && lockOwnerId === null) {
      // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
      Keyboard.dismiss();
      tryAcquireSheetLock(sheetId);
    }
  }, [isVisible, lockOwnerId, sheetId]);
  // A frozen tab commits no updates, so its sheet never hides. Freezing does clean up layout effects.
  useLayoutEffect(() => () => releaseSheetLock(sheetId), [sheetId]);

  function finishClosing(): void {
    setIsOpening(true);
    setTimeout(() => releaseSheetLock(sheetId), NATIVE_DISMISSAL_DELAY_MS);
  }

  if (lockOwnerId !== sheetId) {
    return null;
  }
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={panelProps.onClose}
      onModalShow={() => setIsOpening(false)}
      onModalHide={finishClosing}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={1}
      deviceWidth={windowSize.width}
      deviceHeight={windowSize.height}
      customBackdrop={
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={panelProps.onClose}
          style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
        />
      }
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.xxxl }]}
      >
        <SheetOpeningContext value={isOpening}>
          <SheetPanel {...panelProps} />
        </SheetOpeningContext>
      </KeyboardAvoidingView>
      {isVisible && <ToastHost position="top" />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  modal: { margin: 0 },
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
