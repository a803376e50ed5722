import assert from 'node:assert/strict';

import { deleted, edited, picture, sample } from '../../test/samples';
import { PASSWORD, serverTest, type User } from '../../test/server';

const GONE = [404, { message: 'This share is no longer available' }];
const answerOf = ({ status, body }: { status: number; body: unknown }) => [status, body];
const photo = picture('harbour');

async function share(author: User, imageKey = photo.key) {
  const list = sample.list();
  const word = sample.word(list.id, { imageKey, position: 5 });
  await author.push('lists', list);
  await author.push('words', word, sample.word(list.id, { text: 'first' }), deleted(sample.word(list.id)));
  const { code } = (await author.post('/shares', { listId: list.id })).body;
  return { list, word, code: code as string };
}

serverTest('a snapshot holds the list and its words as they were, and nothing else', async (server) => {
  const [author, recipient] = [await server.signUp(), await server.signUp()];
  await author.upload(photo.bytes);
  const { list, word, code } = await share(author);
  assert.match(code, /^[A-Z2-9]{8}$/);
  await author.push('words', edited(word, { text: 'changed' }));
  await author.push('attempts', sample.attempt(list.id, sample.profile().id));

  const plain = {
    gradeLevel: 3,
    phrase: null,
    imageKey: null,
    audioKey: null,
    antonyms: [],
    synonyms: [],
    notes: null,
  };
  assert.deepEqual((await recipient.get(`/shares/${code.toLowerCase()}`)).body, {
    list: { title: 'Week 1', languageTag: 'en-GB', weekLabel: null },
    words: [
      { ...plain, text: 'first' },
      { ...plain, text: 'harbour', imageKey: photo.key },
    ],
  });
});

serverTest('an import copies the files, which outlive a revoke', async (server) => {
  const [author, recipient] = [await server.signUp(), await server.signUp()];
  await author.upload(photo.bytes);
  const { code } = await share(author);
  assert.equal((await recipient.get(`/media/${photo.key}`)).status, 404);
  for (const user of [recipient, recipient, author])
    assert.equal((await user.post(`/shares/${code}/import`)).status, 200);

  for (const time of ['first', 'again'])
    assert.equal((await author.post(`/shares/${code}/revoke`)).status, 200, time);
  assert.deepEqual(answerOf(await recipient.get(`/shares/${code}`)), GONE);
  assert.deepEqual(answerOf(await recipient.post(`/shares/${code}/import`)), GONE);
  assert.deepEqual((await recipient.get(`/media/${photo.key}`)).bytes, photo.bytes);
  for (const unknown of ['AAAAAAAA', 'short', '%00'])
    assert.deepEqual(answerOf(await recipient.get(`/shares/${unknown}`)), GONE);
});

serverTest('deleting a list revokes its shares for good', async (server) => {
  const author = await server.signUp();
  const [{ list, code }, kept] = [await share(author), await share(author)];
  await author.push('lists', deleted(list));
  assert.equal((await author.post('/shares', { listId: list.id })).status, 404);
  await author.push('lists', edited(list, {}, 2));
  assert.deepEqual(answerOf(await author.get(`/shares/${code}`)), GONE);
  assert.equal((await author.get(`/shares/${kept.code}`)).status, 200);
});

serverTest(
  "no account shares, lists or revokes another's list, or reaches its files by a share",
  async (server) => {
    const [author, other] = [await server.signUp(), await server.signUp()];
    await author.upload(photo.bytes);
    const { list, code } = await share(author);
    assert.equal((await other.post('/shares', { listId: list.id })).status, 404);
    assert.deepEqual((await other.get(`/shares?listId=${list.id}`)).body, { shares: [] });
    assert.deepEqual(answerOf(await other.post(`/shares/${code}/revoke`)), GONE);
    await other.push('lists', deleted(list));
    assert.equal((await author.get(`/shares/${code}`)).status, 200);

    const borrowed = await share(other, photo.key);
    assert.equal((await other.post(`/shares/${borrowed.code}/import`)).body.words[1].imageKey, null);
    assert.equal((await other.get(`/media/${photo.key}`)).status, 404);
  },
);

serverTest(
  'an import that does not fit copies nothing',
  async (server) => {
    const [author, recipient] = [await server.signUp(), await server.signUp()];
    await author.upload(photo.bytes);
    await recipient.upload(picture('own').bytes);
    const reply = await recipient.post(`/shares/${(await share(author)).code}/import`);
    assert.equal(reply.status, 413);
    assert.equal((await recipient.get(`/media/${photo.key}`)).status, 404);
  },
  { quotas: { mediaBytes: 500 } },
);

serverTest('guessing codes pauses that device, and not the class around it', async (server) => {
  const teacher = await server.signUp();
  const { code } = await share(teacher);
  const guesses = await Promise.all(Array.from({ length: 40 }, () => teacher.get('/shares/AAAAAAAA')));
  assert.equal(guesses.filter((reply) => reply.status === 429).length, 20);
  assert.equal((await teacher.post(`/shares/${code}/import`)).status, 429);

  const credentials = { body: { email: teacher.email, password: PASSWORD } };
  const imports = await Promise.all(
    Array.from({ length: 30 }, async () => {
      const tablet = server.asUser((await server.call('POST', '/auth/login', credentials)).body.token);
      for (const slip of ['BBBBBBBB', 'CCCCCCCC']) await tablet.get(`/shares/${slip}`);
      return (await tablet.post(`/shares/${code}/import`)).status;
    }),
  );
  assert.deepEqual(imports, Array(30).fill(200));
});

serverTest('a revoke with no body works whatever type it names', async (server) => {
  const user = await server.signUp();
  const list = sample.list();
  await user.push('lists', list);
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    const { code } = (await user.post('/shares', { listId: list.id })).body;
    await server.call('POST', `/shares/${code}/revoke`, {
      token: user.token,
      headers: { 'content-type': type },
    });
    assert.equal((await user.get(`/shares/${code}`)).status, 404, type);
  }
});
