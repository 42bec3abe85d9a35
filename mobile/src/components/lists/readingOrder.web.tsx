import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { ReadingOrderOf } from './readingOrder';

function Cell({ index, ...view }: ViewProps & { index: number }): ReactElement {
  return <View {...view} {...{ dataSet: { row: index } }} />;
}

function sortCells(scroller: HTMLElement): void {
  const cells = [...scroller.querySelectorAll<HTMLElement>('[data-row]')];
  const sorted = cells.toSorted((a, b) => Number(a.dataset.row) - Number(b.dataset.row));
  if (sorted.every((cell, at) => cell === cells[at])) return;
  // A moved element loses the focus and a press in progress, so the others move round that one.
  const held = Math.max(
    0,
    sorted.findIndex((cell) => cell.matches(':focus-within')),
  );
  sorted[held]?.before(...sorted.slice(0, held));
  sorted[held]?.after(...sorted.slice(held + 1));
}

/** FlashList recycles rows in any order, but a browser's keyboard and screen reader follow the document's. */
export const readingOrderOf: ReadingOrderOf = (list) => ({
  CellRendererComponent: Cell,
  onCommitLayoutEffect: () => void (list.current && sortCells(list.current.getScrollableNode())),
});
