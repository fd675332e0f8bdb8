import { useFontScale } from './useFontScale';

/** Whether text is so enlarged that what stood side by side should stack. */
export const useLargeText = (): boolean => useFontScale() > 1.3;
