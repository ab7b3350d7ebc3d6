/** The first letters of the first and last word. */
export function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([first = '']) => first);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}
