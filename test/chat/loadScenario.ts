import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { importWithDefaults } from '@dev/importWithDefaults';
import { createMemoryFile } from '@dev/stand-ins/memoryFile';
import { createTestContext } from '@test/support/createTestContext';
import expected from '../fixtures/scenario/expected.json';
import { SCENARIO_DIRECTORY } from './scenarioOracle';

/** Imports the scenario's statements through the app's services, and returns the snapshot. */
export async function loadScenario() {
  const context = await createTestContext();
  for (const fileName of expected.files) {
    const bytes = new Uint8Array(readFileSync(join(SCENARIO_DIRECTORY, fileName)));
    await importWithDefaults(context, createMemoryFile(fileName, bytes));
  }
  return context.store.getSnapshot();
}
