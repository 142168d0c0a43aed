/** Edits of an ordered list of pages or images. None changes its input. */

export interface Identified {
  id: string;
}

export type MoveStep = -1 | 1;

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const moved = items.filter((_, index) => index !== fromIndex);
  moved.splice(toIndex, 0, items[fromIndex]);
  return moved;
}

/** Moves each selected item past one unselected neighbor. An item at the end stays there. */
export function shiftItems<Item extends Identified>(
  items: Item[],
  selectedIds: Set<string>,
  step: MoveStep,
): Item[] {
  if (step === 1) return shiftItems([...items].reverse(), selectedIds, -1).reverse();
  const shifted = [...items];
  for (let index = 1; index < shifted.length; index++) {
    const [previous, item] = [shifted[index - 1], shifted[index]];
    if (selectedIds.has(item.id) && !selectedIds.has(previous.id)) {
      shifted.splice(index - 1, 2, item, previous);
    }
  }
  return shifted;
}

export function canShiftItems(
  items: Identified[],
  selectedIds: Set<string>,
  step: MoveStep,
): boolean {
  return shiftItems(items, selectedIds, step).some((item, index) => item !== items[index]);
}
