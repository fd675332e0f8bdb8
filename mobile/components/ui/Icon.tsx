import { memo } from 'react';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import type { IconName } from '@/theme/icons';
import { inkColor, type Ink } from '@/theme/palette';
import { usePalette } from '@/theme/styles';
import { Glyph } from './Glyph';

export type { IconName };

interface Props {
  name: IconName;
  size?: number;
  tone?: Ink;
  /** A palette color, where no tone fits. */
  color?: string;
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'second',
  color,
}: Props) {
  const palette = usePalette();
  const isDrawn = useAfterFirstFrame();
  return (
    <Glyph
      name={isDrawn ? name : undefined}
      size={size}
      color={color ?? inkColor(palette, tone)}
    />
  );
});
