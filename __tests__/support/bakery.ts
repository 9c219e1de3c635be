import '@/i18n';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { checkBackup, openBackup } from '@/schemas/backup/read';
import { createRepository } from '@/services/repository';
import { createMemoryStorage } from '@/services/storage/memory';
import { openSqliteStorage } from '@/services/storage/sqlite';

const NOW = new Date('2027-03-01T10:00:00.000Z');

let sqlJs;

export async function newDatabase(bytes) {
  sqlJs ??= await initSqlJs();
  return new sqlJs.Database(bytes);
}

/** Real SQLite behind the calls that the app makes of expo-sqlite. */
export const connectionTo = (database, beforeRun = () => {}) => ({
  async execAsync(sql) {
    await beforeRun(sql);
    database.exec(sql);
  },
  async runAsync(sql, params) {
    await beforeRun(sql);
    database.run(sql, params);
  },
  async prepareAsync(sql) {
    const statement = database.prepare(sql);
    let runs = 0;
    return {
      async executeForRawResultAsync(params) {
        const run = ++runs;
        await beforeRun(sql);
        const rows = [];
        statement.bind(params);
        while (statement.step()) rows.push(statement.get());
        return {
          async getAllAsync() {
            // As in expo-sqlite, where a statement has one cursor.
            if (run !== runs) throw new Error('The statement ran again before its rows were read');
            return rows;
          },
        };
      },
    };
  },
  closeAsync: async () => {},
});

export const STORAGES = {
  memory: async () => createMemoryStorage(),
  sqlite: async () => openSqliteStorage(connectionTo(await newDatabase())),
};

const clocks = new WeakMap();

export const nowOf = (bakery) => clocks.get(bakery)();

export function repositoryOn(storage, clock = () => NOW) {
  let count = 0;
  const repository = createRepository({ storage, clock, newId: () => `id-${++count}` });
  clocks.set(repository, clock);
  return repository;
}

export const newBakery = async (kind = 'sqlite', clock) =>
  repositoryOn(await STORAGES[kind](), clock);

export async function exportText(bakery) {
  const pieces = [];
  await bakery.exportData((piece) => void pieces.push(piece));
  return pieces.join('');
}

export const dump = async (bakery) => JSON.parse(await exportText(bakery));

export async function importText(bakery, text) {
  const backup = await checkBackup(openBackup(text));
  await bakery.replaceData(backup.bakery);
  return backup;
}

export const stockOf = async (bakery, id) =>
  (await bakery.listItems()).find((item) => item.id === id).stock;
