import Fastify, { type FastifyInstance } from 'fastify';

import { addSecurityHeaders, serveWeb } from './web';

export async function buildApp({ webDir }: { webDir?: string }): Promise<FastifyInstance> {
  const app = Fastify({ logger: { level: 'error' }, forceCloseConnections: true });
  await addSecurityHeaders(app);
  await serveWeb(app, webDir);
  return app;
}
