import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { size } from '../theme';

/** The stops just before stay in view, to show that there are more. */
const LEAD_IN = 2.5 * size.touch;

/** Where a view was first laid out. Later moves are ignored, so that a refresh never scrolls. */
function useFirstTop() {
  const [top, setTop] = useState<number>();
  return [
    top,
    ({ nativeEvent }: LayoutChangeEvent) => setTop((known) => known ?? nativeEvent.layout.y),
  ] as const;
}

/** Scrolls to one stop of a list, once both have been laid out. */
export function useScrollToStop() {
  const scrollRef = useRef<ScrollView>(null);
  const [listTop, onListLayout] = useFirstTop();
  const [stopTop, onStopLayout] = useFirstTop();
  useEffect(() => {
    if (listTop === undefined || stopTop === undefined || stopTop < 2 * LEAD_IN) return;
    scrollRef.current?.scrollTo({ y: listTop + stopTop - LEAD_IN, animated: false });
  }, [listTop, stopTop]);
  return { scrollRef, onListLayout, onStopLayout };
}
