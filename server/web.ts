import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { relative } from 'node:path';

/** The export puts a hash of the content in these files' names, so they never change. */
const HASHED_FILE = /^(_expo[\\/]static|assets)[\\/]/;
const NEVER_A_PAGE = /^\/(auth|sync|media|shares|definitions|_expo|assets)([/?]|$)|^[^?]*\.\w+(\?|$)/;

export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's defaults upgrade http requests, which breaks a server tried out without a certificate.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
}

function opensPage({ method, url, headers }: FastifyRequest): boolean {
  return (
    ['GET', 'HEAD'].includes(method) && !NEVER_A_PAGE.test(url) && !!headers.accept?.includes('text/html')
  );
}

/** Serves the web build, if there is one, and answers every address that has no route. */
export async function serveWeb(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  if (webDir) {
    await app.register(serveFiles, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const hashed = HASHED_FILE.test(relative(webDir, path));
        response.setHeader('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
        response.setHeader('Vary', 'Accept-Encoding');
      },
    });
  }
  app.setNotFoundHandler((request, reply) =>
    webDir && opensPage(request)
      ? reply.sendFile('index.html')
      : reply.code(404).send({ message: 'There is nothing at this address' }),
  );
}
