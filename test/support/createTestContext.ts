import { createMemoryContext } from '@dev/createMemoryContext';
import { buildSnapshot, TODAY } from './builders';

/** Returns a service context whose store holds `snapshot`. Pass null for a fresh install. */
export async function createTestContext({ snapshot = buildSnapshot(), ...overrides } = {}) {
  const clock = { getCurrentTime: () => new Date(`${TODAY}T12:00:00`) };
  const context = await createMemoryContext({ clock, ...overrides });
  if (snapshot) {
    await context.store.commit(() => snapshot);
  }
  return context;
}
