import { START_TYPES } from '@dahlia/domain/records/catalogue';
import type { FieldsOf } from '@dahlia/domain/records/record';
import { t } from 'i18next';

type Start = Pick<FieldsOf<'seasonRecord'>, 'startCount' | 'startType'>;

/** "3 tubers", or "Tuber" when no count was recorded. */
export const describeStart = ({ startCount, startType }: Start): string =>
  startCount === null
    ? t(`starts.types.${startType}`)
    : t(`starts.counts.${startType}`, { count: startCount });

export const startTypeChoices = () =>
  START_TYPES.map(value => ({ value, label: t(`starts.types.${value}`) }));
