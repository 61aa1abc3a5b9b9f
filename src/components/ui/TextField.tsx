import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import { TextInput } from 'react-native-paper';
import { MAX_FONT_SCALES, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { ErrorText } from './ErrorText';
import { FocusedFieldContext } from './FormScrollView';
import { SheetOpeningContext } from './Sheet';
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

export function TextField({
  label,
  error,
  hint,
  unit,
  autoFocus,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const isSheetOpening = use(SheetOpeningContext);
  const setFocusedField = use(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const inputRef = useRef<NativeTextInput>(null);
  // Android shows no keyboard for a field that is focused before its modal window is.
  const [isFocusDeferred] = useState(autoFocus && isSheetOpening);

  useEffect(() => {
    if (isFocusDeferred && !isSheetOpening) {
      inputRef.current?.focus();
    }
  }, [isFocusDeferred, isSheetOpening]);

  return (
    <View ref={fieldRef} style={styles.field}>
      <Text variant="captionStrong" color="onSurfaceVariant" style={styles.text}>
        {label}
      </Text>
      <View style={styles.inputRow}>
        <TextInput
          ref={inputRef}
          mode="outlined"
          accessibilityLabel={label}
          error={error !== undefined}
          autoFocus={autoFocus && !isFocusDeferred}
          submitBehavior="blurAndSubmit"
          maxFontSizeMultiplier={MAX_FONT_SCALES.control}
          onFocus={() => setFocusedField(fieldRef.current)}
          onBlur={() => setFocusedField(null)}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          contentStyle={unit !== undefined && styles.contentWithUnit}
          outlineStyle={styles.outline}
          style={[styles.input, { backgroundColor: colors.surface }]}
          {...inputProps}
        />
        {unit !== undefined && (
          <View style={styles.unit}>
            <Text color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
              {unit}
            </Text>
          </View>
        )}
      </View>
      {error !== undefined && <ErrorText message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
          {hint}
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
  unit: { position: 'absolute', right: SPACING.lg, pointerEvents: 'none' },
  outline: { borderRadius: RADIUS.button },
});
