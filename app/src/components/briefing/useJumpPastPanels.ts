import { SECOND } from '@preflight/core/time';
import { useCallback, useRef, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import { space } from '@assets/tokens';

/** A screen reader or a mouse wheel scrolls without a drag, so a jump also ends by itself. */
const FOLLOW_FOR = 3 * SECOND;

/** Scrolls a briefing to its notices, and follows them while the page is still being drawn. */
export function useJumpPastPanels<Row>(list: RefObject<FlatList<Row> | null>) {
  const panelsHeight = useRef(0);
  const followUntil = useRef(0);

  function follow() {
    if (Date.now() < followUntil.current)
      list.current?.scrollToOffset({ offset: panelsHeight.current + space.m, animated: false });
  }

  return {
    follow,
    stopFollowing: useCallback(() => void (followUntil.current = 0), []),
    jump() {
      followUntil.current = Date.now() + FOLLOW_FOR;
      follow();
    },
    onPanelsLayout({ nativeEvent }: LayoutChangeEvent) {
      panelsHeight.current = nativeEvent.layout.height;
      follow();
    },
  };
}
