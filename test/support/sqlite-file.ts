import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/types/repository';

/** Runs before each statement. It can throw to fail the statement, or wait to delay it. */
type StatementHook = (source: string) => void | Promise<void>;

const READ_ONLY_STATEMENT = /^(SELECT [^;]*|PRAGMA (user_version|quick_check))$/;

function selectRows(database: Database, source: string, parameters: SqlValue[]) {
  const [{ columns, values } = { columns: [], values: [] }] = database.exec(source, parameters);
  return values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
}

/**
 * A database file in memory, on real SQLite. Its content outlives its connections. It has one
 * connection at a time: opening another closes the first, as a restart of the app does.
 */
export async function createSqliteFile(initialBytes = new Uint8Array()) {
  const { Database } = await initSqlJs();
  let bytes = initialBytes;
  let activeDatabase: Database | undefined;
  let mayHaveWritten = false;
  let statementHook: StatementHook | undefined;

  const openDatabase = () => new Database(new Uint8Array(bytes));

  function closeConnection() {
    if (!activeDatabase) return;
    // sqlite3_close rolls back, but sql.js refuses to export during a transaction. The savepoint
    // makes ROLLBACK valid when no transaction is open.
    activeDatabase.exec('SAVEPOINT closing; ROLLBACK');
    // `export` rebuilds the file, and cannot copy a corrupt one, so it runs only after a write.
    if (mayHaveWritten) bytes = activeDatabase.export();
    mayHaveWritten = false;
    activeDatabase.close();
    activeDatabase = undefined;
  }

  async function openConnection(): Promise<SqlConnection> {
    closeConnection();
    const database = openDatabase();
    activeDatabase = database;
    async function runStatement(source: string, parameters: SqlValue[]) {
      await statementHook?.(source);
      if (database !== activeDatabase) throw new Error('The connection is closed.');
      mayHaveWritten ||= !READ_ONLY_STATEMENT.test(source);
      return selectRows(database, source, parameters);
    }
    return {
      execAsync: async (source) => void (await runStatement(source, [])),
      runAsync: runStatement,
      getAllAsync: async <Row>(source: string, parameters: SqlValue[]) =>
        (await runStatement(source, parameters)) as Row[],
      closeAsync: async () => {
        if (database === activeDatabase) closeConnection();
      },
    };
  }

  return {
    openConnection,

    setStatementHook(hook: StatementHook | undefined) {
      statementHook = hook;
    },

    /** Closes the connection and returns the content of the file. */
    readBytes(): Uint8Array {
      closeConnection();
      return bytes;
    },

    /** Reads on the open connection if there is one, and bypasses the statement hook. */
    runQuery(source: string) {
      const database = activeDatabase ?? openDatabase();
      const rows = selectRows(database, source, []);
      if (database !== activeDatabase) database.close();
      return rows;
    },
  };
}
