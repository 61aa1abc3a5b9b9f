import { router } from 'expo-router';
import { showSuccessToast } from './feedback';

/** Opens Home when there is no history, as after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function navigateBackWithToast(message: string): void {
  navigateBack();
  showSuccessToast(message);
}

/** From a screen above the tabs, `router.navigate` would push a second set of tabs. */
export function openTab(pathname: '/net-worth' | '/chat'): void {
  if (router.canDismiss()) {
    router.dismissTo(pathname);
  } else {
    router.navigate(pathname);
  }
}
