import type { SqlConnection } from '../../types/repository';
import { classifyDatabaseError, CorruptDatabaseError, NewerDatabaseError } from './database-errors';
import { MIGRATIONS } from './migrations';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

export interface Database {
  runQuery: <Result>(operation: Operation<Result>) => Promise<Result>;
  runTransaction: (operation: Operation<unknown>) => Promise<void>;
}

async function readPragma<Value>(
  connection: SqlConnection,
  name: string,
): Promise<Value | undefined> {
  const [row] = await connection.getAllAsync<Record<string, Value>>(`PRAGMA ${name}`, []);
  return row?.[name];
}

/** Checks the file before the first write, so that a rejected database stays untouched. */
async function prepareConnection(connection: SqlConnection): Promise<void> {
  const version = (await readPragma<number>(connection, 'user_version')) ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version, MIGRATIONS.length);
  const checkResult = await readPragma<string>(connection, 'quick_check');
  if (checkResult !== 'ok') throw new CorruptDatabaseError(String(checkResult));

  // Foreign keys are off on every new connection. FULL makes a commit survive a power loss.
  await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL');
  if (version === MIGRATIONS.length) return;
  const pendingMigrations = MIGRATIONS.slice(version).join(';');
  await connection.execAsync(
    `BEGIN IMMEDIATE; ${pendingMigrations}; PRAGMA user_version = ${MIGRATIONS.length}; COMMIT`,
  );
}

/**
 * Runs operations one at a time on one connection, which opens on first use. expo-sqlite's own
 * transaction helpers either let other queries in or open a connection without foreign keys.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  let activeConnection: SqlConnection | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function runOperation<Result>(operation: Operation<Result>): Promise<Result> {
    const isNewConnection = activeConnection === undefined;
    const connection = (activeConnection ??= await openConnection());
    try {
      if (isNewConnection) await prepareConnection(connection);
      return await operation(connection);
    } catch (error) {
      // Closing rolls back any open transaction, and the next operation starts on a new connection.
      activeConnection = undefined;
      // A failure to close must not replace `error`, which names the cause.
      await connection.closeAsync().catch(() => undefined);
      throw classifyDatabaseError(error);
    }
  }

  function runQuery<Result>(operation: Operation<Result>): Promise<Result> {
    const result = queueTail.then(() => runOperation(operation));
    queueTail = result.catch(() => undefined);
    return result;
  }

  function runTransaction(operation: Operation<unknown>): Promise<void> {
    return runQuery(async (connection) => {
      await connection.execAsync('BEGIN IMMEDIATE');
      await operation(connection);
      await connection.execAsync('COMMIT');
    });
  }

  return { runQuery, runTransaction };
}
