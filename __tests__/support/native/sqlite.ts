import { connectionTo, newDatabase } from '../bakery';
import { device } from '../device';

async function databaseNamed(name) {
  if (name === 'bakery.db') return device.database;
  if (!device.laterDatabases.has(name)) device.laterDatabases.set(name, await newDatabase());
  return device.laterDatabases.get(name);
}

export const openDatabaseAsync = async (name) =>
  connectionTo(await databaseNamed(name), async (sql) => {
    if (device.lagMs) await new Promise((resume) => setTimeout(resume, device.lagMs));
    if (device.failOn?.test(sql)) throw new Error('database or disk is full');
  });

export async function deleteDatabaseAsync(name) {
  if (name === 'bakery.db') device.database = null;
  else if (!device.laterDatabases.delete(name)) throw new Error(`No database ${name}`);
}
