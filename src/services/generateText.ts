import type { LanguageModel } from '@/types/languageModel';
import { createSerialQueue, type EnqueueTask } from '@/utils/createSerialQueue';
import { memoizeByIdentity } from '@/utils/memoize';

export const MODEL_TIMEOUT_MS = 20_000;

/** A native call that never settles stops blocking the queue after this long. */
const QUEUE_RELEASE_TIMEOUT_MS = 60_000;

export class ModelTimeoutError extends Error {}

const getQueue = memoizeByIdentity<LanguageModel, EnqueueTask>(createSerialQueue);

function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ModelTimeoutError(`The language model did not reply in ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Runs `prompt` after every earlier request, because the phone serves one at a time and a timeout
 * does not stop its generation. `timeoutMs` includes the time spent in the queue.
 */
export async function generateText(
  languageModel: LanguageModel,
  prompt: string,
  timeoutMs = MODEL_TIMEOUT_MS,
): Promise<string> {
  let isAwaited = true;
  const enqueueTask = getQueue(languageModel);
  const reply = enqueueTask(async () =>
    isAwaited ? applyTimeout(languageModel.generate(prompt), QUEUE_RELEASE_TIMEOUT_MS) : '',
  );
  try {
    return await applyTimeout(reply, timeoutMs);
  } finally {
    isAwaited = false;
  }
}
