/** In a browser, sharing text is copying it. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await navigator.clipboard.writeText(message);
  return 'copied';
}
