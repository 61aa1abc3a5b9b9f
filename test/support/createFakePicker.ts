/** Returns a document picker in which the user always picks `files`. */
export function createFakePicker(...files) {
  return {
    pickStatements: jest.fn(async () => [...files]),
    pickBackup: jest.fn(async () => files[0] ?? null),
  };
}
