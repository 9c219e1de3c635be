export type SqlValue = string | number | null;

/** The part of an expo-sqlite database that the app uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export async function inTransaction<Result>(db: Connection, work: () => Promise<Result>) {
  await db.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already and refuses this.
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
