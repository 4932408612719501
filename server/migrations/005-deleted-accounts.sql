-- Keyed hashes of random ids. They name nobody, and let a device that still holds the id learn to clear itself.
CREATE TABLE deletedAccounts (idHash TEXT PRIMARY KEY) WITHOUT ROWID;
