import { inTransaction, keptStatements, type Connection } from './connection';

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
];

export class NewerDatabaseError extends Error {}

/** Brings a database up to date in one transaction, or leaves it untouched. */
export async function migrate(db: Connection, migrations = MIGRATIONS): Promise<void> {
  const [row] = await keptStatements(db)<[number]>('PRAGMA user_version');
  const version = row?.[0] ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(`Database version ${version}`);
  if (version === migrations.length) return;

  await inTransaction(db, async () => {
    for (const migration of migrations.slice(version)) await db.execAsync(migration);
    await db.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
