import type { Point } from '@hoops/core/court/diagram.ts';

/** A browser takes any touch that heads along a scroller, even in the middle of a drag, unless its moves are cancelled. */
export function lockScrollingWhile(locked: (finger: Point) => boolean): () => void {
  const hold = (event: TouchEvent): void => {
    const { clientX: x, clientY: y } = event.changedTouches[0]!;
    if (!event.cancelable || !locked({ x, y })) return;
    event.preventDefault();
    // Gestures read pointer events, so React would only search the tree for a listener on every frame.
    event.stopPropagation();
  };
  window.addEventListener('touchmove', hold, { passive: false, capture: true });
  return () => window.removeEventListener('touchmove', hold, { capture: true });
}
