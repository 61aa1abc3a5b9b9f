import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes, as after a new search. */
  scrollResetKey?: string;
}

/** A virtualised list with a screen's gutters, whose rows respond while the keyboard is open. */
export function ScreenList<Item>({
  scrollResetKey,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl },
});
