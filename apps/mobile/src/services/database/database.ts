import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import { drizzle, type SqliteRemoteResult } from "drizzle-orm/sqlite-proxy";
import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from "expo-sqlite";

import { migrate } from "./migrations";

export type Db = BaseSQLiteDatabase<"async", SqliteRemoteResult>;
export type Work<T> = (db: Db) => PromiseLike<T>;

/** Work runs one piece at a time, so it must never wait on another call to this database. */
export interface Database {
  read: <T>(query: Work<T>) => Promise<T>;
  /** All of the change is stored, or none of it. */
  write: <T>(change: Work<T>) => Promise<T>;
}

// drizzle's own Expo driver is synchronous, which blocks the UI and cuts long results on the web.
function drizzleOver(connection: SQLiteDatabase): Db {
  return drizzle(async (sql, params: SQLiteBindValue[], method) => {
    const statement = await connection.prepareAsync(sql);
    try {
      const rows = await (await statement.executeForRawResultAsync(params)).getAllAsync();
      return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    } finally {
      await statement.finalizeAsync();
    }
  });
}

/**
 * Opens on first use and never closes: on Android, collecting a second handle to the file closes
 * the first. A transaction covers the whole connection, hence the queue.
 */
export function createDatabase(name: string): Database {
  let connection: SQLiteDatabase | undefined;
  let db: Db | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function enqueue<T>(work: Work<T>): Promise<T> {
    const result = queue.then(async () => {
      connection ??= await openDatabaseAsync(name);
      if (!db) {
        await connection.execAsync("PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000;");
        await migrate(connection);
        db = drizzleOver(connection);
      }
      return work(db);
    });
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    read: enqueue,
    write: (change) => enqueue((opened) => opened.transaction(async (tx) => change(tx))),
  };
}
