import { seedFiguresOf } from '@dahlia/domain/breeding/seed';
import { percentOf } from '@dahlia/domain/common/counts';
import type { Cross, Sowing } from '@dahlia/domain/records/record';
import type { Garden } from '@dahlia/domain/records/view';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { DetailsCard } from '@/components/ui/DetailsCard';
import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { formatDay } from '@/locales/format';
import { SeedCountSheet } from './SeedCountSheet';
import { SowingSheet } from './SowingSheet';

interface Props {
  garden: Garden;
  cross: Cross;
}

export function CrossSeedCard({ garden, cross }: Props) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'seed' | 'sowing' | Sowing>();
  const close = () => setSheet(undefined);
  const { podCount, seedCount, seedParentId } = cross.fields;
  const { sowings, seedsPerPod, left, germination } = seedFiguresOf(
    garden,
    cross
  );

  function renderSowing(sowing: Sowing) {
    const { sownOn, sown, germinated } = sowing.fields;
    const percent = percentOf(germinated, sown);
    return (
      <MenuRow
        key={sowing.id}
        label={
          germinated === null
            ? t('sowings.waiting', { sown })
            : t('sowings.result', { germinated, sown })
        }
        detail={sownOn ? formatDay(sownOn) : t('sowings.undated')}
        value={percent === null ? undefined : `${percent}%`}
        onPress={() => setSheet(sowing)}
      />
    );
  }

  return (
    <DetailsCard
      title={t('crosses.podsAndSeed')}
      icon="leaf-outline"
      details={[
        !!seedParentId && { label: t('crosses.pods'), value: podCount },
        { label: t('crosses.seeds'), value: seedCount },
        seedsPerPod !== null && {
          label: t('crosses.perPod'),
          value: seedsPerPod,
        },
        left !== null && { label: t('crosses.left'), value: left },
        germination !== null && {
          label: t('sowings.germination'),
          value: `${germination}%`,
        },
      ]}
    >
      {sowings.length > 0 && <MenuGroup>{sowings.map(renderSowing)}</MenuGroup>}
      <Row wrap>
        <Button
          small
          grow
          variant="secondary"
          label={t('crosses.recordSeed')}
          onPress={() => setSheet('seed')}
        />
        <Button
          small
          grow
          variant="secondary"
          label={t('sowings.add')}
          onPress={() => setSheet('sowing')}
        />
      </Row>
      {sheet === 'seed' && <SeedCountSheet cross={cross} onClose={close} />}
      {sheet && sheet !== 'seed' && (
        <SowingSheet
          crossId={cross.id}
          sowing={sheet === 'sowing' ? undefined : sheet}
          seedsLeft={left}
          onClose={close}
        />
      )}
    </DetailsCard>
  );
}
