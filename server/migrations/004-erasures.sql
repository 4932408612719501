-- Accounts whose rows are deleted and whose files may not be yet.
CREATE TABLE erasures (userId TEXT PRIMARY KEY);
