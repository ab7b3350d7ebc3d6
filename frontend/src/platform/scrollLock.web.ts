/** A browser takes any touch that heads along a scroller, even in the middle of a drag, unless its moves are cancelled. */
export function lockScrollingWhile(locked: () => boolean): () => void {
  const hold = (event: TouchEvent): void => {
    if (event.cancelable && locked()) event.preventDefault();
  };
  document.addEventListener('touchmove', hold, { passive: false });
  return () => document.removeEventListener('touchmove', hold);
}
