export type SqlValue = string | number | null;

interface PreparedStatement {
  executeForRawResultAsync(params: SqlValue[]): Promise<{ getAllAsync(): Promise<unknown[]> }>;
}

/** The part of an expo-sqlite database that the app uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  prepareAsync(sql: string): Promise<PreparedStatement>;
}

/**
 * Runs statements and gives their rows as lists of values. Each is prepared once and kept, which
 * halves the trips to SQLite's thread, so the SQL must come from a small fixed set. A statement
 * has one cursor: the same SQL must not run again until its rows are back.
 */
export function keptStatements(db: Connection) {
  const prepared = new Map<string, PreparedStatement>();
  return async <Row extends SqlValue[] = SqlValue[]>(sql: string, params: SqlValue[] = []) => {
    const statement = prepared.get(sql) ?? (await db.prepareAsync(sql));
    prepared.set(sql, statement);
    const result = await statement.executeForRawResultAsync(params);
    return (await result.getAllAsync()) as Row[];
  };
}

export async function inTransaction<Result>(db: Connection, work: () => Promise<Result>) {
  await db.execAsync('BEGIN IMMEDIATE');
  let isCommitting = false;
  try {
    const result = await work();
    isCommitting = true;
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already and refuses this.
    await db.execAsync('ROLLBACK').catch(() => {});
    // A commit can fail with all of it in the log, where the next start would find it. A write that
    // changes nothing takes its place there.
    if (isCommitting) await db.execAsync('PRAGMA application_id = 0').catch(() => {});
    throw error;
  }
}

export async function hasSoundPages(db: Connection) {
  const [row] = await keptStatements(db)<[string]>('PRAGMA quick_check(1)');
  return row?.[0] === 'ok';
}
