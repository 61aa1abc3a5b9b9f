import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { createContext, use, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/constants/theme';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes, as after a new search. */
  scrollResetKey?: string;
}

const HasLayoutContext = createContext<(index: number) => boolean>(() => false);

/**
 * FlashList throws when a cell reports its layout after `data` has shrunk below its `index`:
 * https://github.com/Shopify/flash-list/issues/2291
 */
function Cell({ onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const hasLayout = use(HasLayoutContext);
  return <View {...props} onLayout={(event) => hasLayout(props.index) && onLayout?.(event)} />;
}

/** A virtualised list with a screen's gutters, whose rows respond while the keyboard is open. */
export function ScreenList<Item>({
  scrollResetKey,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const hasLayout = useCallback(
    (index: number) => listRef.current?.getLayout(index) !== undefined,
    [],
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <HasLayoutContext value={hasLayout}>
      <FlashList
        ref={listRef}
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </HasLayoutContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl },
});
