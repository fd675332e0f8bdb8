import type { SeedlingSummary } from '@dahlia/domain/breeding/seedlingSummaries';
import { verdictsOf, type Judgment } from '@dahlia/domain/breeding/verdicts';
import type { Verdict } from '@dahlia/domain/records/record';
import type { Garden } from '@dahlia/domain/records/view';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailsCard } from '@/components/ui/DetailsCard';
import { IconButton } from '@/components/ui/IconButton';
import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { formatDay } from '@/locales/format';
import { giveVerdict } from '@/stores/breeding/verdicts';
import { offerUndo } from '@/stores/garden/saveEdit';
import { VERDICT_LOOKS } from './verdictBadge';
import { VerdictButtons } from './VerdictButtons';
import { VerdictSheet } from './VerdictSheet';

interface Props {
  garden: Garden;
  seedling: SeedlingSummary;
}

export function SeedlingVerdictCard({ garden, seedling }: Props) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ verdict?: Verdict }>();
  const history = verdictsOf(garden, seedling.id);

  async function give(verdict: Judgment) {
    const saved = await giveVerdict([seedling], verdict);
    if (saved) offerUndo(saved);
  }

  function renderVerdict(record: Verdict) {
    const { verdict, on, reasons, note } = record.fields;
    return (
      <MenuRow
        key={record.id}
        {...VERDICT_LOOKS[verdict]}
        label={`${t(`verdicts.past.${verdict}`)} · ${formatDay(on)}`}
        detail={
          [reasons.join(', '), note].filter(Boolean).join('\n') ||
          t('verdicts.addReason')
        }
        onPress={() => setSheet({ verdict: record })}
      />
    );
  }

  return (
    <DetailsCard
      title={t('verdicts.title')}
      icon="ribbon-outline"
      action={
        <IconButton
          icon="add"
          label={t('verdicts.add')}
          onPress={() => setSheet({})}
        />
      }
    >
      <VerdictButtons value={seedling.verdict} onPress={give} />
      {history.length > 0 && (
        <MenuGroup>{history.map(renderVerdict)}</MenuGroup>
      )}
      {sheet && (
        <VerdictSheet
          seedling={seedling}
          verdict={sheet.verdict}
          onClose={() => setSheet(undefined)}
        />
      )}
    </DetailsCard>
  );
}
