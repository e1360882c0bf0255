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
    super(`Database failed PRAGMA quick_check: ${detail}`);
    this.name = 'CorruptDatabaseError';
  }
}
