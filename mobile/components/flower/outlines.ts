export type Point = readonly [x: number, y: number];

/** Flowers are laid out in a unit circle, and drawn in whole 1/800ths of it. */
export const RADIUS = 800;

/** Steps along a petal, from base (0) to tip (1), with its half-width there. */
export type Profile = readonly (readonly [along: number, across: number])[];

/** Where a point of a petal's profile falls in the flower. */
export type Placement = (along: number, across: number) => Point;

const text = ([x, y]: Point) =>
  `${Math.round(x * RADIUS)} ${Math.round(y * RADIUS)}`;

export const polar = (radius: number, angle: number): Point => [
  radius * Math.sin(angle),
  -radius * Math.cos(angle),
];

/** A fixed number from -1 to 1 for each input, so that no petal is a copy. */
export const wobble = (n: number): number =>
  (Math.sin(n * 127.1) * 43758.5453) % 1;

export const times = <T>(count: number, make: (at: number) => T): T[] =>
  Array.from({ length: count }, (_, at) => make(at));

/** Rounds off every corner on the way to the last point. */
function curveThrough(points: Point[]): string {
  return points
    .slice(0, -1)
    .map((corner, at) => {
      const next = points[at + 1] ?? corner;
      const end: Point =
        at === points.length - 2
          ? next
          : [(corner[0] + next[0]) / 2, (corner[1] + next[1]) / 2];
      return at === 0 ? `Q${text(corner)} ${text(end)}` : `T${text(end)}`;
    })
    .join('');
}

/** A closed shape, mirrored about its midrib and pointed at both ends. */
export function blade(place: Placement, profile: Profile): string {
  const [base, tip] = [place(0, 0), place(1, 0)];
  const side = (sign: number) =>
    profile.map(([along, across]) => place(along, sign * across));
  const up = curveThrough([...side(1), tip]);
  const down = curveThrough([...side(-1).reverse(), base]);
  return `M${text(base)}${up}${down}Z`;
}

/** A line out and back, which a path strokes but cannot fill. */
export const line = (from: Point, via: Point, to: Point): string =>
  `M${text(from)}Q${text(via)} ${text(to)}Q${text(via)} ${text(from)}`;

export function dot([x, y]: Point, radius: number): string {
  const r = Math.round(radius * RADIUS);
  const half = `a${r} ${r} 0 0 0`;
  return `M${text([x - radius, y])}${half} ${2 * r} 0${half} ${-2 * r} 0Z`;
}

/** A part of a petal, to be drawn like a whole one. */
export const within =
  (place: Placement, from: number, to: number, width = 1, shift = 0) =>
  (along: number, across: number): Point =>
    place(from + along * (to - from), shift + across * width);

/** A straight or bowed axis from `base`, for a leaf or a petal seen side on. */
export const axis =
  (base: Point, angle: number, length: number, width: number, bow = 0) =>
  (along: number, across: number): Point => {
    const out = polar(along * length, angle);
    const side = polar(across * width + bow * along ** 2, angle + Math.PI / 2);
    return [base[0] + out[0] + side[0], base[1] + out[1] + side[1]];
  };
