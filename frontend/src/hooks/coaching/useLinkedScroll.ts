import { useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

/** A follower reports its own moves late. For this long they are taken as echoes, or they would stop a fling. */
const ECHO_MS = 200;

interface Linked {
  ref: RefObject<ScrollView | null>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollEventThrottle: number;
}

/** Props for two horizontal scroll views that move as one, whichever is dragged. */
export function useLinkedScroll(): [Linked, Linked] {
  const first = useRef<ScrollView>(null);
  const second = useRef<ScrollView>(null);
  const lead = useRef({ view: first, at: 0 });

  function follow(own: typeof first, other: typeof first, x: number): void {
    if (lead.current.view !== own && Date.now() - lead.current.at < ECHO_MS) return;
    lead.current = { view: own, at: Date.now() };
    other.current?.scrollTo({ x, animated: false });
  }

  return [
    {
      ref: first,
      scrollEventThrottle: 1,
      onScroll: (event) => follow(first, second, event.nativeEvent.contentOffset.x),
    },
    {
      ref: second,
      scrollEventThrottle: 1,
      onScroll: (event) => follow(second, first, event.nativeEvent.contentOffset.x),
    },
  ];
}
