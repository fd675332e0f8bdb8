import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { inkColor, type Ink } from '@/theme/palette';
import { usePalette } from '@/theme/styles';
import { textSize } from '@/theme/textSize';
import { typography, type TextVariant } from '@/theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Ink;
  /** Makes it a heading of this level. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
  bold?: boolean;
  center?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'main',
  heading,
  bold,
  center,
  style,
  ...rest
}: Props) {
  const color = inkColor(usePalette(), tone);
  const mostGrowth = rest.maxFontSizeMultiplier;
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        styles.text,
        variants[variant],
        !!mostGrowth && textSize(typography[variant], mostGrowth),
        { color },
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
});

const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typography).map(([name, style]) => [
      name,
      { ...style, ...textSize(style) },
    ])
  )
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
});
