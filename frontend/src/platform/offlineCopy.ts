/** An installed app already has all of its files. */
export function keepOfflineCopy(): void {}
