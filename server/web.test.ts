import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { startServer, type TestServer } from '../test/server';

const webDir = mkdtempSync(join(tmpdir(), 'spelling-web-'));
const FILES = {
  'index.html': '<h1>Spelling Quiz</h1>',
  'sw.js': '// worker',
  '_expo/static/app-1a2b.js': '// plain',
  '_expo/static/app-1a2b.js.gz': gzipSync('// packed'),
};
let server: TestServer;

before(async () => {
  for (const [name, content] of Object.entries(FILES)) {
    mkdirSync(dirname(join(webDir, name)), { recursive: true });
    writeFileSync(join(webDir, name), content);
  }
  server = await startServer('sqlite', { webDir, allowedOrigins: ['http://localhost:8081'] });
});

after(async () => {
  await server.stop();
  rmSync(webDir, { recursive: true });
});

const open = (path: string, headers = {}) =>
  server.call('GET', path, { headers: { accept: 'text/html', ...headers } });

test("the app's addresses open the page, which is checked for a new release each time", async () => {
  for (const path of ['/', '/lists/123', '/import?code=a.b', '/settings']) {
    const { bytes, headers } = await open(path);
    assert.deepEqual([String(bytes), headers.get('cache-control')], [FILES['index.html'], 'no-cache'], path);
  }
  assert.equal((await open('/sw.js')).headers.get('cache-control'), 'no-cache');
});

test('hashed files are cached for good, and sent compressed to those who ask', async () => {
  const path = '/_expo/static/app-1a2b.js';
  const { bytes, headers } = await open(path, { 'accept-encoding': 'br, gzip' });
  assert.equal(String(bytes), '// packed');
  assert.match(headers.get('cache-control')!, /immutable/);
  assert.equal(String((await open(path, { 'accept-encoding': 'identity' })).bytes), '// plain');
});

test('unknown API addresses and missing files get a JSON 404, never the page', async () => {
  for (const path of ['/sync/other', '/auth', '/_expo/static/old.js', '/assets/font', '/favicon.png']) {
    const { status, body } = await open(path);
    assert.deepEqual([status, body], [404, { message: 'There is nothing at this address' }], path);
  }
});

test('the page may reach only its own origin, over http too', async () => {
  const policy = (await open('/')).headers.get('content-security-policy')!;
  assert.match(policy, /default-src 'self';script-src 'self' 'wasm-unsafe-eval';/);
  assert.doesNotMatch(policy, /https?:|\*|upgrade-insecure-requests/);
});

test('only the listed origins may call the API from another page', async () => {
  const allowed = async (origin: string) =>
    (await open('/sync/pull', { origin })).headers.get('access-control-allow-origin');
  assert.equal(await allowed('http://localhost:8081'), 'http://localhost:8081');
  assert.equal(await allowed('http://localhost:9000'), null);
});

test('definitions are English only, and need a word', async () => {
  const user = await server.signUp();
  const { body } = await user.get('/definitions?word=harbour&lang=en');
  assert.deepEqual([body.word, Object.keys(body.definitions[0])], ['harbour', ['text', 'partOfSpeech']]);
  assert.deepEqual((await user.get('/definitions?word=zzqx&lang=en-GB')).body.definitions, []);
  const spanish = await user.get('/definitions?word=casa&lang=es');
  assert.deepEqual(
    [spanish.status, spanish.body.message],
    [400, 'Definitions unavailable for this language'],
  );
  for (const query of ['', 'word=', `word=${'a'.repeat(41)}`])
    assert.equal((await user.get(`/definitions?${query}`)).status, 400);
});
