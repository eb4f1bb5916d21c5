import { useMemo, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

const RETRY_DELAY_MS = 100;

export interface ListScroll<Item> {
  listProps: Pick<FlatListProps<Item>, 'onScrollToIndexFailed'> & {
    ref: RefObject<FlatList<Item> | null>;
  };
  /** Does nothing when no item has `index`. */
  scrollToIndex(index: number): void;
}

/** Scrolls a FlatList whose items differ in height to an item that may not be rendered yet. */
export function useListScroll<Item>(): ListScroll<Item> {
  const ref = useRef<FlatList<Item>>(null);
  return useMemo(() => {
    const scrollToIndex = (index: number): void => {
      if (ref.current?.props.data?.[index]) {
        ref.current.scrollToIndex({ index, animated: false });
      }
    };
    return {
      scrollToIndex,
      listProps: {
        ref,
        onScrollToIndexFailed: ({ index, averageItemLength }) => {
          // Scrolling towards the item renders and measures more items.
          ref.current?.scrollToOffset({
            offset: index * averageItemLength,
            animated: false,
          });
          setTimeout(() => scrollToIndex(index), RETRY_DELAY_MS);
        },
      },
    };
  }, []);
}
