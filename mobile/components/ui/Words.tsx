import type { ComponentType } from 'react';
import { Text, type AccessibilityProps, type TextProps } from 'react-native';

export type WordsProps = AccessibilityProps &
  Pick<
    TextProps,
    'children' | 'style' | 'testID' | 'numberOfLines' | 'maxFontSizeMultiplier'
  >;

/** The platform's text, as far as `Text` uses it. */
export const Words: ComponentType<WordsProps> = Text;
