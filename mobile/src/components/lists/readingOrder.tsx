import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

export type ReadingOrderOf = <Item>(
  list: RefObject<FlashListRef<Item> | null>,
) => Pick<FlashListProps<Item>, 'CellRendererComponent' | 'onCommitLayoutEffect'>;

/** A phone's screen reader follows the rows' places on the screen, so it needs no help. */
export const readingOrderOf: ReadingOrderOf = () => ({});
