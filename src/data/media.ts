import type { Database, Scope } from './database';

/** An image or a recording. Its key is the SHA-256 of its bytes, in hex. */
export type MediaFile = { key: string; mimeType: string; bytes: Uint8Array };

export function saveMedia(db: Database, { key, mimeType, bytes }: MediaFile): Promise<void> {
  return db.write(async (tx) => {
    await tx.run(
      `INSERT INTO media (key, mimeType, storedAt, bytes) VALUES (?, ?, ?, ?)
       ON CONFLICT (key) DO UPDATE SET storedAt = excluded.storedAt`,
      [key, mimeType, db.now(), bytes],
    );
    tx.announce({ table: 'media' });
  });
}

/** Resolves to null for a file that has not reached this device yet. */
export async function readMedia(db: Database, key: string): Promise<MediaFile | null> {
  const [file] = await db.read((sql) =>
    sql.all<MediaFile>('SELECT key, mimeType, bytes FROM media WHERE key = ?', [key]),
  );
  return file ?? null;
}

/** The files that the owner's words use and this device lacks. */
export async function readMissingMediaKeys({ db, ownerId }: Scope): Promise<string[]> {
  const missing = (column: string): string =>
    `SELECT ${column} AS key FROM words WHERE ${column} IS NOT NULL AND ownerId = ? AND deletedAt IS NULL
       AND NOT EXISTS (SELECT 1 FROM media WHERE media.key = ${column})`;
  const rows = await db.read((sql) =>
    sql.all<{ key: string }>(`${missing('imageKey')} UNION ${missing('audioKey')}`, [ownerId, ownerId]),
  );
  return rows.map((row) => row.key);
}

export async function readMediaKeys(db: Database): Promise<string[]> {
  const rows = await db.read((sql) => sql.all<{ key: string }>('SELECT key FROM media'));
  return rows.map((row) => row.key);
}
