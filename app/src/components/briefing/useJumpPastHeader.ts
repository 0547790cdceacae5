import { SECOND } from '@preflight/core/time';
import { useCallback, useRef, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import { space } from '@assets/tokens';

/** A screen reader or a mouse wheel scrolls without a drag, so a jump also ends by itself. */
const FOLLOW_FOR = 3 * SECOND;

/** Scrolls a list to its first row, and follows that row while the page is still being drawn. */
export function useJumpPastHeader<Row>(list: RefObject<FlatList<Row> | null>) {
  const headerHeight = useRef(0);
  const followUntil = useRef(0);

  function follow() {
    if (Date.now() < followUntil.current)
      list.current?.scrollToOffset({ offset: headerHeight.current + space.m, animated: false });
  }

  return {
    follow,
    stopFollowing: useCallback(() => void (followUntil.current = 0), []),
    jump() {
      followUntil.current = Date.now() + FOLLOW_FOR;
      follow();
    },
    onHeaderLayout({ nativeEvent }: LayoutChangeEvent) {
      headerHeight.current = nativeEvent.layout.height;
      follow();
    },
  };
}
