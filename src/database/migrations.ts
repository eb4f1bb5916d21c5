/**
 * `MIGRATIONS[n]` upgrades schemaVersion n to n + 1. A released entry is never
 * edited. Each string is one statement, because the phone's driver runs only
 * the first.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      riceBowlsPerKg REAL NOT NULL DEFAULT 10 CHECK (riceBowlsPerKg > 0),
      remindersOn INTEGER NOT NULL DEFAULT 0 CHECK (remindersOn IN (0, 1))
    ) STRICT`,
    'INSERT INTO settings (id) VALUES (1)',

    `CREATE TABLE purchases (
      id TEXT PRIMARY KEY,
      store TEXT CHECK (length(store) BETWEEN 1 AND 40),
      purchasedAt TEXT NOT NULL,
      source TEXT NOT NULL CHECK (source IN ('receipt', 'screenshot', 'manual')),
      total INTEGER NOT NULL CHECK (total >= 0),
      createdAt TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX purchasesByDate ON purchases (purchasedAt)',

    `CREATE TABLE purchaseLines (
      id TEXT PRIMARY KEY,
      purchaseId TEXT NOT NULL REFERENCES purchases (id) ON DELETE CASCADE,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
      amount INTEGER NOT NULL CHECK (amount BETWEEN 0 AND 10000000)
    ) STRICT`,
    'CREATE INDEX purchaseLinesByPurchase ON purchaseLines (purchaseId)',

    `CREATE TABLE ingredients (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
      price INTEGER NOT NULL CHECK (price BETWEEN 0 AND 10000000),
      isRice INTEGER NOT NULL CHECK (isRice IN (0, 1)),
      bowlsPerUnit REAL CHECK (bowlsPerUnit > 0),
      remainingPct INTEGER CHECK (remainingPct BETWEEN 0 AND 100),
      remainingBowls REAL CHECK (remainingBowls BETWEEN 0 AND bowlsPerUnit),
      storage TEXT NOT NULL CHECK (storage IN ('fridge', 'freezer', 'pantry')),
      addedAt TEXT NOT NULL,
      status TEXT NOT NULL CHECK (status IN ('active', 'usedUp', 'deleted')),
      purchaseLineId TEXT UNIQUE REFERENCES purchaseLines (id) ON DELETE SET NULL,
      CHECK (isRice = (bowlsPerUnit IS NOT NULL)),
      CHECK (isRice = (remainingBowls IS NOT NULL)),
      CHECK (isRice = (remainingPct IS NULL)),
      CHECK (status = 'deleted' OR (status = 'active') = (coalesce(remainingPct, remainingBowls) > 0))
    ) STRICT`,
    'CREATE INDEX ingredientsByStatus ON ingredients (status, addedAt DESC)',

    `CREATE TABLE meals (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL CHECK (kind IN ('home', 'out', 'delivery')),
      title TEXT CHECK (length(title) BETWEEN 1 AND 40),
      eatenAt TEXT NOT NULL,
      paid INTEGER CHECK (paid BETWEEN 0 AND 10000000),
      total INTEGER NOT NULL CHECK (total >= 0),
      CHECK ((kind = 'home') = (paid IS NULL)),
      CHECK (paid IS NULL OR paid = total)
    ) STRICT`,
    'CREATE INDEX mealsByTime ON meals (eatenAt)',
    "CREATE INDEX outsideMealsByTime ON meals (eatenAt) WHERE kind <> 'home'",

    `CREATE TABLE mealLines (
      id TEXT PRIMARY KEY,
      mealId TEXT NOT NULL REFERENCES meals (id) ON DELETE CASCADE,
      ingredientId TEXT NOT NULL REFERENCES ingredients (id),
      nameSnapshot TEXT NOT NULL CHECK (length(nameSnapshot) BETWEEN 1 AND 40),
      pct INTEGER CHECK (pct BETWEEN 1 AND 100),
      bowls REAL CHECK (bowls > 0),
      cost INTEGER NOT NULL CHECK (cost BETWEEN 0 AND 10000000),
      CHECK ((pct IS NULL) <> (bowls IS NULL)),
      UNIQUE (mealId, ingredientId)
    ) STRICT`,
    'CREATE INDEX mealLinesByIngredient ON mealLines (ingredientId)',
    'CREATE INDEX mealLinesByName ON mealLines (nameSnapshot)',
  ],
];

/** The version of both the database and the backup format. */
export const SCHEMA_VERSION = MIGRATIONS.length;
