import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { MAX_FONT_SCALES, RADIUS, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { MAX_QUESTION_LENGTH } from '@/domain/chat/question/parseQuestion';
import { useTheme } from '@/hooks/useTheme';

interface ComposerProps {
  draft: string;
  isChatOff: boolean;
  /** The user can type the next question, but not send it. */
  isThinking: boolean;
  onChangeDraft: (draft: string) => void;
  onAsk: (question: string) => void;
}

const INPUT_LABEL = 'Ask about your money';

export function Composer({
  draft,
  isChatOff,
  isThinking,
  onChangeDraft,
  onAsk,
}: ComposerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const canSend = !isChatOff && !isThinking && draft.trim() !== '';
  const inputColors = {
    color: colors.onSurface,
    backgroundColor: isChatOff ? colors.surfaceVariant : colors.surface,
    borderColor: colors.outlineVariant,
  };

  function sendDraft(): void {
    if (canSend) {
      // An answer with a chart needs the height that the keyboard takes.
      Keyboard.dismiss();
      onChangeDraft('');
      onAsk(draft.trim());
    }
  }

  return (
    <View style={styles.composer}>
      <TextInput
        aria-label={INPUT_LABEL}
        placeholder={isChatOff ? 'Chat is off' : INPUT_LABEL}
        placeholderTextColor={colors.onSurfaceVariant}
        value={draft}
        onChangeText={onChangeDraft}
        onSubmitEditing={sendDraft}
        editable={!isChatOff}
        maxLength={MAX_QUESTION_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        returnKeyType="send"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[styles.input, inputColors]}
      />
      <IconButton
        icon="arrow-up"
        label="Send"
        variant="primary"
        disabled={!canSend}
        onPress={sendDraft}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
