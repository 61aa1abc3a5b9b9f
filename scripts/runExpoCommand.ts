import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline and returns its output. Throws when the command fails. */
export function runExpoCommand(
  commandArguments: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync('npx', ['expo', ...commandArguments], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}
