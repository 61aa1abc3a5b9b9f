import { createFakeLanguageModel } from '@dev/stand-ins/fakeLanguageModel';
import { generateText, MODEL_TIMEOUT_MS, ModelTimeoutError } from './generateText';

beforeEach(() => jest.useFakeTimers());

it('rejects when the model is slower than the timeout', async () => {
  const results = Promise.allSettled([generateText(createFakeLanguageModel('slow'), '- Fact')]);

  await jest.advanceTimersByTimeAsync(MODEL_TIMEOUT_MS);

  expect((await results)[0].reason).toBeInstanceOf(ModelTimeoutError);
});

it('never starts a request that timed out in the queue', async () => {
  const model = createFakeLanguageModel('slow');
  const generate = jest.spyOn(model, 'generate');

  await Promise.allSettled([
    generateText(model, 'first'),
    generateText(model, 'second'),
    jest.runAllTimersAsync(),
  ]);

  expect(generate.mock.calls).toEqual([['first']]);
});

it('serves later requests after a native call that never settles', async () => {
  const model = createFakeLanguageModel();
  jest.spyOn(model, 'generate').mockReturnValueOnce(new Promise(() => {}));
  await Promise.allSettled([generateText(model, 'first'), jest.runAllTimersAsync()]);

  await expect(generateText(model, '- Fact')).resolves.toBe('Fact');
});
