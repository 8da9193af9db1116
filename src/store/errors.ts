/** A write to the device's storage failed, usually because it is full. Nothing was changed. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(`Storage write failed: ${String(cause)}`, { cause });
    this.name = 'StorageError';
  }
}

/** No user is signed in, or the user for whom an operation started has signed out. */
export class SessionClosedError extends Error {
  constructor() {
    super('The operation requires an open session');
    this.name = 'SessionClosedError';
  }
}

export function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}
