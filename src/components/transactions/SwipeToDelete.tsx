import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** A drag to the right never reaches this offset, so it stays the iOS back gesture. */
const RIGHT_DRAG_OFFSET = 1000;

/** Screen readers skip the hidden button, and use the one on the transaction's screen. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Swipeable
      overshootRight={false}
      dragOffsetFromLeftEdge={RIGHT_DRAG_OFFSET}
      childrenContainerStyle={[styles.content, { backgroundColor: colors.surface }]}
      renderRightActions={() => (
        <Touchable
          aria-hidden
          onPress={onDelete}
          style={[styles.action, { backgroundColor: colors.error }]}
        >
          <Icon name="trash-outline" color="onPrimary" />
          <Text variant="captionStrong" color="onPrimary">
            Delete
          </Text>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxl,
  },
});
