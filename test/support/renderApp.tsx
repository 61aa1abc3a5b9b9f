import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { DependenciesContext } from '@/contexts/DependenciesContext';
import { openStore } from '@/storage/openStore';
import { createTestContext } from './createTestContext';

const TIMER_STEP_MS = 100;

/** Longer than a sheet's animation. */
const DEFAULT_ADVANCE_MS = 600;

function TestDatePicker({ value, onChange }) {
  return <TextInput aria-label="Calendar" value={value} onChangeText={onChange} />;
}

/** Advances the fake timers in steps, so that React renders between them. */
export async function advanceTime(durationMs = DEFAULT_ADVANCE_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  }
}

/** Renders the real routes. `options` are those of `createTestContext`. */
export async function renderApp({ initialUrl = '/', beforeLaunch = () => {}, ...options } = {}) {
  const { store: _seedStore, ...serviceDependencies } = await createTestContext(options);
  const dependencies = {
    ...serviceDependencies,
    DatePicker: TestDatePicker,
    setNativeAppearance: jest.fn(),
  };
  await beforeLaunch(dependencies);
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    ),
  });
  await advanceTime();
  return {
    ...dependencies,
    /** Reads the files as the next launch would. */
    readStoredSnapshot: async () => (await openStore(dependencies)).getSnapshot(),
  };
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
