import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { App } from '@/App';
import { LIGHT_THEME, RADIUS, SPACING } from '@/constants/theme';
import type { AppDependencies } from '@/types/dependencies';
import type { PickedFile } from '@/types/files';
import { DevControls } from './controls/DevControls';
import { SamplePicker } from './controls/SamplePicker';
import { createDevDependencies } from './createDevDependencies';
import type { FakeModelMode } from './stand-ins/fakeLanguageModel';

interface PickRequest {
  resolve: (files: Promise<PickedFile[]>) => void;
}

const MIN_WIDE_WINDOW_WIDTH = 900;

// Rendering ExpoRoot again resets the router's state.
const MemoizedApp = memo(App);

const devDependencies = createDevDependencies();

/** A wide window has the dev controls beside the app. A phone has them under the file picker. */
export function DevApp(): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const [pickRequest, setPickRequest] = useState<PickRequest | null>(null);
  const [modelMode, setModelMode] = useState<FakeModelMode>('normal');
  const dependencies = useMemo(
    (): AppDependencies => ({
      ...devDependencies,
      documentPicker: {
        ...devDependencies.documentPicker,
        pickStatements: () => new Promise((resolve) => setPickRequest({ resolve })),
      },
    }),
    [],
  );

  const controls = (
    <DevControls
      dependencies={devDependencies}
      modelMode={modelMode}
      onChangeModelMode={setModelMode}
    />
  );
  return (
    <View style={styles.window}>
      <View testID="phone" style={[styles.app, isWide && styles.phoneFrame]}>
        <MemoizedApp dependencies={dependencies} />
        {pickRequest && (
          <SamplePicker
            dependencies={devDependencies}
            onPick={(files) => {
              pickRequest.resolve(files);
              setPickRequest(null);
            }}
          >
            {!isWide && controls}
          </SamplePicker>
        )}
      </View>
      {isWide && <View style={styles.sidebar}>{controls}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'center', backgroundColor: LIGHT_THEME.colors.chartNeutral },
  app: { flex: 1, overflow: 'hidden' },
  sidebar: { position: 'absolute', left: '50%', marginLeft: 220, width: 210 },
  phoneFrame: {
    alignSelf: 'center',
    width: 390,
    maxHeight: 844,
    marginVertical: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
});
