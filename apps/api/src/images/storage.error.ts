/** The image store, or the disk that uploads wait on, is full or out of reach. */
export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(cause: unknown) {
    super(String(cause), { cause });
  }
}

export const blameStorage = (cause: unknown): never => {
  throw new StorageError(cause);
};
