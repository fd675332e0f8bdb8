import {
  MEANINGS,
  type Column,
  type Meaning,
} from '@dahlia/domain/sheets/protocol';
import { answerTo } from '@dahlia/domain/sheets/reading';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/forms/SelectField';
import { DetailsCard } from '@/components/ui/DetailsCard';
import { Notice } from '@/components/ui/Notice';

interface Props {
  columns: Column[];
  answers: Record<string, Meaning> | undefined;
  onChange: (answers: Record<string, Meaning>) => void;
}

export function ImportColumns({ columns, answers, onChange }: Props) {
  const { t } = useTranslation();
  if (columns.length === 0) return null;
  const options = MEANINGS.map(value => ({
    value,
    label: t(`sheets.meanings.${value}`),
  }));
  const unsure = columns.filter(column => column.unsure);
  return (
    <DetailsCard title={t('sheets.columns')} icon="swap-horizontal-outline">
      {unsure.length > 0 && (
        <Notice
          tone="watch"
          icon="help-circle-outline"
          message={t('sheets.unsure', {
            headings: unsure.map(each => `“${each.heading}”`).join(', '),
          })}
        />
      )}
      {columns.map(({ heading, meaning, samples }) => (
        <SelectField
          key={heading}
          label={heading}
          hint={samples.join(' · ').slice(0, 80)}
          options={options}
          value={answerTo(answers, heading) ?? meaning}
          onChange={chosen => onChange({ ...answers, [heading]: chosen })}
        />
      ))}
    </DetailsCard>
  );
}
