import chunk from 'lodash/chunk';
import { CATEGORY_IDS } from '@/constants/categories';
import { buildCategoryPrompt, parseCategoryReply } from '@/domain/categorization/modelPrompt';
import type { ModelCategory } from '@/types/categories';
import type { ServiceContext } from '@/types/dependencies';
import { generateText, MODEL_TIMEOUT_MS } from './generateText';

const BATCH_SIZE = 10;

/** Android reports that the model is busy after many back-to-back requests. */
const BATCH_INTERVAL_MS = 250;

interface ModelCategorizationOptions {
  signal: AbortSignal;
  onProgress?: (doneCount: number) => void;
}

/** Resolves with null when `promise` rejects or `signal` aborts first. */
function awaitResultOrNull<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result | null> {
  return new Promise((resolve) => {
    const resolveWithNull = (): void => resolve(null);
    signal.addEventListener('abort', resolveWithNull);
    promise
      .then(resolve, resolveWithNull)
      .finally(() => signal.removeEventListener('abort', resolveWithNull));
  });
}

function waitForBatchInterval(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, BATCH_INTERVAL_MS));
}

async function categorizeBatches(
  { languageModel, store }: Pick<ServiceContext, 'languageModel' | 'store'>,
  merchants: readonly string[],
  { signal, onProgress }: ModelCategorizationOptions,
): Promise<ModelCategory[]> {
  const { categories, modelCategories } = store.getSnapshot();
  const choices = categories.filter(
    ({ id, kind }) => kind === 'expense' && id !== CATEGORY_IDS.uncategorized,
  );
  const answeredMerchants = new Set(modelCategories.map(({ merchant }) => merchant));
  const newMerchants = [...new Set(merchants)].filter((name) => !answeredMerchants.has(name));
  const results: ModelCategory[] = [];
  for (const batch of chunk(newMerchants, BATCH_SIZE)) {
    if (results.length > 0) {
      await awaitResultOrNull(waitForBatchInterval(), signal);
    }
    if (signal.aborted) {
      break;
    }
    const prompt = buildCategoryPrompt(batch, choices);
    const reply = await awaitResultOrNull(generateText(languageModel, prompt), signal);
    if (reply === null) {
      break;
    }
    results.push(...parseCategoryReply(reply, batch, choices));
    onProgress?.(results.length);
  }
  return results;
}

/**
 * Asks the model about the merchants that it has not answered before, and commits nothing. The
 * step is optional, so a model error, an abort or `MODEL_TIMEOUT_MS` in total ends it with the
 * results so far. A later import asks about the remaining merchants again.
 */
export async function categorizeWithModel(
  context: Pick<ServiceContext, 'languageModel' | 'store'>,
  merchants: readonly string[],
  { signal, onProgress }: ModelCategorizationOptions,
): Promise<ModelCategory[]> {
  if (signal.aborted) {
    return [];
  }
  const controller = new AbortController();
  const abortStep = (): void => controller.abort();
  const timer = setTimeout(abortStep, MODEL_TIMEOUT_MS);
  signal.addEventListener('abort', abortStep);
  try {
    const isAvailable = await awaitResultOrNull(
      context.languageModel.isAvailable(),
      controller.signal,
    );
    return isAvailable
      ? await categorizeBatches(context, merchants, { signal: controller.signal, onProgress })
      : [];
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortStep);
  }
}
