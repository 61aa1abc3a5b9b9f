import { createMemoryFileSystem } from '@dev/stand-ins/memoryFileSystem';

/**
 * `fail`: the operation rejects and the app keeps running. `fail-truncated`: the same, after half
 * of a write. `interrupt`: the process dies before the operation. `interrupt-truncated`: it dies
 * halfway through a write. `power-loss`: a write reports success, but only half reaches the disk.
 */
export const FAULTS = ['fail', 'fail-truncated', 'interrupt', 'interrupt-truncated', 'power-loss'];

export function createFaultyFileSystem(files) {
  const fileSystem = createMemoryFileSystem(files);
  let fault = null;
  let remainingOperationCount = Infinity;

  async function runOperation(name, ...operationArguments) {
    remainingOperationCount -= 1;
    const isFaulty = remainingOperationCount === -1;
    const isDead = remainingOperationCount < -1 && fault.startsWith('interrupt');
    if (isFaulty && name === 'writeFile' && fault !== 'fail' && fault !== 'interrupt') {
      const [fileName, contents] = operationArguments;
      await fileSystem.writeFile(fileName, contents.slice(0, contents.length / 2));
      if (fault === 'power-loss') {
        return undefined;
      }
    }
    if (isDead || (isFaulty && fault !== 'power-loss')) {
      throw new Error(`Injected fault "${fault}" in ${name}`);
    }
    return fileSystem[name](...operationArguments);
  }

  return {
    ...Object.fromEntries(
      Object.keys(fileSystem).map((name) => [name, (...values) => runOperation(name, ...values)]),
    ),
    /** Injects `nextFault` at the zero-based `operationIndex`, counted from now. */
    scheduleFault: (nextFault, operationIndex) => {
      fault = nextFault;
      remainingOperationCount = operationIndex;
    },
    hasInjectedFault: () => remainingOperationCount < 0,
  };
}
