import type { Connection } from './connection';

// About the 1,000 pages at which SQLite would have made its own checkpoint.
const TRANSACTIONS_PER_CHECKPOINT = 40;

/**
 * Turns on the write-ahead log, with checkpoints of our own. SQLite's run inside COMMIT, after the
 * commit, so on a full disk their failure would report a write that stands as undone.
 */
export async function startLog(db: Connection) {
  let untilCheckpoint = 0;

  async function checkpointIfDue() {
    if (--untilCheckpoint > 0) return;
    try {
      // Without the schema's name, the first one after an ALTER TABLE is refused as locked.
      await db.execAsync('PRAGMA main.wal_checkpoint(TRUNCATE)');
      untilCheckpoint = TRANSACTIONS_PER_CHECKPOINT;
    } catch {
      // The log still holds every commit, and the next transaction tries again.
    }
  }

  await db.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA wal_autocheckpoint = 0;
  `);
  // A phone ends the app without closing its database, so the last run's log is still there.
  await checkpointIfDue();

  return { afterTransaction: checkpointIfDue, markLarge: () => void (untilCheckpoint = 0) };
}
