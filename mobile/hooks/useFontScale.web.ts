import { create } from 'zustand';
import { USUAL_FONT_SIZE } from '@/theme/textSize.web';

const measure = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  USUAL_FONT_SIZE;

const useScale = create(measure);

// Measuring makes the browser restyle, so no render does it. No event tells of
// a new font size: these two come with the return from the browser's settings.
for (const event of ['focus', 'resize'])
  addEventListener(event, () => useScale.setState(measure(), true));

/** react-native-web's own `fontScale` is always 1. */
export const useFontScale = (): number => useScale();
