/** Keeps the app's own files on the device, so that it opens with no network. A phone already holds them. */
export async function keepAppOffline(): Promise<void> {}

/** Switches to a newer version of the app, if one has been fetched. A phone's store does this instead. */
export async function applyFetchedUpdate(): Promise<void> {}
