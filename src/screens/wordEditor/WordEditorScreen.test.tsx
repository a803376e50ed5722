import { phone, showScreens } from '../../../test/phoneMedia';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useAudioRecorder } from 'expo-audio';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { Linking, Platform, Text } from 'react-native';

import { openTestScope, sqliteDriver } from '../../../test/deviceDatabase';
import { createList } from '../../data/lists';
import { readMedia } from '../../data/media';
import { deleteWords, readWords, updateWord } from '../../data/words';
import { useReopenWordDraft } from './wordDraft';
import { WordEditorScreen } from './WordEditorScreen';

function Lists() {
  useReopenWordDraft();
  return null;
}
const screens = { Lists, ListEditor: () => <Text>The list</Text>, WordEditor: WordEditorScreen };
const photo = { canceled: false, assets: [{ uri: 'photo.heic' }] } as never;

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function openHarbour() {
  const driver = sqliteDriver();
  const scope = await openTestScope({ driver });
  const details = { title: 'Sea', languageTag: 'en-GB', weekLabel: null };
  const listId = await createList(scope, details, [{ text: 'harbour', gradeLevel: 3 }]);
  const [{ id }] = await readWords(scope, listId);
  const { navigation } = await showScreens(scope.db, screens);
  act(() => navigation.navigate('WordEditor', { listId, wordId: id }));
  await screen.findByLabelText('Word');
  return {
    scope,
    id,
    sqlite: driver.sqlite,
    async save() {
      await press('Save');
      await screen.findByText('The list', {}, { timeout: 20_000 });
      return (await readWords(scope, listId))[0];
    },
    async file(key: string | null) {
      const { mimeType, bytes } = (await readMedia(scope.db, String(key)))!;
      return `${mimeType}: ${Buffer.from(bytes)}`;
    },
  };
}

test('records AAC in the recording mode, for 15 seconds at most, and then leaves that mode', async () => {
  const { save, file } = await openHarbour();
  await press('Record');
  await screen.findByText(/ s left$/);
  const word = await save();
  expect(phone.calls).toEqual(['recording mode', 'prepare', 'record 15 s', 'stop', 'playback mode']);
  expect(useAudioRecorder({} as never).prepareToRecordAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      extension: '.m4a',
      android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
      ios: expect.objectContaining({ outputFormat: 'aac ' }),
    }),
  );
  expect(await file(word.audioKey)).toBe('audio/mp4: a take');
});

test('a recorder that cannot start is freed for the next take', async () => {
  await openHarbour();
  jest.mocked(useAudioRecorder({} as never).record).mockImplementationOnce(() => {
    throw new Error('The microphone is in use');
  });
  await press('Record');
  await screen.findByText(/^Couldn't record/);
  expect(phone.calls).toEqual(['recording mode', 'prepare', 'stop', 'playback mode']);
});

test.each([
  ['Record', 'microphone'],
  ['Take photo', 'camera'],
])('%s with no permission points to Settings, and the word can still be saved', async (button, device) => {
  phone.permitted = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { save } = await openHarbour();
  await press(button);
  await screen.findByText(new RegExp(`^The ${device} is blocked`));
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await type('Notes', 'Still typing');
  expect(await save()).toMatchObject({ notes: 'Still typing', audioKey: null, imageKey: null });
});

test('a photo is stored as a small JPEG', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue(photo);
  const { save, file } = await openHarbour();
  await press('Take photo');
  await screen.findByLabelText('Picture for this word');
  expect(await file((await save()).imageKey)).toBe('image/jpeg: photo.heic as jpeg, 768x1024');
});

if (Platform.OS === 'android') {
  test('clip art keeps its transparency', async () => {
    jest
      .mocked(launchCameraAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri: 'boat.png' }] } as never);
    const { save, file } = await openHarbour();
    await press('Take photo');
    await screen.findByLabelText('Picture for this word');
    expect(await file((await save()).imageKey)).toBe('image/png: boat.png as png, 768x1024');
  });

  test('the text and the photo come back after the app was closed behind the camera', async () => {
    jest.mocked(launchCameraAsync).mockReturnValue(new Promise(() => undefined));
    const { scope, save, file } = await openHarbour();
    await type('Phrase', 'Boats rest here.');
    await press('Take photo');
    await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
    screen.unmount();

    jest.mocked(getPendingResultAsync).mockResolvedValue(photo);
    await showScreens(scope.db, screens);
    await screen.findByLabelText('Picture for this word');
    const word = await save();
    expect(word).toMatchObject({ text: 'harbour', phrase: 'Boats rest here.' });
    expect(await file(word.imageKey)).toContain('photo.heic');

    screen.unmount();
    const { navigation } = await showScreens(scope.db, screens);
    expect(navigation.getCurrentRoute()?.name).toBe('Lists');
  });
}

test('a save keeps what another device changed in the other fields meanwhile', async () => {
  const { scope, id, save } = await openHarbour();
  await type('Notes', 'From here');
  await act(() => updateWord(scope, id, { text: 'harbor', phrase: 'From there' }));
  expect(await save()).toMatchObject({ text: 'harbor', phrase: 'From there', notes: 'From here' });
});

test('a failed save says so and keeps everything for another try', async () => {
  const { sqlite, save } = await openHarbour();
  await type('Phrase', 'Boats rest here.');
  sqlite.pragma('query_only = ON');
  await press('Save');
  await screen.findByText(/^Couldn't save/);
  sqlite.pragma('query_only = OFF');
  expect(await save()).toMatchObject({ phrase: 'Boats rest here.' });
});

test('a take that is lost during a save is reported, and the word waits', async () => {
  const { save } = await openHarbour();
  jest.spyOn(useAudioRecorder({} as never), 'stop').mockRejectedValueOnce(new Error('Interrupted'));
  await type('Phrase', 'Boats rest here.');
  await press('Record');
  await screen.findByText(/ s left$/);
  await press('Save');
  await screen.findByText(/couldn't be kept/, {}, { timeout: 20_000 });
  expect(phone.calls.at(-1)).toBe('playback mode');
  expect(await save()).toMatchObject({ phrase: 'Boats rest here.', audioKey: null });
});

test('the text stays when another device deletes the word', async () => {
  const { scope, id } = await openHarbour();
  await type('Phrase', 'Boats rest here.');
  await act(() => deleteWords(scope, [id]));
  await press('Save');
  await screen.findByText('This word has been deleted');
  expect(screen.getByLabelText('Phrase')).toHaveDisplayValue('Boats rest here.');
});
