import { focusManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { useTransition, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Section } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { eraseAllData } from '@/services/storeLifecycle';
import { openStore } from '@/storage/openStore';
import type { DevDependencies } from '../createDevDependencies';
import { loadSampleData } from '../samples/loadSampleData';
import { FAKE_MODEL_MODES, type FakeModelMode } from '../stand-ins/fakeLanguageModel';
import { DevButton } from './DevButton';

interface DevControlsProps {
  dependencies: DevDependencies;
  modelMode: FakeModelMode;
  onChangeModelMode: (mode: FakeModelMode) => void;
}

export function DevControls({
  dependencies,
  modelMode,
  onChangeModelMode,
}: DevControlsProps): ReactNode {
  const [isPending, startTransition] = useTransition();

  function resetData(hasSampleData: boolean): void {
    startTransition(async () => {
      await eraseAllData(dependencies, null);
      if (hasSampleData) {
        await loadSampleData({ ...dependencies, store: await openStore(dependencies) });
      }
      await reloadAppAsync();
    });
  }

  function selectModelMode(mode: FakeModelMode): void {
    dependencies.languageModel.setMode(mode);
    onChangeModelMode(mode);
    // The app checks the model's status when it returns to the foreground.
    focusManager.onFocus();
  }

  return (
    <Card style={styles.panel}>
      <Section title="Dev data" />
      <DevButton label="Load sample data" disabled={isPending} onPress={() => resetData(true)} />
      <DevButton
        label="Reset to first launch"
        disabled={isPending}
        onPress={() => resetData(false)}
      />
      <Section title="Fake model" />
      {FAKE_MODEL_MODES.map((mode) => (
        <DevButton
          key={mode}
          label={mode}
          isSelected={mode === modelMode}
          onPress={() => selectModelMode(mode)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs },
});
