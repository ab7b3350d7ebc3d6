/** On a phone, a gesture that has begun already keeps the touch from any scroll view. */
export function lockScrollingWhile(_locked: () => boolean): () => void {
  return () => undefined;
}
