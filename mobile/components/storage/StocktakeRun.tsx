import type { StockUnit } from '@dahlia/domain/stock/lots';
import {
  stocktakeRows,
  type StocktakeRow,
} from '@dahlia/domain/storage/checking';
import { add } from '@dahlia/domain/sync/edit';
import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { useCountRun } from '@/hooks/useCountRun';
import { usePlants } from '@/hooks/usePlants';
import { useToday } from '@/hooks/useToday';
import { describeAmount, describeCount } from '@/locales/describeStock';
import { newId } from '@/services/ids';
import type { RowEdit, Typed } from '@/stores/countRun';
import type { RowControls } from './CountPanel';
import type { RowWords } from './CountRowCard';
import { CountRunLayout } from './CountRunLayout';
import { NoPlantsYet } from './NoPlantsYet';
import { PlaceForm } from './PlaceForm';
import { SettingsBar } from './SettingsBar';

interface Props {
  /** Null counts each plant's total. */
  place: string | null;
  onPlace: (place: string | null) => void;
}

const wordsOf = (row: StocktakeRow): RowWords => ({
  value: row.isDone || row.tubers + row.clumps > 0 ? describeAmount(row) : '',
  detail:
    row.elsewhere.tubers + row.elsewhere.clumps > 0
      ? t('counting.elsewhere', { amount: describeAmount(row.elsewhere) })
      : t(row.isDone ? 'counting.countedToday' : 'counting.toCount'),
});

/** "Count what I have": every plant, for someone who starts in midwinter. */
export function StocktakeRun({ place, onPlace }: Props) {
  const plants = usePlants();
  const today = useToday();
  const [isSetting, setIsSetting] = useState(false);
  const rows = useMemo(
    () => stocktakeRows(plants, place, today),
    [plants, place, today]
  );

  const entry =
    (unit: StockUnit) =>
    ({ plant }: StocktakeRow, typed: Typed): RowEdit | undefined => {
      const count = typed.count ?? (unit === 'clump' ? 1 : null);
      if (count === null) return undefined;
      const what = describeCount(count, unit);
      const move = { plantId: plant.id, on: today, location: place, unit };
      return () => ({
        label: t('counting.saved', { name: plant.name, what }),
        changes: [
          add('stockMove', newId(), { ...move, kind: 'recount', count }),
        ],
      });
    };
  const run = useCountRun({ rows, next: entry('tuber') });

  const controlsOf = (_: StocktakeRow, { count }: Typed): RowControls => ({
    unit: t('counting.units.tuber'),
    nextLabel: t(count === null ? 'counting.skip' : 'common.next'),
    extras: [
      {
        label: describeCount(count ?? 1, 'clump'),
        onPress: () => run.commit(entry('clump')),
      },
    ],
  });

  const tally = {
    done: rows.filter(row => row.isDone).length,
    total: rows.length,
  };
  return (
    <CountRunLayout
      title={t('storage.stocktake')}
      progress={{ ...tally, label: t('counting.counted', tally) }}
      {...{ run, rows, wordsOf, controlsOf }}
      settings={
        <SettingsBar
          text={place ?? t('stock.form.everywhere')}
          onPress={() => setIsSetting(true)}
        />
      }
      empty={<NoPlantsYet />}
    >
      {isSetting && (
        <PlaceForm
          place={place}
          onChange={onPlace}
          onClose={() => setIsSetting(false)}
        />
      )}
    </CountRunLayout>
  );
}
