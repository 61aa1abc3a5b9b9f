import times from 'lodash/times';
import { buildSnapshot } from '@test/support/builders';
import { MODEL_TIMEOUT_MS } from './generateText';
import { categorizeWithModel } from './modelCategorization';

const MERCHANTS = times(25, (index) => `Merchant ${index}`);
const REPLY = times(10, (index) => `${index + 1}. Travel`).join('\n');

function createDelayedGenerator(delayMs) {
  return jest.fn(() => new Promise((resolve) => setTimeout(resolve, delayMs, REPLY)));
}

/** Runs the step to its end on fake timers. */
async function runModelStep({
  merchants = MERCHANTS,
  generate = createDelayedGenerator(0),
  isAvailable = async () => true,
  modelCategories = [],
  signal = new AbortController().signal,
  onProgress,
} = {}) {
  const context = {
    languageModel: { generate, isAvailable },
    store: { getSnapshot: () => buildSnapshot({ modelCategories }) },
  };
  const startTime = Date.now();
  const outcome = categorizeWithModel(context, merchants, { signal, onProgress }).then(
    (results) => ({ results, elapsedMs: Date.now() - startTime }),
  );
  await jest.runAllTimersAsync();
  return { ...(await outcome), prompts: generate.mock.calls.map(([prompt]) => prompt) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns a category for every merchant', async () => {
  const { results } = await runModelStep();

  expect(results).toEqual(MERCHANTS.map((merchant) => ({ merchant, categoryId: 'travel' })));
});

it('reports progress after each batch of 10', async () => {
  const onProgress = jest.fn();

  await runModelStep({ onProgress });

  expect(onProgress.mock.calls).toEqual([[10], [20], [25]]);
});

it('waits between batches', async () => {
  const { elapsedMs } = await runModelStep({ generate: jest.fn(async () => REPLY) });

  expect(elapsedMs).toBe(500);
});

it('asks about a repeated merchant once', async () => {
  const { prompts } = await runModelStep({ merchants: ['Acme', 'Acme'] });

  expect(prompts.join().match(/Acme/g)).toHaveLength(1);
});

it('does not ask about a merchant with a stored reply', async () => {
  const modelCategories = [{ merchant: 'Acme', categoryId: null }];

  const { prompts } = await runModelStep({ merchants: ['Acme'], modelCategories });

  expect(prompts).toEqual([]);
});

it('rejects a category that is not an expense', async () => {
  const generate = jest.fn(async () => '1. Transfers');

  const { results } = await runModelStep({ merchants: ['Acme'], generate });

  expect(results).toEqual([{ merchant: 'Acme', categoryId: null }]);
});

it('sends no prompt to an unavailable model', async () => {
  const outcome = await runModelStep({ isAvailable: async () => false });

  expect(outcome).toEqual({ results: [], elapsedMs: 0, prompts: [] });
});

it('returns the finished batches at the total timeout', async () => {
  const { results, elapsedMs } = await runModelStep({ generate: createDelayedGenerator(12_000) });

  expect([results.length, elapsedMs]).toEqual([10, MODEL_TIMEOUT_MS]);
});

it('times out when the availability check never settles', async () => {
  const { elapsedMs } = await runModelStep({ isAvailable: () => new Promise(() => {}) });

  expect(elapsedMs).toBe(MODEL_TIMEOUT_MS);
});

it('returns the finished batches when the model fails', async () => {
  const generate = jest.fn().mockResolvedValueOnce(REPLY).mockRejectedValue(new Error('busy'));

  const { results } = await runModelStep({ generate });

  expect(results).toHaveLength(10);
});

it('returns the finished batches as soon as the signal aborts', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 1500);

  const { results, elapsedMs } = await runModelStep({
    generate: createDelayedGenerator(1000),
    signal: controller.signal,
  });

  expect([results.length, elapsedMs]).toEqual([10, 1500]);
});

it('sends no prompt when the signal is already aborted', async () => {
  const { prompts } = await runModelStep({ signal: AbortSignal.abort() });

  expect(prompts).toEqual([]);
});
