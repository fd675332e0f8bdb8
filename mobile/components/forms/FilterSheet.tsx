import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

interface Props {
  title: string;
  /** Says how many match, on the button that closes the sheet. */
  showLabel: string;
  onClear: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Filters that apply as they are chosen. */
export function FilterSheet({ showLabel, onClear, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      open
      {...sheet}
      footer={
        <Row>
          <Button
            variant="secondary"
            label={t('common.clear')}
            onPress={onClear}
          />
          <Button grow label={showLabel} onPress={sheet.onClose} />
        </Row>
      }
    />
  );
}

/** Makes the props that tie a field to one of the filters. */
export const filterBinder =
  <Filters extends object>(
    filters: Filters,
    onChange: (filters: Filters) => void
  ) =>
  <Name extends keyof Filters>(name: Name) => ({
    value: filters[name],
    onChange: (value: Filters[Name]) => onChange({ ...filters, [name]: value }),
    onClear: () => onChange({ ...filters, [name]: undefined }),
  });
