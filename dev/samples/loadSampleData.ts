import { completeOnboarding } from '@/services/onboarding';
import type { ServiceContext } from '@/types/dependencies';
import { toIsoDate } from '@/utils/dates';
import { importWithDefaults } from '../importWithDefaults';
import { addSampleNetWorth } from './addSampleNetWorth';
import { addSampleDecisions } from './addSampleDecisions';
import { createSampleFiles, SAMPLE_STATEMENTS } from './sampleStatements';

/** Fills an empty store through the app's own services. */
export async function loadSampleData(context: ServiceContext): Promise<void> {
  await completeOnboarding(context, 'GBP');
  const today = toIsoDate(context.clock.getCurrentTime());
  for (const file of await createSampleFiles(SAMPLE_STATEMENTS, today)) {
    await importWithDefaults(context, file);
  }
  await addSampleDecisions(context);
  await addSampleNetWorth(context);
}
