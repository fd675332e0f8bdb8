/** A spot in the garden, in meters. */
export interface Point {
  x: number;
  y: number;
}
export type Outline = readonly Point[];

/** Far below what a grower can measure, and far above rounding error. */
const HAIR = 1e-6;

export const distance = (a: Point, b: Point): number =>
  Math.hypot(a.x - b.x, a.y - b.y);

export const edgesOf = (outline: Outline): [Point, Point][] =>
  outline.map((from, i) => [from, outline[(i + 1) % outline.length] ?? from]);

/** The item with the least measure; the first of equals. */
export function least<Item>(
  items: readonly Item[],
  measure: (item: Item) => number
): Item | undefined {
  let best: Item | undefined;
  let bestMeasure = Infinity;
  for (const item of items) {
    const value = measure(item);
    if (value < bestMeasure) [best, bestMeasure] = [item, value];
  }
  return best;
}

function nearestOnEdge([a, b]: [Point, Point], to: Point): Point {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const along = ((to.x - a.x) * dx + (to.y - a.y) * dy) / (dx * dx + dy * dy);
  if (along >= 1) return b;
  return along > 0 ? { x: a.x + along * dx, y: a.y + along * dy } : a;
}

export const distanceToEdge = (edge: [Point, Point], point: Point): number =>
  distance(nearestOnEdge(edge, point), point);

/** The outline itself counts as inside. */
export function isInside(outline: Outline, point: Point): boolean {
  let inside = false;
  for (const [a, b] of edgesOf(outline)) {
    if (distanceToEdge([a, b], point) <= HAIR) return true;
    if (a.y > point.y === b.y > point.y) continue;
    const x = a.x + ((point.y - a.y) / (b.y - a.y)) * (b.x - a.x);
    if (x > point.x) inside = !inside;
  }
  return inside;
}

/** The same point if it is inside, or else the nearest that is. */
export function nearestInside(outline: Outline, point: Point): Point {
  if (isInside(outline, point)) return point;
  const onEdges = edgesOf(outline).map(edge => nearestOnEdge(edge, point));
  return least(onEdges, each => distance(each, point)) ?? point;
}

export function boundsOf(points: Outline): { min: Point; max: Point } {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const { x, y } of points) {
    [min.x, min.y] = [Math.min(min.x, x), Math.min(min.y, y)];
    [max.x, max.y] = [Math.max(max.x, x), Math.max(max.y, y)];
  }
  return { min, max };
}

/** Twice the triangle's area, signed by the way it turns. */
const turn = (a: Point, b: Point, c: Point): number =>
  (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);

function edgesMeet([a, b]: [Point, Point], [c, d]: [Point, Point]): boolean {
  const parts = (one: number, other: number) =>
    one * other < 0 && Math.min(Math.abs(one), Math.abs(other)) > HAIR ** 2;
  return (
    (parts(turn(a, b, c), turn(a, b, d)) &&
      parts(turn(c, d, a), turn(c, d, b))) ||
    [a, b].some(end => distanceToEdge([c, d], end) <= HAIR) ||
    [c, d].some(end => distanceToEdge([a, b], end) <= HAIR)
  );
}

/** Why an outline cannot be a bed, in words. */
export function outlineFault(outline: Outline): string | undefined {
  // A corner given twice in a row, or again to close the shape, is one corner.
  const edges = edgesOf(outline).filter(([a, b]) => distance(a, b) > HAIR);
  const [first] = edges;
  if (!first || edges.length < 3) return 'A bed needs at least 3 points.';
  if (outline.every(point => Math.abs(turn(...first, point)) <= HAIR)) {
    return 'These points lie on one line, so the bed has no area.';
  }
  const crosses = edges.some((edge, i) =>
    edges
      .slice(i + 2, i === 0 ? -1 : undefined)
      .some(other => edgesMeet(edge, other))
  );
  return crosses ? 'The outline of a bed cannot cross itself.' : undefined;
}
