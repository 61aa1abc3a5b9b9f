import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroIcon, Text, useIsShortWindow } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { PickedFile } from '@/types/files';

const KILOBYTE_BYTES = 1024;
const MEGABYTE_BYTES = 1024 * 1024;

function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE_BYTES
    ? `${Math.ceil(sizeBytes / KILOBYTE_BYTES)} KB`
    : `${(sizeBytes / MEGABYTE_BYTES).toFixed(1)} MB`;
}

export function FileHero({ file }: { file: PickedFile }): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.hero}>
      {!isShortWindow && <HeroIcon icon="document-text" />}
      <View>
        <Text variant="subheading" align="center" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {formatFileSize(file.sizeBytes)} · stays on this phone
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.lg },
});
