import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';

import { OFFLINE_OWNER, openDatabase, type Driver } from '../src/data/database';

/** The device's driver interface on a real SQLite, for tests. */
export function sqliteDriver(file: string | Buffer = ':memory:'): Driver & { sqlite: Sqlite.Database } {
  const sqlite = new Sqlite(file);
  return {
    sqlite,
    all: async (sql, params = []) => sqlite.prepare(sql).all(...params) as never,
    run: async (sql, params = []) => sqlite.prepare(sql).run(...params).changes,
    exec: async (script) => void sqlite.exec(script),
  };
}

export async function openTestScope({
  driver = sqliteDriver() as Driver,
  ownerId = OFFLINE_OWNER,
  now = () => Date.now(),
  newId = (): string => randomUUID(),
} = {}) {
  return { db: await openDatabase(driver, { now, newId }), ownerId };
}
