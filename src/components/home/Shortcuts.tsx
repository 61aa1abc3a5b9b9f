import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconBadge, Text, Touchable } from '@/components/ui';
import { MAX_FONT_SCALES, SPACING, type Tone } from '@/constants/theme';
import { useStartImport } from '@/hooks/useImportQueue';
import type { IconName } from '@/types/icons';

interface ShortcutProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function Shortcut({ label, icon, tone, onPress }: ShortcutProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.shortcut}>
      <IconBadge icon={icon} tone={tone} />
      <Text
        variant="badge"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function Shortcuts(): ReactNode {
  const startImport = useStartImport();
  return (
    <Card style={styles.card}>
      <Shortcut label="Import" icon="add" tone="primary" onPress={startImport.submit} />
      <Shortcut
        label="Subscriptions"
        icon="repeat"
        tone="warning"
        onPress={() => router.navigate('/subscriptions')}
      />
      <Shortcut
        label="Insights"
        icon="bulb"
        tone="success"
        onPress={() => router.navigate('/insights')}
      />
      <Shortcut
        label="Accounts"
        icon="wallet"
        tone="primary"
        onPress={() => router.navigate('/accounts')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
  // A long label widens its shortcut on a small phone instead of being cut off.
  shortcut: { minWidth: '21.5%', alignItems: 'center', gap: SPACING.xs },
});
