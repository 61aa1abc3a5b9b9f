import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Text } from './Text';

/** A form's error. VoiceOver and TalkBack do not read the alert role unprompted. */
export function ErrorText({ message }: { message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="caption" color="error" style={styles.text}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.xs },
});
