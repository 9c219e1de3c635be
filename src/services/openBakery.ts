import { openDatabaseAsync } from 'expo-sqlite';
import uuid from 'react-native-uuid';
import { phoneLocale } from './device/locale';
import { createRepository } from './repository';
import { openSqliteStorage } from './storage/sqlite';

export async function openBakery() {
  const db = await openDatabaseAsync('bakery.db');
  try {
    const repository = createRepository({
      storage: await openSqliteStorage(db),
      clock: () => new Date(),
      newId: () => uuid.v4(),
    });
    await repository.startSettings(phoneLocale().currency);
    return repository;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}
