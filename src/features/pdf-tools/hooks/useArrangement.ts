import { useState } from 'react';

import type { Identified } from '../arrangement';

export interface Arrangement<Item> {
  items: Item[];
  /** Only ids of `items`. */
  selectedIds: Set<string>;
  canUndo: boolean;
  /** Each call is one step for `undo`. */
  changeItems(change: (items: Item[]) => Item[]): void;
  undo(): void;
  toggleItem(id: string): void;
  setSelectedIds(ids: Set<string>): void;
}

export function useArrangement<Item extends Identified>(
  createItems: () => Item[],
): Arrangement<Item> {
  const [history, setHistory] = useState(() => [createItems()]);
  const [markedIds, setSelectedIds] = useState(new Set<string>());
  const items = history[history.length - 1];
  const selectedIds = new Set(items.map(({ id }) => id).filter((id) => markedIds.has(id)));
  return {
    items,
    selectedIds,
    canUndo: history.length > 1,
    changeItems: (change) => setHistory((steps) => [...steps, change(steps[steps.length - 1])]),
    undo: () => setHistory((steps) => steps.slice(0, Math.max(1, steps.length - 1))),
    toggleItem(id) {
      const ids = new Set(selectedIds);
      if (!ids.delete(id)) ids.add(id);
      setSelectedIds(ids);
    },
    setSelectedIds,
  };
}
