import type { Stock } from '@dahlia/domain/stock/stock';
import type { EntryValues } from '@dahlia/domain/storage/entries';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BoundChoiceField } from '@/components/forms/BoundChoiceField';
import { BoundTextField } from '@/components/forms/TextField';
import { useStorageSuggestions } from '@/hooks/useStorageSuggestions';
import { describePlace } from '@/locales/describeStock';

interface Props {
  control: Control<EntryValues>;
  kind: EntryValues['kind'];
  stock: Stock;
  /** The place that the entry names already, which may be empty by now. */
  named: string | null;
}

/** Asks where only when there is something to choose. */
export function EntryPlaceFields({ control, kind, stock, named }: Props) {
  const { t } = useTranslation();
  const suggestions = useStorageSuggestions().places;
  if (kind === 'received') {
    return (
      <BoundTextField
        control={control}
        name="location"
        label={t('stock.form.place')}
        suggestions={suggestions}
      />
    );
  }

  const places = new Set(Object.keys(stock.byLocation));
  if (named !== null) places.add(named);
  const options = Array.from(places, value => ({
    value,
    label: describePlace(value),
  }));
  const unnamed = {
    value: null,
    label: t(
      kind === 'recount' ? 'stock.form.everywhere' : 'stock.form.anywhere'
    ),
  };
  const isMoving = kind === 'moved';
  return (
    <>
      {(isMoving || places.size > 1 || named !== null) && (
        <BoundChoiceField
          control={control}
          name="location"
          label={t(kind === 'recount' ? 'stock.form.place' : 'stock.form.from')}
          options={isMoving ? options : [unnamed, ...options]}
        />
      )}
      {(isMoving || kind === 'divided') && (
        <BoundTextField
          control={control}
          name="toLocation"
          label={t('stock.form.to')}
          hint={isMoving ? undefined : t('stock.form.samePlace')}
          suggestions={suggestions}
        />
      )}
    </>
  );
}
