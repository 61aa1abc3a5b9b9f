import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonPair, ListCard, Screen } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import type { PreparationStatus } from '@/hooks/useImportPreparation';
import { useTheme } from '@/hooks/useTheme';
import type { PickedFile } from '@/types/files';
import { getDiscardLabel, ImportHeader, type QueuedFileProps } from '../ImportHeader';
import { calculatePercentDone, describeSteps } from './describeSteps';
import { FileHero } from './FileHero';
import { StepRow } from './StepRow';

interface ProgressScreenProps extends QueuedFileProps {
  file: PickedFile;
  status: PreparationStatus;
  onSkipModelStep: () => void;
}

function ImportProgressBar({ percent }: { percent: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Import progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

export function ProgressScreen({
  file,
  status,
  position,
  onDiscard,
  onSkipModelStep,
}: ProgressScreenProps): ReactNode {
  const discardAction = { label: getDiscardLabel(position), onPress: onDiscard };
  const footer =
    status.progress.step === 'asking-model' ? (
      <ButtonPair
        secondary={discardAction}
        primary={{ label: 'Skip to review', onPress: onSkipModelStep }}
      />
    ) : (
      <Button {...discardAction} variant="secondary" />
    );
  return (
    <Screen
      header={<ImportHeader title="Reading your statement" position={position} />}
      footer={footer}
    >
      <FileHero file={file} />
      <ImportProgressBar percent={calculatePercentDone(status.progress)} />
      <View style={styles.steps}>
        <ListCard>
          {describeSteps(status).map((step) => (
            <StepRow key={step.title} {...step} />
          ))}
        </ListCard>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  track: { marginVertical: SPACING.sm, borderRadius: RADIUS.pill },
  fill: { height: SPACING.xs + SPACING.xxs, borderRadius: RADIUS.pill },
  steps: { flexGrow: 2 },
});
