/** iOS drops a modal that opens while another is closing, so one sheet holds this lock at a time. */
let ownerId: string | null = null;

const listeners = new Set<() => void>();

function setOwnerId(sheetId: string | null): void {
  ownerId = sheetId;
  listeners.forEach((listener) => listener());
}

export function getSheetLockOwnerId(): string | null {
  return ownerId;
}

export function subscribeToSheetLock(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function tryAcquireSheetLock(sheetId: string): void {
  if (ownerId === null) {
    setOwnerId(sheetId);
  }
}

export function releaseSheetLock(sheetId: string): void {
  if (ownerId === sheetId) {
    setOwnerId(null);
  }
}

/** Calls `callback` as soon as no sheet is on screen. */
export function runAfterSheetCloses(callback: () => void): void {
  if (ownerId === null) {
    callback();
    return;
  }
  const unsubscribe = subscribeToSheetLock(() => {
    unsubscribe();
    // The sheet's content unmounts in the render that follows the release.
    setTimeout(callback, 0);
  });
}
