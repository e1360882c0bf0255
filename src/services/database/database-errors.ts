export class NewerDatabaseError extends Error {
  constructor(databaseVersion: number, supportedVersion: number) {
    super(
      `Database user_version ${databaseVersion} exceeds supported version ${supportedVersion}.`,
    );
    this.name = 'NewerDatabaseError';
  }
}

export class CorruptDatabaseError extends Error {
  constructor(detail: string) {
    super(`Database file is corrupt: ${detail}`);
    this.name = 'CorruptDatabaseError';
  }
}

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no result code. */
const CORRUPTION_MESSAGE = /disk image is malformed|malformed database schema|not a database/;

/** Returns a `CorruptDatabaseError` if `error` reports corruption, and otherwise `error`. */
export function classifyDatabaseError(error: unknown): unknown {
  const isCorruption =
    !(error instanceof CorruptDatabaseError) && CORRUPTION_MESSAGE.test(String(error));
  return isCorruption ? new CorruptDatabaseError(String(error)) : error;
}
