/** Where stock lies when nobody said where. */
export const NO_PLACE = '';

/** "Box 3" and " box  3" are one place. "Box 3" and "Box-3" are two. */
export const placeKey = (place: string): string =>
  place.normalize().trim().replace(/\s+/g, ' ').toLowerCase();

/** Makes a function that gives each place the first spelling it was asked. */
export function firstSpellings(): (place: string) => string {
  const spellings = new Map<string, string>();
  return place => {
    const key = placeKey(place);
    const spelling = spellings.get(key) ?? place.trim();
    spellings.set(key, spelling);
    return spelling;
  };
}
