/** The page's own background stands in for a splash screen. */
export function hideSplash(): void {}
