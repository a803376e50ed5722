import { openTestScope } from '../../test/deviceDatabase';
import { saveActivityResult } from './activityResults';
import { createList, deleteList } from './lists';
import { createProfile, deleteProfile } from './profiles';

async function finishedGame() {
  const scope = await openTestScope();
  const game = {
    listId: await createList(scope, { title: 'Week 1', languageTag: 'en', weekLabel: null }),
    profileId: await createProfile(scope, { name: 'Ana', colour: '#A5B8FF' }),
    kind: 'scramble',
    score: 4,
    maxScore: 5,
    durationSec: 61,
    finishedAt: 1_800_000_000_000,
  };
  return { scope, game, saved: () => scope.db.read((sql) => sql.all('SELECT * FROM activityResults')) };
}

test('a finished game is saved, ready to sync', async () => {
  const { scope, game, saved } = await finishedGame();
  await saveActivityResult(scope, game);
  expect(await saved()).toMatchObject([{ ...game, dirty: 1, deletedAt: null }]);
});

test.each([
  ['list', (scope, game) => deleteList(scope, game.listId)],
  ['profile', (scope, game) => deleteProfile(scope, game.profileId)],
])('no result is kept for a %s that was deleted during the game', async (name, remove) => {
  const { scope, game, saved } = await finishedGame();
  await remove(scope, game);
  await expect(saveActivityResult(scope, game)).rejects.toThrow(`This ${name} has been deleted`);
  expect(await saved()).toEqual([]);
});
