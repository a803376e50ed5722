import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import type { WordValues } from './wordForm';

export type WordDraft = { ownerId: string; listId: string; wordId?: string; values: WordValues };

const KEY = 'wordDraft';
let reopened: WordDraft | undefined;

/** Android may close the app to make room for the camera, so the form is written down while `work` runs. */
export async function keepingDraft<Result>(draft: WordDraft, work: () => Promise<Result>): Promise<Result> {
  if (Platform.OS !== 'android') return work();
  await AsyncStorage.setItem(KEY, JSON.stringify(draft));
  return work().finally(() => AsyncStorage.removeItem(KEY));
}

/** For the first screen: goes back to the Word Editor if Android closed the app during `keepingDraft`. */
export function useReopenWordDraft(): void {
  const navigation = useNavigation();
  const ownerId = useAppSelector((state) => state.session.ownerId);
  useEffect(() => {
    async function reopen(): Promise<void> {
      const draft: WordDraft | null = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null');
      if (draft?.ownerId !== ownerId) return;
      await AsyncStorage.removeItem(KEY);
      reopened = draft;
      navigation.navigate('WordEditor', { listId: draft.listId, wordId: draft.wordId });
    }
    // A draft that cannot be read must not keep the app from opening.
    if (Platform.OS === 'android') reopen().catch(() => undefined);
  }, [navigation, ownerId]);
}

/** Hands the draft, once, to the editor that was reopened for it. */
export function takeReopenedDraft(listId: string, wordId: string | undefined): WordValues | undefined {
  const draft = reopened;
  reopened = undefined;
  return draft?.listId === listId && draft.wordId === wordId ? draft.values : undefined;
}
