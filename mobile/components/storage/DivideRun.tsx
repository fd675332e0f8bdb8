import {
  divideChange,
  divideRows,
  type DivideRow,
} from '@dahlia/domain/storage/dividing';
import { t } from 'i18next';
import { useMemo } from 'react';
import { NothingHere } from '@/components/ui/NothingHere';
import { useCountRun } from '@/hooks/useCountRun';
import { usePlants } from '@/hooks/usePlants';
import { useToday } from '@/hooks/useToday';
import { describeCount, describePlace, dotted } from '@/locales/describeStock';
import { newId } from '@/services/ids';
import type { Typed } from '@/stores/countRun';
import type { RowControls } from './CountPanel';
import type { RowWords } from './CountRowCard';
import { CountRunLayout } from './CountRunLayout';

const wordsOf = ({ place, clumps, onClump, got }: DivideRow): RowWords => ({
  value: got === null ? '' : describeCount(got, 'tuber'),
  detail: dotted(
    clumps > 0 && describeCount(clumps, 'clump'),
    onClump > 0 && t('digging.onClump', { count: onClump }),
    describePlace(place)
  ),
});

function controlsOf(row: DivideRow, { count, stepped }: Typed): RowControls {
  const value = stepped ?? row.clumps;
  const lastGot = row.last?.fields.tubers ?? 0;
  return {
    unit: t('counting.units.tuber'),
    nextLabel:
      count === null
        ? t('counting.skip')
        : !row.isDone
          ? t('common.next')
          : lastGot === row.got
            ? t('counting.replace')
            : t('digging.replaceGot', { count: lastGot }),
    extras: [],
    stepper:
      row.clumps > 1
        ? {
            value,
            max: row.clumps,
            label: t('digging.dividing', { value, total: row.clumps }),
          }
        : undefined,
  };
}

/** Spring's job: every stored clump, with the tubers that it divides into. */
export function DivideRun() {
  const plants = usePlants();
  const today = useToday();
  const rows = useMemo(() => divideRows(plants), [plants]);
  const run = useCountRun({
    rows,
    next(row, { count: tubers, stepped: clumps }) {
      if (tubers === null) return undefined;
      const what = describeCount(tubers, 'tuber');
      return () => ({
        label: t('counting.saved', { name: row.plant.name, what }),
        changes: [divideChange(row, { tubers, clumps }, today, newId())],
      });
    },
  });
  const tally = {
    done: rows.filter(row => row.isDone).length,
    total: rows.length,
  };
  return (
    <CountRunLayout
      title={t('digging.divideTitle')}
      progress={{ ...tally, label: t('digging.divided', tally) }}
      {...{ run, rows, wordsOf, controlsOf }}
      empty={
        <NothingHere
          icon="cut-outline"
          title={t('digging.noClumps')}
          message={t('digging.noClumpsDetail')}
        />
      }
    />
  );
}
