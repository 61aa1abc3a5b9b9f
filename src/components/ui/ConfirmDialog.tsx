import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { MAX_FONT_SCALES, RADIUS, SPACING } from '@/constants/theme';
import { Button } from './Button';
import { useRegisterDialog } from './DialogHost';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  /** Says what the action removes. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. It draws under a `Sheet`, so close the sheet first. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  useRegisterDialog(isVisible);
  useEffect(() => {
    // Paper's dialog does not move above the keyboard.
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onCancel} style={styles.dialog}>
        <Dialog.Content style={styles.content}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
            {title}
          </Text>
          <Text color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
            {message}
          </Text>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant="destructive"
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </View>
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.sheet },
  content: { gap: SPACING.sm },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
