-- Columns are named as in the contract. Instants are ISO 8601 in UTC, so they compare as text.
-- The declared types BOOLEAN and JSON TEXT tell database.ts how to decode a column.

-- Every sync cursor carries the epoch. A backup gets a new one, so devices start again after a restore.
CREATE TABLE installation (secret BLOB NOT NULL, epoch TEXT NOT NULL);
INSERT INTO installation VALUES (randomblob(32), hex(randomblob(4)));

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  locale TEXT NOT NULL,
  timeZone TEXT NOT NULL,
  city TEXT,
  lat REAL,
  lon REAL,
  bodyPhotoKey TEXT,
  aiConsent BOOLEAN NOT NULL DEFAULT FALSE,
  aiConsentAt TEXT,
  morningTime TEXT NOT NULL,
  firstTryOnDone BOOLEAN NOT NULL DEFAULT FALSE,
  firstOfferSeen BOOLEAN NOT NULL DEFAULT FALSE,
  onboarded BOOLEAN NOT NULL DEFAULT FALSE,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  -- Counts every change to the account. A sync cursor is one of its values.
  revision INTEGER NOT NULL DEFAULT 0,
  nextMorningAt TEXT NOT NULL,
  lastMorningDate TEXT
);
CREATE INDEX usersByMorning ON users (nextMorningAt);

-- Apart from users and indexed by hash: SQLite leaves stray copies of rows and keys that it moves about,
-- and a deleted address must be gone from the file.
CREATE TABLE addresses (
  userId TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  hash TEXT NOT NULL UNIQUE,
  email TEXT,
  phone TEXT
);

CREATE TABLE signInCodes (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  addressHash TEXT NOT NULL,
  codeHash TEXT NOT NULL,
  guessesLeft INTEGER NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX signInCodesByAddress ON signInCodes (addressHash);

CREATE TABLE sessions (
  tokenHash TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  lastUsedAt TEXT NOT NULL,
  pushToken TEXT UNIQUE
);
CREATE INDEX sessionsByUser ON sessions (userId);

CREATE TABLE pushTickets (
  id TEXT PRIMARY KEY,
  tokenHash TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  pushToken TEXT NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX pushTicketsBySession ON pushTickets (tokenHash);

CREATE TABLE quotas (
  userId TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  plan TEXT NOT NULL,
  periodStart TEXT NOT NULL,
  periodEnd TEXT NOT NULL,
  tryOnsLimit INTEGER NOT NULL,
  tryOnsUsed INTEGER NOT NULL CHECK (tryOnsUsed BETWEEN 0 AND tryOnsLimit),
  addsLimit INTEGER NOT NULL,
  addsUsed INTEGER NOT NULL CHECK (addsUsed BETWEEN 0 AND addsLimit),
  extraCredits INTEGER NOT NULL CHECK (extraCredits >= 0),
  trialEndsAt TEXT
);
CREATE INDEX runningPlansByEnd ON quotas (periodEnd) WHERE plan != 'none';

CREATE TABLE subscriptions (
  userId TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  id TEXT NOT NULL UNIQUE,
  receipt TEXT NOT NULL
);

-- A transaction outlives its account, so that it cannot be applied again to a new one.
CREATE TABLE storeTransactions (
  id TEXT PRIMARY KEY,
  userId TEXT REFERENCES users ON DELETE SET NULL
);
CREATE INDEX storeTransactionsByUser ON storeTransactions (userId);
