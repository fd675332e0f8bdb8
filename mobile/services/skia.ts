/** Skia is part of the phone app, so there is nothing to load. */
export async function loadSkia(): Promise<void> {}
