import uuid from 'react-native-uuid';
import { deleteDatabase, openDatabase } from './device/database';
import { databaseNames, setAside } from './device/databaseNames';
import { phoneLocale } from './device/locale';
import { createRepository, type Repository } from './repository';
import { openSqliteStorage } from './storage/sqlite';
import { hasSoundPages } from './storage/sqlite/connection';

async function openFile(name: string) {
  const opening = openDatabase(name);
  // Slow the first time, so it is read while the database opens.
  const { currency } = phoneLocale();
  const db = await opening;
  try {
    const repository = createRepository({
      storage: await openSqliteStorage(db),
      clock: () => new Date(),
      newId: () => uuid.v4(),
    });
    await repository.startSettings(currency);
    return {
      ...repository,
      fileName: name,
      /** Whether every record and index can be read. */
      isWhole: () =>
        repository
          .exportData(() => {})
          .then(() => hasSoundPages(db))
          .catch(() => false),
      // What was committed stands without it, so a failure is no news for the baker.
      close: () => db.closeAsync().catch(() => {}),
    };
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

export type OpenRepository = Awaited<ReturnType<typeof openFile>>;

/** Keeps the one that is `open` already, unless it has been set aside. */
export async function openRepository(open?: OpenRepository) {
  const { current } = await databaseNames();
  if (open?.fileName === current) return open;
  await open?.close();
  return openFile(current);
}

/** Fills a new database, and only then sets the current one aside. `openRepository` opens the new one. */
export const replaceDatabase: Repository['replaceData'] = async (...data) => {
  const { current, next } = await databaseNames();
  try {
    const fresh = await openFile(next);
    await fresh.replaceData(...data).finally(fresh.close);
    await setAside(current);
  } catch (error) {
    await deleteDatabase(next).catch(() => {});
    throw error;
  }
};
