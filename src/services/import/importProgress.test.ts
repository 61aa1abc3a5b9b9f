import { createStepStarter, ImportCanceledError } from './importProgress';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports progress once a time slice has passed', async () => {
  const onProgress = jest.fn();
  const checkpoint = createStepStarter({ onProgress })('parsing', 500);

  jest.advanceTimersByTime(100);
  await Promise.all([checkpoint(250), jest.runAllTimersAsync()]);

  expect(onProgress).toHaveBeenLastCalledWith({ step: 'parsing', doneCount: 250, totalCount: 500 });
});

it('rejects at the next checkpoint after an abort', async () => {
  const controller = new AbortController();
  const checkpoint = createStepStarter({ signal: controller.signal })('parsing');

  controller.abort();

  await expect(checkpoint(250)).rejects.toThrow(ImportCanceledError);
});
