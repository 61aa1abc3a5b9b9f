// Runs before a Metro bundle on the standalone Hermes 0.12 VM. Babel does not transform this file.
(function installPrelude(global) {
  function doNothing() {}

  function defineMethod(target, name, method) {
    Object.defineProperty(target, name, { value: method, writable: true, configurable: true });
  }

  // Built-ins that the Hermes in React Native has, and this older VM lacks.
  [Array.prototype, String.prototype, Object.getPrototypeOf(Uint8Array.prototype)].forEach(
    function (prototype) {
      defineMethod(prototype, 'at', function (index) {
        return this[index < 0 ? index + this.length : index];
      });
    },
  );
  defineMethod(Promise, 'allSettled', function (promises) {
    function toFulfilled(value) {
      return { status: 'fulfilled', value: value };
    }
    function toRejected(reason) {
      return { status: 'rejected', reason: reason };
    }
    return Promise.all(
      Array.from(promises, function (promise) {
        return Promise.resolve(promise).then(toFulfilled, toRejected);
      }),
    );
  });
  global.TextEncoder = function TextEncoder() {};
  defineMethod(global.TextEncoder.prototype, 'encode', function (text) {
    const byteString = unescape(encodeURIComponent(text));
    const bytes = new Uint8Array(byteString.length);
    for (let index = 0; index < bytes.length; index += 1) {
      bytes[index] = byteString.charCodeAt(index);
    }
    return bytes;
  });

  // The VM's own `setTimeout` ignores its delay.
  const enqueueTask = global.setTimeout;
  global.setTimeout = function (callback, delayMs) {
    const timer = { dueTimeMs: Date.now() + (delayMs || 0), isCleared: false };
    enqueueTask(function pollTimer() {
      if (!timer.isCleared && Date.now() >= timer.dueTimeMs) {
        callback();
      } else if (!timer.isCleared) {
        enqueueTask(pollTimer);
      }
    });
    return timer;
  };
  global.clearTimeout = function (timer) {
    if (timer) {
      timer.isCleared = true;
    }
  };

  // As on a phone, no timer runs until the microtask queue is empty.
  const microtasks = [];
  function drainMicrotasks() {
    while (microtasks.length > 0) {
      microtasks.splice(0).forEach((microtask) => microtask());
    }
  }
  function enqueueMicrotask(microtask) {
    if (microtasks.push(microtask) === 1) {
      enqueueTask(drainMicrotasks);
    }
  }

  // The native host that React Native's initialisation expects.
  global.RN$Bridgeless = true;
  global.RN$registerCallableModule = doNothing;
  global.nativeLoggingHook = function (message) {
    print(message);
  };
  global.nativeModuleProxy = {
    NativeMicrotasksCxx: { queueMicrotask: enqueueMicrotask },
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => doNothing }),
    PlatformConstants: { getConstants: () => ({}) },
    SourceCode: { getConstants: () => ({ scriptURL: 'file:///main.jsbundle' }) },
    ExceptionsManager: {
      reportException: (error) => print('Uncaught exception: ' + error.message),
    },
  };
})(globalThis);
