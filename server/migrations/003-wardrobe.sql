-- In these four tables `revision` orders the sync feed, and `editedAt`, the stamp of the user's
-- last edit, settles conflicts. `updatedAt` also moves when the server changes a record.

CREATE TABLE garments (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  editedAt TEXT NOT NULL,
  deletedAt TEXT,
  status TEXT NOT NULL,
  failure TEXT,
  category TEXT NOT NULL,
  kind TEXT NOT NULL,
  colour TEXT NOT NULL,
  style TEXT NOT NULL,
  warmth INTEGER NOT NULL,
  sleeveLength TEXT,
  hemLength TEXT,
  editedFacts JSON TEXT NOT NULL,
  tags JSON TEXT NOT NULL,
  sourceKey TEXT NOT NULL,
  stickerKey TEXT,
  thumbnailKey TEXT,
  maskKey TEXT,
  aspect REAL NOT NULL,
  quarterTurns INTEGER NOT NULL,
  uncropped BOOLEAN NOT NULL,
  pieces JSON TEXT NOT NULL,
  pieceIndex INTEGER NOT NULL,
  attempt INTEGER NOT NULL,
  charge TEXT
);
CREATE INDEX garmentsByRevision ON garments (userId, revision);

CREATE TABLE outfits (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  editedAt TEXT NOT NULL,
  deletedAt TEXT,
  garmentIds JSON TEXT NOT NULL,
  origin TEXT NOT NULL,
  weatherSnapshotId TEXT,
  saved BOOLEAN NOT NULL,
  dailyDate TEXT
);
CREATE INDEX outfitsByRevision ON outfits (userId, revision);

CREATE TABLE wearLogs (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  editedAt TEXT NOT NULL,
  deletedAt TEXT,
  outfitId TEXT NOT NULL,
  date TEXT NOT NULL
);
CREATE INDEX wearLogsByRevision ON wearLogs (userId, revision);

CREATE TABLE tryOns (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  editedAt TEXT NOT NULL,
  deletedAt TEXT,
  outfitId TEXT NOT NULL,
  garmentIds JSON TEXT NOT NULL,
  status TEXT NOT NULL,
  recipe JSON TEXT NOT NULL,
  imageKey TEXT,
  thumbnailKey TEXT,
  refinedKey TEXT,
  aspect REAL NOT NULL,
  earlier JSON TEXT,
  fixUsed BOOLEAN NOT NULL,
  fixReasons JSON TEXT NOT NULL,
  pending TEXT,
  failure TEXT,
  failedGarmentId TEXT,
  besideGarmentIds JSON TEXT NOT NULL,
  costCredits INTEGER NOT NULL,
  charge TEXT NOT NULL,
  completedAt TEXT
);
CREATE INDEX tryOnsByRevision ON tryOns (userId, revision);

-- A job stays here until its result or failure is recorded, so a restart runs it again.
CREATE TABLE jobs (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  subject TEXT NOT NULL,
  recordId TEXT NOT NULL,
  kind TEXT NOT NULL,
  input JSON TEXT,
  lane INTEGER NOT NULL,
  turn INTEGER NOT NULL,
  deadline TEXT
);
CREATE INDEX jobsInOrder ON jobs (lane, turn);
CREATE INDEX jobsByUser ON jobs (userId, lane, turn);
CREATE INDEX jobsByRecord ON jobs (recordId);
CREATE INDEX jobsByDeadline ON jobs (deadline) WHERE deadline IS NOT NULL;
