import type { ParentRef } from '@dahlia/domain/breeding/parents';
import type { Route } from './route';

const inGarden = { tab: 'Garden', needsAccount: true } as const;

export const Crosses: Route = {
  ...inGarden,
  path: 'crosses',
  load: () => import('@/app/screens/breeding/CrossesScreen'),
};

export const Cross: Route<{ crossId: string }> = {
  ...inGarden,
  path: 'crosses/:crossId',
  load: () => import('@/app/screens/breeding/CrossScreen'),
};

/** Takes a cross to edit, or the seed parent of a new one, or nothing. */
export const CrossEditor: Route<
  ({ crossId?: string } & Partial<ParentRef>) | undefined
> = {
  ...inGarden,
  path: 'cross-editor',
  load: () => import('@/app/screens/breeding/CrossEditorScreen'),
};

export const Seedlings: Route<{ year: number }> = {
  ...inGarden,
  path: 'seedlings-of/:year',
  parse: { year: Number },
  load: () => import('@/app/screens/breeding/SeedlingsScreen'),
};

export const Seedling: Route<{ seedlingId: string }> = {
  ...inGarden,
  path: 'seedlings/:seedlingId',
  load: () => import('@/app/screens/breeding/SeedlingScreen'),
};

export const NewSeedling: Route = {
  ...inGarden,
  path: 'new-seedling',
  load: () => import('@/app/screens/breeding/NewSeedlingScreen'),
};

export const JudgingWalk: Route = {
  ...inGarden,
  path: 'judging',
  load: () => import('@/app/screens/breeding/JudgingWalkScreen'),
};

export const Pedigree: Route<
  ParentRef & { show?: 'ancestors' | 'descendants' }
> = {
  ...inGarden,
  path: 'pedigree/:kind/:id',
  load: () => import('@/app/screens/breeding/PedigreeScreen'),
};

export const BestParents: Route = {
  ...inGarden,
  path: 'parents',
  load: () => import('@/app/screens/breeding/BestParentsScreen'),
};
