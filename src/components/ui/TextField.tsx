import type { ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';

type InputProps = Pick<
  TextInputProps,
  | 'placeholder'
  | 'keyboardType'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoComplete'
  | 'autoFocus'
  | 'maxLength'
  | 'multiline'
  | 'secureTextEntry'
  | 'returnKeyType'
  | 'onSubmitEditing'
>;

interface TextFieldProps extends InputProps {
  label: string;
  value: string;
  /** Store the text as typed: rewriting it mid-word makes some Android keyboards repeat it. */
  onChangeText: (text: string) => void;
  error?: string;
  hint?: string;
  /** Shown at the end of the field, such as a currency code. */
  unit?: string;
}

export function TextField({ label, error, hint, unit, ...inputProps }: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="onSurfaceVariant" style={styles.text}>
        {label}
      </Text>
      <View style={styles.inputRow}>
        <TextInput
          mode="outlined"
          accessibilityLabel={label}
          error={error !== undefined}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          contentStyle={unit !== undefined && styles.contentWithUnit}
          outlineStyle={styles.outline}
          style={[styles.input, { backgroundColor: colors.surface }]}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text color="onSurfaceVariant" style={styles.unit}>
            {unit}
          </Text>
        )}
      </View>
      {message !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'onSurfaceVariant'}
          style={styles.text}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  text: { paddingHorizontal: SPACING.xs },
  input: { fontSize: TYPOGRAPHY.button.fontSize },
  inputRow: { justifyContent: 'center' },
  contentWithUnit: { paddingRight: 72 },
  unit: { position: 'absolute', right: SPACING.lg },
  outline: { borderRadius: RADIUS.button },
});
