import type { CrossSummary } from '@dahlia/domain/breeding/crosses';

export const crossOptions = (crosses: readonly CrossSummary[]) =>
  crosses.map(({ id, name, cross }) => ({
    value: id,
    label: `${name} (${cross.fields.year})`,
  }));
