-- A row is written before its file and deleted after it, so no file is ever without one.
CREATE TABLE media (
  key TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Only on uploads.
  uploadHash TEXT,
  -- Only on analyses: the picture analysed, and what else the result depends on.
  analysisOf TEXT,
  analysisBasis TEXT,
  -- Null while the file is in use.
  expiresAt TEXT
);
CREATE INDEX mediaByUser ON media (userId, expiresAt);
CREATE INDEX mediaByHash ON media (uploadHash) WHERE uploadHash IS NOT NULL;
CREATE INDEX mediaByPicture ON media (analysisOf) WHERE analysisOf IS NOT NULL;
CREATE INDEX mediaByExpiry ON media (expiresAt) WHERE expiresAt IS NOT NULL;

-- The holder is a kind of record and its id, such as "garment 5f0c…".
CREATE TABLE attachments (
  holder TEXT NOT NULL,
  key TEXT NOT NULL REFERENCES media ON DELETE CASCADE,
  PRIMARY KEY (holder, key)
) WITHOUT ROWID;
CREATE INDEX attachmentsByKey ON attachments (key);

CREATE TABLE likenesses (
  stickerKey TEXT PRIMARY KEY REFERENCES media ON DELETE CASCADE,
  version INTEGER NOT NULL,
  vector BLOB NOT NULL
);
CREATE INDEX likenessesByVersion ON likenesses (version);

-- The sticker that a purchase check made, kept for "Add to wardrobe".
CREATE TABLE checkedItems (
  sourceKey TEXT PRIMARY KEY REFERENCES media ON DELETE CASCADE,
  stickerKey TEXT NOT NULL UNIQUE REFERENCES media ON DELETE CASCADE,
  sticker JSON TEXT NOT NULL
);
