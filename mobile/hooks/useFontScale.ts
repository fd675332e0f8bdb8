import { useWindowDimensions } from 'react-native';

/** How much the reader has enlarged text: 2 at 200%. */
export const useFontScale = (): number => useWindowDimensions().fontScale;
