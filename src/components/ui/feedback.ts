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

/** A screen reader's user needs time to hear the announcement and to move to the action. */
const SCREEN_READER_ACTION_DURATION_MS = 15_000;

async function getActionDurationMs(): Promise<number> {
  return (await AccessibilityInfo.isScreenReaderEnabled())
    ? SCREEN_READER_ACTION_DURATION_MS
    : LONG_TOAST_DURATION_MS;
}

/** Confirms a save or a delete, with a light haptic. */
export function showSuccessToast(message: string, action?: ToastAction): void {
  void impactAsync(ImpactFeedbackStyle.Light);
  runAfterSheetCloses(async () => {
    const visibilityTime = action ? await getActionDurationMs() : SHORT_TOAST_DURATION_MS;
    Toast.show({ type: 'success', text1: message, props: { action }, visibilityTime });
    AccessibilityInfo.announceForAccessibility(
      action ? `${message}. ${action.label} is near the bottom of the screen.` : message,
    );
  });
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: LONG_TOAST_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}
