import type { VarietyFilters } from '@dahlia/domain/library/query';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { SwitchField } from '@/components/forms/SwitchField';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { HybridizerFilter } from './HybridizerFilter';
import { colorChoices, formChoices, sizeChoices } from './traitChoices';

export type SheetFilters = Omit<VarietyFilters, 'q' | 'letter'>;

interface Props {
  filters: SheetFilters;
  /** How many varieties match, once that is known. */
  count: number | undefined;
  onChange: (filters: SheetFilters) => void;
  onClose: () => void;
}

export default function LibraryFilterSheet({
  filters,
  count,
  onChange,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const bind = <Name extends keyof SheetFilters>(name: Name) => ({
    value: filters[name],
    onChange: (value: SheetFilters[Name]) =>
      onChange({ ...filters, [name]: value }),
    onClear: () => onChange({ ...filters, [name]: undefined }),
  });

  return (
    <Sheet
      open
      title={t('library.filters')}
      onClose={onClose}
      footer={
        <Row>
          <Button
            variant="secondary"
            label={t('common.clear')}
            onPress={() => onChange({})}
          />
          <Button
            grow
            label={
              count === undefined
                ? t('common.done')
                : t('library.show', { count })
            }
            onPress={onClose}
          />
        </Row>
      }
    >
      <SwitchField
        label={t('library.forSaleNow')}
        value={filters.forSale}
        onChange={on => onChange({ ...filters, forSale: on || undefined })}
      />
      <ChoiceField
        label={t('traits.form')}
        options={formChoices()}
        {...bind('form')}
      />
      <ChoiceField
        label={t('traits.color')}
        options={colorChoices()}
        {...bind('color')}
      />
      <ChoiceField
        label={t('traits.size')}
        options={sizeChoices()}
        {...bind('size')}
      />
      <HybridizerFilter {...bind('hybridizer')} />
    </Sheet>
  );
}
