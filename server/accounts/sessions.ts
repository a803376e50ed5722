import { createHash, randomBytes } from 'node:crypto';

import type { Context } from '../context';
import { HttpError } from '../errors';

/** Who made a request, and where that account's history stood when it arrived. */
export type Caller = { accountId: string; tokenHash: string; lastChange: number; mark: string };

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that needs a token. */
    caller: Caller;
  }
}

export function sha256(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Resolves to a new token. Only its hash is kept, so a leaked database signs nobody in. */
export async function openSession({ store, now }: Context, accountId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await store
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), accountId, createdAt: now() })
    .execute();
  return token;
}

export async function closeSession({ store }: Context, { tokenHash }: Caller): Promise<void> {
  await store.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function identify({ store }: Context, authorization = ''): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const caller =
    token &&
    (await store
      .selectFrom('sessions')
      .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
      .select(['accountId', 'tokenHash', 'lastChange', 'mark'])
      .where('tokenHash', '=', sha256(token))
      .executeTakeFirst());
  if (!caller) throw new HttpError(401, 'Sign in to continue', { 'WWW-Authenticate': 'Bearer' });
  return caller;
}
