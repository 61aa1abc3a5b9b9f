import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { FormScrollView } from './FormScrollView';

interface ScreenProps {
  header?: ReactNode;
  /** Actions pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when `children` holds its own virtualised list. The content then has no padding. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean;
  children: ReactNode;
}

/** Scrolls to the top when the selected tab is pressed. It needs a navigator, and `Screen` does not. */
function TabPressScroller({
  scrollViewRef,
}: {
  scrollViewRef: RefObject<ScrollView | null>;
}): ReactNode {
  useScrollToTop(scrollViewRef);
  return null;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isTab,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const scrollViewRef = useRef<ScrollView>(null);
  const [isOverflowing, setIsOverflowing] = useState(false);
  const isFooterOverContent = !isScrollable || isOverflowing;
  const footerStyle = {
    paddingBottom: Math.max(bottomInset + SPACING.xs, SPACING.lg),
    backgroundColor: isFooterOverContent ? colors.surface : colors.background,
    borderColor: isFooterOverContent ? colors.outlineVariant : colors.background,
  };
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area, so its padding goes under the keyboard.
      keyboardVerticalOffset={-Math.max(0, bottomInset - SPACING.sm)}
      style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors.background }]}
    >
      {header}
      {isScrollable ? (
        <FormScrollView
          scrollViewRef={scrollViewRef}
          onOverflowChange={setIsOverflowing}
          contentStyle={[styles.content, { paddingBottom: contentInset + SPACING.xxl }]}
        >
          {children}
          {isTab && <TabPressScroller scrollViewRef={scrollViewRef} />}
        </FormScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {Boolean(footer) && <View style={[styles.footer, footerStyle]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
