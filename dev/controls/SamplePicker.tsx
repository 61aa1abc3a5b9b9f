import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
}

export function SamplePicker({
  dependencies: { clock, documentPicker },
  onPick,
}: SamplePickerProps): ReactNode {
  const today = toIsoDate(clock.getCurrentTime());
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    justifyContent: 'center',
    padding: SPACING.xxl,
    backgroundColor: LIGHT_THEME.colors.backdrop,
  },
  panel: { gap: SPACING.sm },
});
