import type { FastifyInstance, RawServerDefault, FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';

import type { Store } from './store/tables';

/** The most that one account may store. Files have their own allowance, so pictures never block words. */
export type Quotas = { rowBytes: number; mediaBytes: number };

export type Context = { store: Store; now(): number; quotas: Quotas };

export type Router = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;
