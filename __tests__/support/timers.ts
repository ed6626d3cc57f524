/**
 * Call at the top of a test file. A real debounce or store notification can
 * fire between two `act` calls; a fake one fires only while a test waits.
 */
export function installFakeTimers(): void {
  beforeEach(() => {
    // Node's Request and Response read their bodies through these.
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
  });
}
