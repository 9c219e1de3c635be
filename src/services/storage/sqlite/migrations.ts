import { inTransaction, keptStatements, type Connection } from './connection';
import { completeVersion1 } from './version1';

/** A database's version is the number of these that it has run. Add to the end; never edit one. */
export const MIGRATIONS = [
  `
  CREATE TABLE settings (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE,
    currency TEXT NOT NULL, defaultHourlyRate REAL NOT NULL, defaultLowThreshold REAL NOT NULL,
    targetMarginPercent REAL NOT NULL, priceStep REAL NOT NULL
  );
  CREATE TABLE items (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL, kind TEXT NOT NULL, baseUnit TEXT NOT NULL,
    packQty REAL NOT NULL, packUnit TEXT NOT NULL, packPrice REAL NOT NULL,
    stock REAL NOT NULL, lowThreshold REAL NOT NULL,
    createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  );
  CREATE TABLE recipes (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL, baseServings INTEGER NOT NULL,
    panShape TEXT NOT NULL, panA REAL, panB REAL, heightCm REAL, notes TEXT NOT NULL
  );
  CREATE TABLE recipeLines (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE,
    recipeId TEXT NOT NULL REFERENCES recipes (id), itemId TEXT NOT NULL REFERENCES items (id),
    qty REAL NOT NULL, unit TEXT NOT NULL
  );
  CREATE TABLE orders (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE,
    customerLabel TEXT NOT NULL, dueAt TEXT NOT NULL, status TEXT NOT NULL,
    labourHours REAL NOT NULL, hourlyRate REAL NOT NULL, extraCost REAL NOT NULL, salePrice REAL,
    extras TEXT NOT NULL, servings INTEGER, notes TEXT NOT NULL, costSheet TEXT NOT NULL
  );
  CREATE TABLE orderCakes (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE,
    orderId TEXT NOT NULL REFERENCES orders (id), recipeId TEXT NOT NULL REFERENCES recipes (id),
    factor REAL NOT NULL, size TEXT
  );
  CREATE TABLE orderMaterials (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE,
    orderId TEXT NOT NULL REFERENCES orders (id), itemId TEXT NOT NULL REFERENCES items (id),
    qty REAL NOT NULL
  );
  -- orderId is no foreign key: a movement outlives its order. Nothing looks a movement up by its
  -- id, and an index of random ids would cost a page write for each one.
  CREATE TABLE stockMovements (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL,
    itemId TEXT NOT NULL REFERENCES items (id),
    delta REAL NOT NULL, reason TEXT NOT NULL, orderId TEXT, at TEXT NOT NULL
  );
  CREATE TABLE tasks (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL, category TEXT NOT NULL, dueAt TEXT,
    orderId TEXT REFERENCES orders (id), done INTEGER NOT NULL, notes TEXT NOT NULL
  );

  CREATE INDEX recipeLinesByRecipe ON recipeLines (recipeId);
  CREATE INDEX recipeLinesByItem ON recipeLines (itemId);
  CREATE INDEX ordersByDue ON orders (dueAt, seq, status);
  CREATE INDEX ordersByStatus ON orders (status, dueAt);
  CREATE INDEX orderCakesByOrder ON orderCakes (orderId);
  CREATE INDEX orderCakesByRecipe ON orderCakes (recipeId);
  CREATE INDEX orderMaterialsByOrder ON orderMaterials (orderId);
  CREATE INDEX orderMaterialsByItem ON orderMaterials (itemId);
  CREATE INDEX stockMovementsByItem ON stockMovements (itemId, at);
  CREATE INDEX stockMovementsByOrder ON stockMovements (orderId, itemId);
  CREATE INDEX tasksByDue ON tasks (done, dueAt);
  CREATE INDEX tasksByCategory ON tasks (done, category, dueAt);
  CREATE INDEX tasksByOrder ON tasks (orderId);
  `,
  `
  ALTER TABLE settings ADD rateGiven INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE settings ADD measures TEXT;
  ALTER TABLE settings ADD usualExtras TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE items RENAME packUnit TO packMeasure;
  ALTER TABLE items ADD lowMeasure TEXT NOT NULL DEFAULT '';
  ALTER TABLE items ADD cupWeight TEXT;
  ALTER TABLE recipes ADD panUnit TEXT NOT NULL DEFAULT 'cm';
  ALTER TABLE recipes ADD heightUnit TEXT NOT NULL DEFAULT 'cm';
  ALTER TABLE recipes ADD isCovering INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE recipeLines ADD measure TEXT NOT NULL DEFAULT '';
  ALTER TABLE orders ADD customerKey TEXT NOT NULL DEFAULT '';
  ALTER TABLE orders ADD rateGiven INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE orderCakes ADD count REAL NOT NULL DEFAULT 1;
  ALTER TABLE orderCakes ADD tier INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE orderMaterials ADD measure TEXT NOT NULL DEFAULT '';
  ALTER TABLE tasks ADD origin TEXT NOT NULL DEFAULT 'own';

  -- A search for a customer reads this index, and not the orders' large rows.
  DROP INDEX ordersByDue;
  CREATE INDEX ordersByDue ON orders (dueAt, seq, customerKey);
  `,
];

export class NewerDatabaseError extends Error {}

/** Brings a database up to date in one transaction, or leaves it untouched. */
export async function migrate(db: Connection): Promise<void> {
  const [row] = await keptStatements(db)<[number]>('PRAGMA user_version');
  const version = row?.[0] ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${version}`);
  if (version === MIGRATIONS.length) return;

  await inTransaction(db, async () => {
    for (const migration of MIGRATIONS.slice(version)) await db.execAsync(migration);
    if (version === 1) await completeVersion1(db);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
