import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { mediaFile, picture, recording } from '../../test/samples';
import { serverTest } from '../../test/server';

const fixture = (name: string) => mediaFile(readFileSync(`test/fixtures/${name}`), 'audio/mp4');
const PNG = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==';

serverTest('a file is kept under its hash and served by its real type', async (server) => {
  const user = await server.signUp();
  const files = [
    picture('largest', 5_000_000),
    mediaFile(Buffer.from(PNG, 'base64'), 'image/png'),
    recording(15.5, 48_000),
    fixture('silence-15s.m4a'),
    fixture('silence-2s-mp42.m4a'),
  ];
  for (const { key, mimeType, bytes } of files) {
    assert.deepEqual((await user.upload(bytes, 'text/html')).body, { key });
    const served = await user.get(`/media/${key}`);
    assert.ok(served.bytes.equals(bytes));
    assert.deepEqual(
      ['content-type', 'x-content-type-options', 'cache-control'].map((name) => served.headers.get(name)),
      [mimeType, 'nosniff', 'no-store'],
    );
  }
});

serverTest('other kinds, long recordings and large files are refused with the reason', async (server) => {
  const user = await server.signUp();
  const refusals: [Uint8Array, number, RegExp][] = [
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 415, /JPEG or PNG/],
    [Buffer.alloc(0), 415, /JPEG or PNG/],
    [fixture('video.mp4').bytes, 415, /M4A or WAV/],
    [fixture('silence-15s.m4a').bytes.subarray(0, 100), 415, /M4A or WAV/],
    [recording(1).bytes.subarray(0, 20), 415, /M4A or WAV/],
    [fixture('silence-20s.m4a').bytes, 422, /at most 15 seconds/],
    [recording(17).bytes, 422, /at most 15 seconds/],
    [picture('a', 5_000_001).bytes, 413, /at most 5 MB/],
    [picture('a', 6_000_000).bytes, 413, /at most 5 MB/],
  ];
  for (const [bytes, status, message] of refusals) {
    const reply = await user.upload(bytes, 'image/jpeg');
    assert.equal(reply.status, status, `${bytes.length} bytes`);
    assert.match(reply.body.message, message);
  }

  const headers = { 'content-type': 'multipart/form-data; boundary=x' };
  const cutShort = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  for (const request of [
    { body: {} },
    { body: new FormData() },
    { body: 'junk', headers },
    { body: cutShort, headers },
  ]) {
    assert.equal((await server.call('POST', '/media', { token: user.token, ...request })).status, 400);
  }
  assert.deepEqual(await server.store.selectFrom('media').select('key').execute(), []);
});

serverTest("knowing a key gives no access to another account's file", async (server) => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const { key, bytes } = picture('private');
  await owner.upload(bytes);
  assert.deepEqual((await owner.post('/media/missing', { keys: [key] })).body, { keys: [] });
  assert.deepEqual((await other.post('/media/missing', { keys: [key] })).body, { keys: [key] });
  for (const path of [key, '%00', '..%2Fsync']) assert.equal((await other.get(`/media/${path}`)).status, 404);
});

serverTest(
  'uploads at once cannot pass the allowance, and a repeat costs nothing',
  async (server) => {
    const user = await server.signUp();
    const files = [...'abcdef'].map((name) => picture(name, 400_000));
    const replies = await Promise.all(files.map(({ bytes }) => user.upload(bytes)));
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 200, 413, 413, 413, 413]);
    assert.match(replies.find((reply) => reply.status === 413)!.body.message, /its 1 MB for pictures/);
    const kept = files[replies.findIndex((reply) => reply.status === 200)]!;
    assert.equal((await user.upload(kept.bytes)).status, 200);
  },
  { quotas: { mediaBytes: 1_000_000 } },
);
