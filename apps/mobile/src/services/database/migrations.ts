import type { SQLiteDatabase } from "expo-sqlite";

/** Entry N takes the database from version N to N + 1. Never edit a released one: add another. */
const MIGRATIONS = [
  `CREATE TABLE saved_places (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     vendorId TEXT,
     vendorName TEXT,
     venueName TEXT NOT NULL,
     booth TEXT,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     listed INTEGER NOT NULL
   );
   CREATE TABLE favourites (
     id TEXT PRIMARY KEY NOT NULL,
     targetType TEXT NOT NULL CHECK (targetType IN ('venue', 'vendor', 'item')),
     targetId TEXT NOT NULL UNIQUE REFERENCES saved_places (id),
     note TEXT NOT NULL CHECK (length(note) <= 500),
     createdAt INTEGER NOT NULL
   );
   CREATE TABLE must_visits (
     id TEXT PRIMARY KEY NOT NULL,
     vendorId TEXT NOT NULL UNIQUE REFERENCES saved_places (id),
     position INTEGER NOT NULL,
     visited INTEGER NOT NULL,
     addedAt INTEGER NOT NULL
   );
   CREATE TABLE parking_spots (
     id TEXT PRIMARY KEY NOT NULL,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     label TEXT NOT NULL CHECK (length(label) <= 40),
     savedAt INTEGER NOT NULL
   );
   CREATE TABLE photo_queries (
     id TEXT PRIMARY KEY NOT NULL,
     mode TEXT NOT NULL,
     tags TEXT NOT NULL,
     seen TEXT NOT NULL,
     choices TEXT NOT NULL,
     createdAt INTEGER NOT NULL
   );
   CREATE TABLE chat_messages (
     id TEXT PRIMARY KEY NOT NULL,
     role TEXT NOT NULL,
     text TEXT NOT NULL,
     citedIds TEXT NOT NULL,
     createdAt INTEGER NOT NULL
   );
   CREATE TABLE alert_log (vendorId TEXT PRIMARY KEY NOT NULL, firedAt INTEGER NOT NULL);
   CREATE TABLE show_dates (
     startDate TEXT NOT NULL,
     endDate TEXT NOT NULL,
     timeZone TEXT NOT NULL
   );
   CREATE TABLE settings (
     units TEXT NOT NULL CHECK (units IN ('mi', 'km')),
     alertRadiusM INTEGER NOT NULL CHECK (alertRadiusM BETWEEN 50 AND 500),
     alertsEnabled INTEGER NOT NULL,
     alertsObstacle TEXT
   );
   INSERT INTO settings VALUES ('mi', 150, 0, NULL);`,
];

export async function migrate(connection: SQLiteDatabase): Promise<void> {
  const stored = await connection.getFirstAsync<{ user_version: number }>("PRAGMA user_version");
  for (const [from, statements] of MIGRATIONS.entries()) {
    if (from >= (stored?.user_version ?? 0)) {
      await connection.withTransactionAsync(() =>
        connection.execAsync(`${statements} PRAGMA user_version = ${from + 1};`)
      );
    }
  }
}
