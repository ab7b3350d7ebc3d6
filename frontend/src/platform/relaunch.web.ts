/** SQLite's worker does not recover from a failed open. */
export function relaunch(): void {
  location.reload();
}
