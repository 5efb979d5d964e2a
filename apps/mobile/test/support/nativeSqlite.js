// Stands in for expo-sqlite's native module only. Its real JavaScript runs on top, and real SQLite below.
const initSqlJs = require("sql.js");

/** The device's disk. `beforeStatement` may throw, or never resolve as when the app is killed. */
const disk = { files: new Map(), opens: 0, beforeStatement: undefined };

/** What the next process finds: SQLite undoes a transaction that was left open. */
function committedBytes(db) {
  db.exec("SAVEPOINT ending; ROLLBACK");
  return db.export();
}

class NativeDatabase {
  constructor(path) {
    this.name = path.split("/").at(-1);
  }
  async initAsync() {
    const { Database } = await initSqlJs();
    const stored = disk.files.get(this.name);
    this.db = new Database(stored instanceof Database ? committedBytes(stored) : stored);
    disk.files.set(this.name, this.db);
    disk.opens++;
  }
  async execAsync(sql) {
    await disk.beforeStatement?.(sql);
    this.db.exec(sql);
  }
  async prepareAsync(statement, sql) {
    await disk.beforeStatement?.(sql);
    statement.prepared = this.db.prepare(sql);
  }
}

class NativeStatement {
  async runAsync({ db }, params, blobs, asArray) {
    const values = { ...params, ...blobs };
    this.prepared.bind(asArray ? Object.assign([], values) : values);
    this.done = false;
    const firstRowValues = this.step() ?? [];
    return { changes: db.getRowsModified(), lastInsertRowId: 0, firstRowValues };
  }
  step() {
    this.done ||= !this.prepared.step();
    return this.done ? null : this.prepared.get();
  }
  async getAllAsync() {
    const rows = [];
    for (let row = this.step(); row; row = this.step()) {
      rows.push(row);
    }
    return rows;
  }
  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }
  async finalizeAsync() {
    this.prepared.free();
  }
}

module.exports = {
  __esModule: true,
  disk,
  default: {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: "/SQLite",
    ensureDatabasePathExistsAsync: async () => undefined,
  },
};
