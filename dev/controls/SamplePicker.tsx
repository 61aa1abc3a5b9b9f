import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, Section } from '@/components/ui';
import { LIGHT_THEME, SPACING } from '@/constants/theme';
import type { ServiceDependencies } from '@/types/dependencies';
import type { PickedFile } from '@/types/files';
import { toIsoDate } from '@/utils/dates';
import { createSampleFiles, SAMPLE_STATEMENTS } from '../samples/sampleStatements';
import { DevButton } from './DevButton';

interface SamplePickerProps {
  dependencies: ServiceDependencies;
  onPick: (files: Promise<PickedFile[]>) => void;
  children: ReactNode;
}

export function SamplePicker({
  dependencies: { clock, documentPicker },
  onPick,
  children,
}: SamplePickerProps): ReactNode {
  const today = toIsoDate(clock.getCurrentTime());
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      contentContainerStyle={styles.content}
    >
      <Card style={styles.panel}>
        <Section title="Dev file picker" />
        <DevButton
          label="All samples"
          onPress={() => onPick(createSampleFiles(SAMPLE_STATEMENTS, today))}
        />
        {SAMPLE_STATEMENTS.map((sample) => (
          <DevButton
            key={sample.fileName}
            label={sample.fileName}
            onPress={() => onPick(createSampleFiles([sample], today))}
          />
        ))}
        <DevButton
          label="Choose my own file"
          onPress={() => onPick(documentPicker.pickStatements())}
        />
        <DevButton label="Cancel picking" onPress={() => onPick(Promise.resolve([]))} />
      </Card>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: LIGHT_THEME.colors.backdrop },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: 2 * SPACING.xxxl,
  },
  panel: { gap: SPACING.sm },
});
