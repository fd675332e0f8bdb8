import { outlineFault } from '../map/geometry';
import { refuse, type Rule } from './rule';

export const checkBed: Rule<'bed'> = ({ fields, changed }) => {
  const fault = changed('points') && outlineFault(fields.points);
  if (fault) refuse('points', fault);
};

export const checkPlacement: Rule<'placement'> = ({ fields }) => {
  if (!fields.plantId && !fields.seedlingId && !fields.varietyId) {
    refuse('varietyId', 'Choose a variety or a plant to place.');
  }
};
