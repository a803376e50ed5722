import { useState } from 'react';

export type Slots = {
  /** What is in each slot. */
  texts: (string | null)[];
  /** Which tile is in each slot. */
  used: (number | null)[];
  /** Puts a tile in the first empty slot, or in the last if all are full. A tile that is in use comes back. */
  toggle(tile: number): void;
  empty(slot: number): void;
};

export function useSlots(tiles: readonly string[], count: number): Slots {
  const [used, setUsed] = useState<Slots['used']>(() => Array(count).fill(null));
  const put = (slot: number, tile: number | null): void =>
    setUsed(used.map((other, at) => (at === slot ? tile : other)));
  return {
    used,
    texts: used.map((tile) => tiles[tile ?? -1] ?? null),
    toggle(tile) {
      if (used.includes(tile)) put(used.indexOf(tile), null);
      else put(used.includes(null) ? used.indexOf(null) : count - 1, tile);
    },
    empty: (slot) => put(slot, null),
  };
}
