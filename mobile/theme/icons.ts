import Ionicons from '@expo/vector-icons/Ionicons';

/** Imported by name, so that the icon font's code runs only when first used. */
export const IconFont = Ionicons;

export type IconName = keyof typeof Ionicons.glyphMap;
