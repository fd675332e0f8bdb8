/** A phone's bundle is whole. */
export const loadSharedScript = async (): Promise<void> => undefined;
