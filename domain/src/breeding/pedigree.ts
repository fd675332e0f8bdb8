import type { Cross } from '../records/record';
import { find, type Garden } from '../records/view';
import { latestCrossFirst } from './crosses';
import { crossesOf, parentNames, parentsOf, type Parent } from './parents';
import { broodOf, type SeedlingSummary } from './seedlingSummaries';

const GENERATIONS_DRAWN = 4;

/** Midway down a full tree, the root would start off a phone's screen. */
const LOWEST_ROOT_ROW = 4;

export const crossBehind = (garden: Garden, { seedling }: Parent) =>
  find(garden, 'cross', seedling?.seedling.fields.crossId);

export interface PedigreeNode {
  /** The way here from the root: "sp" is the seed parent's pollen parent. */
  path: string;
  name: string;
  /** Unset where nobody knows: open pollination, or bought seed. */
  parent?: Parent;
  /** Its place down the page. A child stands midway between its parents. */
  row: number;
  /** The row of the child that it is a parent of. */
  childRow?: number;
  /** It has ancestors beyond the generations drawn. */
  goesOn: boolean;
}

/** The tree behind one dahlia. An ancestor shows in every place it holds. */
export function ancestorsOf(
  garden: Garden,
  root: Parent,
  generations = GENERATIONS_DRAWN
): PedigreeNode[] {
  const nodes: PedigreeNode[] = [];
  let rows = 0;

  function place(path: string, name: string, parent?: Parent): PedigreeNode {
    const cross = parent && crossBehind(garden, parent);
    const goesOn = cross !== undefined && path.length === generations;
    const node: PedigreeNode = { path, name, parent, goesOn, row: 0 };
    nodes.push(node);
    if (!cross || goesOn) return Object.assign(node, { row: rows++ });

    const { seed, pollen } = parentsOf(garden, cross);
    const names = parentNames(garden, cross);
    const first = place(`${path}s`, names.seed, seed);
    const last = seed ? place(`${path}p`, names.pollen, pollen) : first;
    const midway = (first.row + last.row) / 2;
    node.row = path ? midway : Math.min(midway, LOWEST_ROOT_ROW);
    first.childRow = last.childRow = node.row;
    return node;
  }

  place('', root.name, root);
  return nodes;
}

export type DescendantRow = { path: string; depth: number; isOpen: boolean } & (
  { cross: Cross; count: number } | { seedling: SeedlingSummary; count: number }
);

/**
 * Crosses, their seedlings, and theirs in turn, as rows. Only the paths that
 * are open are followed, so the cost is that of what is shown.
 */
export function descendantsOf(
  garden: Garden,
  identity: string,
  isOpen: (path: string, depth: number) => boolean
): DescendantRow[] {
  const rows: DescendantRow[] = [];
  function list(crosses: Cross[], above: string, depth: number): void {
    for (const cross of crosses.sort(latestCrossFirst)) {
      const path = `${above}/${cross.id}`;
      const brood = broodOf(garden, cross.id);
      const open = isOpen(path, depth);
      rows.push({ path, depth, isOpen: open, cross, count: brood.length });
      for (const seedling of open ? brood : []) {
        const own = crossesOf(garden, seedling.id);
        const row = { path: `${path}/${seedling.id}`, depth: depth + 1 };
        const follows = isOpen(row.path, row.depth);
        rows.push({ ...row, isOpen: follows, seedling, count: own.length });
        if (follows) list(own, row.path, depth + 2);
      }
    }
  }
  list(crossesOf(garden, identity), '', 0);
  return rows;
}
