import type { Ledger } from '../accounts/ledger';

/** Revokes the account's shares by code or by list. Resolves to how many it has, revoked before or now. */
export async function revokeShares(
  { tx, accountId, now }: Ledger,
  column: 'code' | 'listId',
  values: readonly string[],
): Promise<number> {
  const codes = tx
    .selectFrom('shares')
    .select('code')
    .where('accountId', '=', accountId)
    .where(column, 'in', values);
  await tx.deleteFrom('sharedMedia').where('code', 'in', codes).execute();
  const { numUpdatedRows } = await tx
    .updateTable('shares')
    .set((eb) => ({ revokedAt: eb.fn.coalesce('revokedAt', eb.val(now)) }))
    .where('code', 'in', codes)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
