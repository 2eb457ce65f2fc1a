type BackupErrorCode =
  'foreignFile' | 'damagedFile' | 'newerVersion' | 'tooLarge' | 'tooManyRecords' | 'wrongPassword';

/** A refusal that has its own message for the user. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export const getBackupErrorCode = (error: unknown): BackupErrorCode | undefined =>
  error instanceof BackupError ? error.code : undefined;
