/**
 * Entry N upgrades a database from `user_version` N to N + 1. A released entry never changes, so
 * its limits are literals, not the constants in utils/limits.ts.
 */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE stacks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    unit TEXT NOT NULL CHECK (unit IN ('mm', 'in')),
    decimals INTEGER NOT NULL CHECK (decimals BETWEEN 0 AND 4),
    gapMin REAL CHECK (abs(gapMin) <= 1000000),
    gapMax REAL CHECK (abs(gapMax) <= 1000000),
    kFactor REAL NOT NULL CHECK (kFactor BETWEEN 1 AND 6),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    CHECK (gapMin IS NOT NULL OR gapMax IS NOT NULL),
    CHECK (gapMin <= gapMax)
  ) STRICT;

  CREATE TABLE parts (
    id TEXT PRIMARY KEY,
    stackId TEXT NOT NULL REFERENCES stacks (id) ON DELETE CASCADE,
    position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 49),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    direction TEXT NOT NULL CHECK (direction IN ('add', 'take')),
    nominal REAL NOT NULL CHECK (abs(nominal) <= 1000000),
    plusTol REAL NOT NULL CHECK (plusTol BETWEEN 0 AND 1000000),
    minusTol REAL NOT NULL CHECK (minusTol BETWEEN 0 AND 1000000),
    distribution TEXT NOT NULL CHECK (distribution IN ('normal', 'uniform')),
    locked INTEGER NOT NULL CHECK (locked IN (0, 1)),
    sensitivity REAL NOT NULL CHECK (sensitivity > 0 AND sensitivity <= 100),
    note TEXT NOT NULL CHECK (length(note) <= 200),
    basicSize REAL CHECK (abs(basicSize) <= 1000000)
  ) STRICT;
  CREATE INDEX partsByStack ON parts (stackId, position);

  CREATE TABLE builds (
    id TEXT PRIMARY KEY,
    stackId TEXT NOT NULL REFERENCES stacks (id) ON DELETE CASCADE,
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 40),
    measuredAt TEXT NOT NULL CHECK (measuredAt IS date(measuredAt)),
    gap REAL NOT NULL,
    hasDeletedPart INTEGER NOT NULL CHECK (hasDeletedPart IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX buildsByStack ON builds (stackId);

  CREATE TABLE buildMeasures (
    id TEXT PRIMARY KEY,
    buildId TEXT NOT NULL REFERENCES builds (id) ON DELETE CASCADE,
    partId TEXT NOT NULL REFERENCES parts (id) ON DELETE CASCADE,
    value REAL NOT NULL CHECK (abs(value) <= 1000000),
    UNIQUE (buildId, partId)
  ) STRICT;
  CREATE INDEX buildMeasuresByPart ON buildMeasures (partId);
  `,
];
