import { openSqliteStorage } from '@/services/storage/sqlite';
import { connectionTo, dump, newDatabase, repositoryOn } from '../support/bakery';
import { anOrder } from '../support/drafts';

test('a checkpoint that fails fails no save, and is tried until it succeeds', async () => {
  const database = await newDatabase();
  let isFull = false;
  let checkpoints = 0;
  const connection = connectionTo(database, (sql) => {
    if (!sql.includes('wal_checkpoint')) return;
    checkpoints++;
    if (isFull) throw new Error('database or disk is full');
  });
  const bakery = repositoryOn(await openSqliteStorage(connection));
  async function checkpointsIn(saves) {
    checkpoints = 0;
    for (let save = 0; save < saves; save++) await bakery.createOrder(anOrder([]));
    return checkpoints;
  }

  expect(database.exec('PRAGMA wal_autocheckpoint')[0].values).toEqual([[0]]);
  isFull = true;
  expect(await checkpointsIn(42)).toBe(3);
  isFull = false;
  expect(await checkpointsIn(10)).toBe(1);
  expect((await dump(bakery)).orders).toHaveLength(52);
});
