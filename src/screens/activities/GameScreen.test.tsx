import { showScreens } from '../../../test/phoneMedia';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTestScope, sqliteDriver } from '../../../test/deviceDatabase';
import { createList } from '../../data/lists';
import { createProfile } from '../../data/profiles';
import { addWords } from '../../data/words';
import { ActivitiesScreen, GameScreen } from '.';

const patiently = { timeout: 20_000 };
async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false }, patiently);
  await act(async () => fireEvent.press(button));
}
const entries = (...texts: string[]) => texts.map((text) => ({ text, gradeLevel: 1 }));

async function start(game: string) {
  const driver = sqliteDriver();
  const scope = await openTestScope({ driver });
  const details = { title: 'Pets', languageTag: 'en', weekLabel: null };
  const listId = await createList(scope, details, entries('dog', 'cat', 'rat'));
  const profileId = await createProfile(scope, { name: 'Ana', colour: '#A5B8FF' });
  const screens = { Lists: () => null, Activities: ActivitiesScreen, Game: GameScreen };
  const { navigation } = await showScreens(scope.db, screens);
  act(() => navigation.navigate('Activities', { listId, profileId }));
  await press(game);
  await screen.findByText('1/3', {}, patiently);
  const saved = () => driver.sqlite.prepare('SELECT kind, score, maxScore FROM activityResults').all();
  return { scope, listId, sqlite: driver.sqlite, saved };
}

async function sortAndFinish() {
  for (const name of ['cat', 'dog', 'rat', 'Check', 'Next']) await press(name);
}

test('a score that cannot be saved says so, and is saved once on another try', async () => {
  const { sqlite, saved } = await start('Alphabetize');
  sqlite.exec("CREATE TRIGGER full BEFORE INSERT ON activityResults BEGIN SELECT RAISE(ABORT, 'full'); END");
  await sortAndFinish();
  await screen.findByText("Couldn't save your score.", {}, patiently);
  expect(saved()).toEqual([]);

  sqlite.exec('DROP TRIGGER full');
  await press('Try again');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Play again' })).toBeEnabled(), patiently);
  expect(saved()).toEqual([{ kind: 'alphabetize', score: 3, maxScore: 3 }]);
});

test('a word that arrives during a game waits for the next one', async () => {
  const { scope, listId, saved } = await start('Alphabetize');
  await act(() => addWords(scope, listId, entries('ant')));
  await sortAndFinish();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Play again' })).toBeEnabled(), patiently);
  expect(saved()).toMatchObject([{ score: 3, maxScore: 3 }]);
  await press('Play again');
  expect(screen.getByText('1/4')).toBeVisible();
});

test('the grid is drawn once it has been measured, and takes a tap', async () => {
  await start('Word search');
  fireEvent(screen.getByTestId('grid-stage'), 'layout', { nativeEvent: { layout: { width: 320 } } });
  await press(/row 8, column 8$/);
  expect(screen.getByRole('button', { name: /row 8, column 8$/ })).toBeSelected();
});
