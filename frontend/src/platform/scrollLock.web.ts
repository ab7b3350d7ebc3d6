/** A browser takes any touch that heads along a scroller, even in the middle of a drag, unless its moves are cancelled. */
export function lockScrollingWhile(locked: () => boolean): () => void {
  const hold = (event: TouchEvent): void => {
    if (!event.cancelable || !locked()) return;
    event.preventDefault();
    // Gestures read pointer events, so React would only search the tree for a listener on every frame.
    event.stopPropagation();
  };
  window.addEventListener('touchmove', hold, { passive: false, capture: true });
  return () => window.removeEventListener('touchmove', hold, { capture: true });
}
