/** The A to Z index. '#' holds every name that starts with anything else. */
export const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ#'];
