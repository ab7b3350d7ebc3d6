/** The page's own ground stands in for the splash screen, and the app covers it. */
export function holdSplash(): void {}

export function hideSplash(): void {}
