import { openDeviceDatabase } from '../../src/services/device';

declare global {
  interface Window {
    queryDatabase: typeof queryDatabase;
  }
}

/** Runs `sql` on its own connection, which sees only committed rows. */
export async function queryDatabase(sql: string): Promise<unknown[]> {
  const connection = await openDeviceDatabase();
  try {
    return await connection.getAllAsync(sql, []);
  } finally {
    await connection.closeAsync();
  }
}
