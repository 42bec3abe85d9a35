import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

export type ReadingOrder<Item> = Pick<FlashListProps<Item>, 'CellRendererComponent' | 'onCommitLayoutEffect'>;

/** A phone's screen reader follows the rows' places on the screen, so it needs no help. */
export const readingOrderOf = <Item,>(
  _list: RefObject<FlashListRef<Item> | null>,
): ReadingOrder<Item> => ({});
