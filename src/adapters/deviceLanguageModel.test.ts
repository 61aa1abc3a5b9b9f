function createModel({ turboModules = {}, expoModules = {} }) {
  jest.resetModules();
  jest.doMock('react-native', () => ({
    TurboModuleRegistry: { get: (name) => turboModules[name] ?? null },
  }));
  jest.doMock('expo', () => ({ requireOptionalNativeModule: (name) => expoModules[name] ?? null }));
  return jest.requireActual('./deviceLanguageModel').createDeviceLanguageModel();
}

describe('on iOS', () => {
  function createAppleModel(nativeModule) {
    return createModel({ turboModules: { NativeAppleLLM: nativeModule } });
  }

  it.each([
    [true, 'available'],
    [false, 'disabled'],
  ])('maps the availability %s to the status %s', async (isAvailable, expectedStatus) => {
    const model = createAppleModel({ isAvailable: () => isAvailable });

    expect(await model.getStatus()).toBe(expectedStatus);
  });

  it('sends the prompt as one user message with a token limit', async () => {
    const generateText = jest.fn().mockResolvedValue([]);

    await createAppleModel({ generateText }).generate('Prompt');

    expect(generateText).toHaveBeenCalledWith([{ role: 'user', content: 'Prompt' }], {
      maxTokens: 150,
    });
  });

  it('returns only the text parts of a response', async () => {
    const parts = [
      { type: 'tool-call', toolName: 'search', input: '{}' },
      { type: 'text', text: 'Yes.' },
    ];
    const model = createAppleModel({ generateText: async () => parts });

    expect(await model.generate('Prompt')).toBe('Yes.');
  });
});

describe('on Android', () => {
  function createAndroidModel(nativeModule) {
    return createModel({ expoModules: { GeminiNano: nativeModule } });
  }

  it('is unsupported when the status check rejects', async () => {
    const model = createAndroidModel({ getStatus: () => Promise.reject(new Error('No AICore')) });

    expect(await model.getStatus()).toBe('unsupported');
  });

  it('is unavailable until the model has been downloaded', async () => {
    const model = createAndroidModel({ getStatus: async () => 'downloadable' });

    expect(await model.isAvailable()).toBe(false);
  });

  it('requests the download only when asked', async () => {
    const requestModelDownload = jest.fn();
    const model = createAndroidModel({
      getStatus: async () => 'downloadable',
      requestModelDownload,
    });
    await model.getStatus();
    expect(requestModelDownload).not.toHaveBeenCalled();

    await model.requestDownload();

    expect(requestModelDownload).toHaveBeenCalledTimes(1);
  });

  it('sends the prompt with a token limit', async () => {
    const generateText = jest.fn();

    await createAndroidModel({ generateText }).generate('Prompt');

    expect(generateText).toHaveBeenCalledWith('Prompt', 150);
  });
});

it('is unsupported without a native module', async () => {
  expect(await createModel({}).getStatus()).toBe('unsupported');
});
