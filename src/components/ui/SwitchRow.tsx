import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SIZES, SPACING } from '@/constants/theme';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Pressable accessible={false} onPress={() => onChange(!value)} style={styles.text}>
        <Text color={description === undefined ? 'onSurfaceVariant' : 'onSurface'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: SIZES.button },
  text: { flex: 1, gap: SPACING.xxs, paddingVertical: SPACING.md },
  // On iOS, a switch defaults to `flex-start`.
  switch: { alignSelf: 'center' },
});
