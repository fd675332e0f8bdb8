import type { MapFlower } from '@dahlia/domain/map/flowers';
import type { Outline, Point } from '@dahlia/domain/map/geometry';
import {
  gridStep,
  toGarden,
  type Size,
  type Viewport,
} from '@dahlia/domain/map/viewport';
import type { Bed } from '@dahlia/domain/records/record';
import { Canvas, Group, Path, Points } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { usePalette } from '@/theme/styles';
import { dotsByColor, dotWidth } from './flowerDots';

interface Props {
  view: Viewport;
  size: Size;
  beds: readonly Bed[];
  flowers: readonly MapFlower[];
  /** The outline being drawn. */
  corners?: Outline;
}

const pathOf = (outline: Outline) =>
  `M${outline.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;

function gridPath(view: Viewport, { width, height }: Size): string {
  const step = gridStep(view);
  const from = toGarden(view, { x: 0, y: 0 });
  const to = toGarden(view, { x: width, y: height });
  let path = '';
  for (let x = Math.floor(from.x / step) * step; x < to.x; x += step) {
    path += `M${x} ${from.y}V${to.y}`;
  }
  for (let y = Math.floor(from.y / step) * step; y < to.y; y += step) {
    path += `M${from.x} ${y}H${to.x}`;
  }
  return path;
}

/** The grid, beds and flowers, drawn in meters. */
function MapCanvas({ view, size, beds, flowers, corners = [] }: Props) {
  const palette = usePalette();
  const groups = useMemo(() => dotsByColor(flowers), [flowers]);
  const spots = useMemo(() => groups.flatMap(each => each.points), [groups]);
  const { x, y, scale } = view;
  const fill = (outline: Outline, color: string) => (
    <Path path={pathOf(outline)} color={color} />
  );
  const line = (path: string, color: string, width: number) => (
    <Path
      path={path}
      color={color}
      style="stroke"
      strokeJoin="round"
      strokeWidth={width / scale}
    />
  );
  const dots = (points: readonly Point[], color: string, width: number) => (
    <Points
      mode="points"
      points={[...points]}
      color={color}
      style="stroke"
      strokeCap="round"
      strokeWidth={width / scale}
    />
  );

  return (
    <Canvas style={size}>
      <Group transform={[{ translateX: x }, { translateY: y }, { scale }]}>
        {beds.map(({ id, fields }) => (
          <Group key={id}>{fill(fields.points, palette.tones.good.tint)}</Group>
        ))}
        {corners.length > 2 && fill(corners, palette.tones.action.tint)}
        <Group opacity={0.22}>
          {line(gridPath(view, size), palette.fieldBorder, 1)}
        </Group>
        {beds.map(({ id, fields }) => (
          <Group key={id}>
            {line(pathOf(fields.points), palette.tones.good.text, 1.5)}
          </Group>
        ))}
        {spots.length > 0 &&
          dots(spots, palette.fieldBorder, dotWidth(view) + 2)}
        {groups.map(({ color, points }, index) => (
          <Group key={index}>{dots(points, color, dotWidth(view))}</Group>
        ))}
        {corners.length > 0 && (
          <>
            {line(pathOf(corners), palette.action, 2)}
            {dots(corners, palette.action, 18)}
            {dots(corners, palette.card, 10)}
          </>
        )}
      </Group>
    </Canvas>
  );
}

export default memo(MapCanvas);
