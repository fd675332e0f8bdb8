import {
  DAY_ORDERS,
  totalOf,
  type ImportReport,
  type Mapping,
} from '@dahlia/domain/sheets/protocol';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DetailsCard } from '@/components/ui/DetailsCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { describeRecords } from '@/locales/describeRecords';
import { requireMembership } from '@/stores/access';
import { ImportColumns } from './ImportColumns';
import { ImportLines } from './ImportLines';
import { ImportNames } from './ImportNames';

interface Props {
  fileName: string;
  report: ImportReport;
  mapping: Mapping;
  onChange: (mapping: Mapping) => void;
}

export function ImportPreview({ fileName, report, mapping, onChange }: Props) {
  const { t } = useTranslation();
  const { added, known, withheld, askedDayOrder, problems, problemCount } =
    report;
  return (
    <>
      <DetailsCard title={fileName} icon="document-text-outline">
        <Text bold>
          {totalOf(added)
            ? t('sheets.adds', { what: describeRecords(added) })
            : t('sheets.addsNothing')}
        </Text>
        {known > 0 && (
          <Text tone="second">{t('sheets.known', { count: known })}</Text>
        )}
        <ImportLines
          items={report.assumptions}
          render={line => <Text tone="second">{line}</Text>}
        />
      </DetailsCard>

      {totalOf(withheld) > 0 && (
        <Notice
          tone="watch"
          title={t('sheets.withheldTitle')}
          message={t('sheets.withheld', { what: describeRecords(withheld) })}
          action={{
            label: t('sheets.join'),
            onPress: () => requireMembership(),
          }}
        />
      )}

      {problemCount > 0 && (
        <DetailsCard
          title={t('sheets.problems', { count: problemCount })}
          icon="warning-outline"
        >
          <Text tone="second">{t('sheets.problemsHint')}</Text>
          <ImportLines
            items={problems}
            render={({ sheet, row, message }) => (
              <Text>
                <Text bold tone="bad">
                  {t(sheet ? 'sheets.tabRow' : 'sheets.row', { sheet, row })}
                </Text>{' '}
                {message}
              </Text>
            )}
          />
        </DetailsCard>
      )}

      {askedDayOrder && (
        <DetailsCard title={t('sheets.dates')} icon="calendar-outline">
          <ChoiceField
            label={t('sheets.dayOrder')}
            options={DAY_ORDERS.map(value => ({
              value,
              label: t(`sheets.${value}`),
            }))}
            value={mapping.dayOrder ?? askedDayOrder}
            onChange={dayOrder => onChange({ ...mapping, dayOrder })}
          />
        </DetailsCard>
      )}

      <ImportColumns
        columns={report.columns}
        answers={mapping.columns}
        onChange={columns => onChange({ ...mapping, columns })}
      />
      <ImportNames
        names={report.names}
        links={mapping.links}
        onChange={links => onChange({ ...mapping, links })}
      />
    </>
  );
}
