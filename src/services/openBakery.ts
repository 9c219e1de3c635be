import { openDatabaseAsync } from 'expo-sqlite';
import uuid from 'react-native-uuid';
import { phoneLocale } from './device/locale';
import { createRepository } from './repository';
import { openSqliteStorage } from './storage/sqlite';

export async function openBakery() {
  const opening = openDatabaseAsync('bakery.db');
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
    return repository;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}
