import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export async function openDatabase(name: string) {
  const db = await openDatabaseAsync(name);
  // The web has no shared memory, so it can use a write-ahead log only under an exclusive lock.
  await db.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return db;
}

export async function deleteDatabase(name: string) {
  for (const part of ['-wal', '-journal', '']) await deleteDatabaseAsync(name + part);
}
