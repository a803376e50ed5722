import { LIMITS } from './limits';
import { rowSchemas, type Row, type TableName } from './model';

/** The same text for the same version of a row, whatever the order of its keys. */
export function canonical(table: TableName, row: Row): string {
  return JSON.stringify(row, Object.keys(rowSchemas[table].shape));
}

/** Last write wins. On equal stamps a delete wins, and then the greater text, so arrival order never matters. */
export function beats(table: TableName, challenger: Row, holder: Row): boolean {
  if (challenger.updatedAt !== holder.updatedAt) return challenger.updatedAt > holder.updatedAt;
  if ((challenger.deletedAt === null) !== (holder.deletedAt === null)) return challenger.deletedAt !== null;
  return canonical(table, challenger) > canonical(table, holder);
}

/** Pulls a stamp from the future back to now, though never so far that it loses to the row that it edits. */
export function clampStamp(updatedAt: number, heldStamp: number | undefined, now: number): number {
  const successor = (heldStamp ?? 0) + 1;
  return updatedAt <= Math.max(now + LIMITS.clockSlackMs, successor) ? updatedAt : Math.max(now, successor);
}

/** A row that goes with its deleted parent. It is stamped as of that delete, not as of its arrival. */
export function deletedWith(parent: Pick<Row, 'updatedAt'> | null, row: Row, now: number): Row {
  return { ...row, deletedAt: now, updatedAt: Math.max(row.updatedAt + 1, parent?.updatedAt ?? 0) };
}
