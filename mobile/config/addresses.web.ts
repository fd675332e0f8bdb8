/** The web app calls the server that it came from. */
export const DEFAULT_SERVER_URL = '';

/** A page's own path is its link. */
export const LINK_PREFIXES: string[] = [];
