import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const TAIL_RADIUS = 6;

export function QuestionBubble({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={`You asked: ${text}`}
      style={[styles.question, { backgroundColor: colors.primary }]}
    >
      <Text color="onPrimary">{text}</Text>
    </View>
  );
}

/** `isCompact` fits the bubble to its content. */
export function ReplyBubble({
  isCompact,
  children,
}: {
  isCompact?: boolean;
  children: ReactNode;
}): ReactNode {
  return <Card style={[styles.reply, isCompact && styles.compactReply]}>{children}</Card>;
}

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: TAIL_RADIUS,
  },
  reply: { gap: SPACING.md, marginRight: SPACING.xxl, borderBottomLeftRadius: TAIL_RADIUS },
  compactReply: { alignSelf: 'flex-start' },
});
