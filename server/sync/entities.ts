import { inBatches } from '../../src/spelling/batches';
import { canonical, deletedWith } from '../../src/spelling/merge';
import { PARENT_LINKS, type Row, type TableName } from '../../src/spelling/model';
import type { Ledger } from '../accounts/ledger';
import { markUsed } from '../media/files';
import { revokeShares } from '../shares/revoke';

const LINK_COLUMNS = ['listId', 'profileId', 'attemptId', 'imageKey', 'audioKey'] as const;
type LinkColumn = (typeof LINK_COLUMNS)[number];

/** About what a row's key and index entries take. It stays charged after a purge, as they do. */
const ROW_OVERHEAD_BYTES = 200;

/** A row's new version, and the one that it replaces. */
export type Revision = { before: Row | undefined; after: Row };

export function linkOf(row: Row | undefined, column: string): string | null {
  return row?.deletedAt === null
    ? ((row as Partial<Record<LinkColumn, string>>)[column as LinkColumn] ?? null)
    : null;
}

export function growthOf(table: TableName, { before, after }: Revision): number {
  const size = (row: Row): number => Buffer.byteLength(canonical(table, row));
  return size(after) - (before ? size(before) : -ROW_OVERHEAD_BYTES);
}

/** Finds rows by id. A purged row is there as null. */
export async function findRows(
  { tx, accountId }: Ledger,
  table: TableName,
  ids: readonly string[],
): Promise<Map<string, Row | null>> {
  if (ids.length === 0) return new Map();
  const found = await tx
    .selectFrom('entities')
    .select(['id', 'body'])
    .where('accountId', '=', accountId)
    .where('tableName', '=', table)
    .where('id', 'in', [...new Set(ids)])
    .execute();
  return new Map(found.map(({ id, body }) => [id, body === null ? null : JSON.parse(body)]));
}

/** The rows that point to any of these parents and are not deleted. */
export async function findChildren<Table extends TableName>(
  { tx, accountId }: Ledger,
  table: Table,
  column: string,
  parentIds: readonly string[],
): Promise<Row<Table>[]> {
  const found = await tx
    .selectFrom('entities')
    .select('body')
    .where('accountId', '=', accountId)
    .where('tableName', '=', table)
    .where(column as LinkColumn, 'in', parentIds)
    .$narrowType<{ body: string }>()
    .execute();
  return found.map(({ body }) => JSON.parse(body));
}

async function upsert(ledger: Ledger, table: TableName, rows: readonly Row[]): Promise<void> {
  await ledger.tx
    .insertInto('entities')
    .values(
      rows.map((row) => ({
        accountId: ledger.accountId,
        tableName: table,
        id: row.id,
        changedAt: ledger.nextChange(),
        body: canonical(table, row),
        // The 30 days run by the server's clock, whatever the device's said.
        deletedAt: row.deletedAt === null ? null : ledger.now,
        ...Object.fromEntries(LINK_COLUMNS.map((column) => [column, linkOf(row, column)])),
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['accountId', 'tableName', 'id'])
        .doUpdateSet((eb) =>
          Object.fromEntries(
            (['changedAt', 'body', 'deletedAt', ...LINK_COLUMNS] as const).map((column) => [
              column,
              eb.ref(`excluded.${column}`),
            ]),
          ),
        ),
    )
    .execute();
}

async function cascade(ledger: Ledger, table: TableName, deleted: readonly Row[]): Promise<void> {
  if (deleted.length === 0) return;
  const parents = new Map(deleted.map((row) => [row.id, row]));
  if (table === 'lists') await revokeShares(ledger, 'listId', [...parents.keys()]);
  for (const { child, column } of PARENT_LINKS.filter((link) => link.parent === table)) {
    const revisions = (await findChildren(ledger, child, column, [...parents.keys()])).map((before) => ({
      before,
      after: deletedWith(parents.get(linkOf(before, column) ?? '') ?? null, before, ledger.now),
    }));
    for (const revision of revisions) ledger.used.rowBytes += growthOf(child, revision);
    await storeRevisions(ledger, child, revisions);
  }
}

function releasedFiles({ before, after }: Revision): string[] {
  return ['imageKey', 'audioKey'].flatMap((column) => {
    const key = linkOf(before, column);
    return key === null || key === linkOf(after, column) ? [] : [key];
  });
}

/** Stores revisions of different rows, already charged to the ledger, and deletes what belongs to deleted ones. */
export async function storeRevisions(
  ledger: Ledger,
  table: TableName,
  revisions: readonly Revision[],
): Promise<void> {
  for (const batch of inBatches(revisions)) {
    const rows = batch.map(({ after }) => after);
    await upsert(ledger, table, rows);
    await markUsed(ledger, batch.flatMap(releasedFiles));
    await cascade(
      ledger,
      table,
      rows.filter((row) => row.deletedAt !== null),
    );
  }
}
