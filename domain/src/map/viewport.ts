import { boundsOf, type Outline, type Point } from './geometry';

export interface Size {
  width: number;
  height: number;
}

/** Where the garden's origin is on the screen, and how long a meter is. */
export interface Viewport extends Point {
  scale: number;
}

const MARGIN = 48;
const SCALES = { least: 0.5, mostFitted: 120, most: 400 };
/** What a garden with no beds shows. */
const FIRST_PLOT = [
  { x: 1, y: 1 },
  { x: 9, y: 9 },
];

const limited = (scale: number, most: number) =>
  Math.max(SCALES.least, Math.min(most, scale));

export const toScreen = (view: Viewport, { x, y }: Point): Point => ({
  x: view.x + x * view.scale,
  y: view.y + y * view.scale,
});

export const toGarden = (view: Viewport, { x, y }: Point): Point => ({
  x: (x - view.x) / view.scale,
  y: (y - view.y) / view.scale,
});

/** The view that shows all these points. */
export function fitted(points: Outline, { width, height }: Size): Viewport {
  const { min, max } = boundsOf(points.length > 0 ? points : FIRST_PLOT);
  const scale = limited(
    Math.min(
      (width - 2 * MARGIN) / (max.x - min.x),
      (height - 2 * MARGIN) / (max.y - min.y)
    ),
    SCALES.mostFitted
  );
  return {
    x: (width - (min.x + max.x) * scale) / 2,
    y: (height - (min.y + max.y) * scale) / 2,
    scale,
  };
}

/** Zooms by a factor, and brings what was under `from` to `to`. */
export function movedView(
  view: Viewport,
  from: Point,
  to: Point,
  factor = 1
): Viewport {
  const scale = limited(view.scale * factor, SCALES.most);
  const held = toGarden(view, from);
  return { x: to.x - held.x * scale, y: to.y - held.y * scale, scale };
}

/** The side of a grid square in meters: 1, until that is too fine to see. */
export const gridStep = ({ scale }: Viewport): number =>
  [1, 5, 10].find(step => step * scale >= 12) ?? 50;
