import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { runAfterSheetCloses } from './sheetLock';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const SHORT_TOAST_DURATION_MS = 2500;
const LONG_TOAST_DURATION_MS = 6000;

/** Confirms a save or a delete, with a light haptic. */
export function showSuccessToast(message: string, action?: ToastAction): void {
  const visibilityTime = action ? LONG_TOAST_DURATION_MS : SHORT_TOAST_DURATION_MS;
  void impactAsync(ImpactFeedbackStyle.Light);
  runAfterSheetCloses(() => {
    Toast.show({ type: 'success', text1: message, props: { action }, visibilityTime });
    AccessibilityInfo.announceForAccessibility(
      action ? `${message}. ${action.label} is at the top of the screen.` : message,
    );
  });
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: LONG_TOAST_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}
