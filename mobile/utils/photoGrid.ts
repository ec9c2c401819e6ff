export interface Slot {
  left: number;
  top: number;
  width: number;
  height: number;
}

const GAP = 10;
const CELLS_PER_SIDE = 3;

// The first photo covers four cells. The others follow it down the right edge, then along the bottom row.
const SLOT_CELLS = [
  { column: 0, row: 0, span: 2 },
  { column: 2, row: 0, span: 1 },
  { column: 2, row: 1, span: 1 },
  { column: 0, row: 2, span: 1 },
  { column: 1, row: 2, span: 1 },
  { column: 2, row: 2, span: 1 },
];

export function computeSlots(gridSize: { width: number; height: number }): Slot[] {
  const columnStride = (gridSize.width + GAP) / CELLS_PER_SIDE;
  const rowStride = (gridSize.height + GAP) / CELLS_PER_SIDE;
  return SLOT_CELLS.map(({ column, row, span }) => ({
    left: column * columnStride,
    top: row * rowStride,
    width: span * columnStride - GAP,
    height: span * rowStride - GAP,
  }));
}

/** Returns -1 if the point is outside every slot. */
export const findSlotIndex = (slots: Slot[], x: number, y: number): number =>
  slots.findIndex(
    ({ left, top, width, height }) => x >= left && x <= left + width && y >= top && y <= top + height,
  );

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}
