/** A phone has the screen's keypad alone. See the web's twin. */
export const onTypedKey =
  (_handle: (key: string) => boolean): (() => void) =>
  () =>
    undefined;
