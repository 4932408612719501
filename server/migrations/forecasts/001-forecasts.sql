-- One row for each weather station and local day. `hours` is how much of the day the forecast covers.
CREATE TABLE forecasts (
  date TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  tMin REAL NOT NULL,
  tMax REAL NOT NULL,
  precipProb REAL NOT NULL,
  conditions TEXT NOT NULL,
  hours INTEGER NOT NULL,
  PRIMARY KEY (date, lat, lon)
) WITHOUT ROWID;
