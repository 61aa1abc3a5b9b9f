import { createContext, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/theme';

interface FormScrollViewProps {
  scrollViewRef?: RefObject<ScrollView | null>;
  contentStyle: StyleProp<ViewStyle>;
  alwaysBounceVertical?: boolean;
  /** Receives true while the content is taller than the viewport. */
  onOverflowChange?: (isOverflowing: boolean) => void;
  children: ReactNode;
}

/** A field calls this with its view when it gains focus, and with null when it loses it. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => {});

/** Keeps the focused field visible when the keyboard shrinks the viewport. */
export function FormScrollView({
  scrollViewRef,
  contentStyle,
  alwaysBounceVertical,
  onOverflowChange,
  children,
}: FormScrollViewProps): ReactNode {
  const ownScrollViewRef = useRef<ScrollView>(null);
  const scrollRef = scrollViewRef ?? ownScrollViewRef;
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [focusedField, setFocusedField] = useState<View | null>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight - viewportHeight) > 0;

  useEffect(() => onOverflowChange?.(isOverflowing), [isOverflowing, onOverflowChange]);
  useEffect(() => {
    if (!focusedField || !contentRef.current) {
      return;
    }
    focusedField.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + SPACING.md - viewportHeight);
      if (scrollOffsetRef.current < minOffset) {
        scrollRef.current?.scrollTo({ y: minOffset });
      }
    });
  }, [focusedField, viewportHeight, scrollRef]);

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={alwaysBounceVertical}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      contentContainerStyle={styles.content}
    >
      <View ref={contentRef} style={[styles.content, contentStyle]}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
