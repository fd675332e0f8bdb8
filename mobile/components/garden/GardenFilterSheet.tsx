import {
  filterChoices,
  type GardenFilters,
} from '@dahlia/domain/garden/filters';
import { PLANT_SORTS } from '@dahlia/domain/garden/sorting';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Row } from '@/components/layout/Row';
import { colorChoices, formChoices } from '@/components/library/traitChoices';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { GardenView } from '@/hooks/useGardenView';
import { choosePlantSort } from '@/stores/catalogue/plantSort';

interface Props {
  view: GardenView;
  onClose: () => void;
}

export default function GardenFilterSheet({ view, onClose }: Props) {
  const { t } = useTranslation();
  const { filters, setFilters, unfiltered, status } = view;
  const { years, forms, colors } = useMemo(
    () => filterChoices(unfiltered),
    [unfiltered]
  );
  const bound = <Name extends keyof GardenFilters>(name: Name) => ({
    value: filters[name],
    onChange: (value: GardenFilters[Name]) =>
      setFilters({ ...filters, [name]: value }),
    onClear: () => setFilters({ ...filters, [name]: undefined }),
  });

  return (
    <Sheet
      open
      title={t('garden.filters')}
      onClose={onClose}
      footer={
        <Row>
          <Button
            variant="secondary"
            label={t('common.clear')}
            onPress={() => setFilters({})}
          />
          <Button
            grow
            label={t('garden.show', { count: view.entries.length })}
            onPress={onClose}
          />
        </Row>
      }
    >
      {status !== 'seedling' && (
        <ChoiceField
          label={t('garden.sortBy')}
          options={PLANT_SORTS.map(value => ({
            value,
            label: t(`garden.sorts.${value}`),
          }))}
          value={view.sort}
          onChange={choosePlantSort}
        />
      )}
      {years.length > 0 && (
        <ChoiceField
          label={t('garden.season')}
          options={years.map(value => ({ value, label: String(value) }))}
          {...bound('year')}
        />
      )}
      {forms.length > 0 && (
        <ChoiceField
          label={t('traits.form')}
          options={formChoices().filter(({ value }) => forms.includes(value))}
          {...bound('form')}
        />
      )}
      {colors.length > 0 && (
        <ChoiceField
          label={t('traits.color')}
          options={colorChoices(colors)}
          {...bound('color')}
        />
      )}
    </Sheet>
  );
}
