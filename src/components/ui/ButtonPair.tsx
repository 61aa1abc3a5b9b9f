import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Button } from './Button';

interface ButtonPairProps {
  secondary: ComponentProps<typeof Button>;
  primary: ComponentProps<typeof Button>;
  /** For a pair inside a card, where neither button is wider. */
  isCompact?: boolean;
}

/** Two buttons in a row. When their labels do not fit, they stack with `primary` on top. */
export function ButtonPair({ secondary, primary, isCompact }: ButtonPairProps): ReactNode {
  return (
    <View style={styles.pair}>
      <Button variant="secondary" isCompact={isCompact} style={styles.button} {...secondary} />
      <Button
        isCompact={isCompact}
        style={isCompact ? styles.button : styles.wideButton}
        {...primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  button: { flexGrow: 1 },
  wideButton: { flexGrow: 5 },
});
