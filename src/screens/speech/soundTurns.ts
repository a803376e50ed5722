import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { enterPlaybackMode } from '../../lib/audioMode';
import { stopSpeaking } from '../../lib/speech';

/** Makes a sound, and must make no more once `signal` is aborted. */
type Sound = (signal: AbortSignal) => Promise<unknown>;

export type SoundTurns = {
  /** Cuts whatever the app is saying and starts this. Resolves, never rejecting, when `sound` has. */
  play(sound: Sound): Promise<void>;
  /** Cuts this component's own sound, and leaves another's alone. */
  stop(): void;
};

let current: { owner: SoundTurns; turn: AbortController } | undefined;

/** Cuts whatever the app is saying. */
export function silence(): void {
  if (!current) return;
  current.turn.abort();
  current = undefined;
  void stopSpeaking();
}

async function takeTurn(owner: SoundTurns, sound: Sound): Promise<void> {
  silence();
  const turn = new AbortController();
  current = { owner, turn };
  // A task of its own keeps the engine's work out of the key press that asked for it.
  await new Promise((resolve) => setTimeout(resolve));
  if (!turn.signal.aborted) await enterPlaybackMode();
  // A sound that fails is only silence: the user can ask for it again.
  if (!turn.signal.aborted) await sound(turn.signal).catch(() => undefined);
}

/** The app makes one sound at a time, and only for the screen in view. The result never changes. */
export function useSoundTurns(): SoundTurns {
  const navigation = useNavigation();
  const turns = useMemo(() => {
    const owner: SoundTurns = {
      play: async (sound) => (navigation.isFocused() ? takeTurn(owner, sound) : undefined),
      stop() {
        if (current?.owner === owner) silence();
      },
    };
    return owner;
  }, [navigation]);
  useEffect(() => navigation.addListener('blur', turns.stop), [navigation, turns]);
  useEffect(() => turns.stop, [turns]);
  return turns;
}
