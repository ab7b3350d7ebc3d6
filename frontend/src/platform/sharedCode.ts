/** A phone's bundle is one file, so there is nothing to fetch. */
export async function loadSharedCode(): Promise<void> {}
