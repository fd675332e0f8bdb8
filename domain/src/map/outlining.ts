import {
  distanceToEdge,
  edgesOf,
  least,
  type Outline,
  type Point,
} from './geometry';

/** Corners fall on a 10 cm grid, so that straight sides are easy to tap. */
export const onGrid = ({ x, y }: Point): Point => ({
  x: Math.round(x * 10) / 10 || 0,
  y: Math.round(y * 10) / 10 || 0,
});

/** Adds a corner to a finished outline, on the side nearest to it. */
export function insertCorner(outline: Outline, corner: Point): Point[] {
  const edges = edgesOf(outline);
  const nearest = least(edges, edge => distanceToEdge(edge, corner));
  const after = nearest ? edges.indexOf(nearest) + 1 : 0;
  return [...outline.slice(0, after), corner, ...outline.slice(after)];
}
