import { bloomShare } from '@dahlia/domain/map/flowers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useGarden } from '@/hooks/useGarden';
import { useToday } from '@/hooks/useToday';

export function BloomShareBadge() {
  const { t } = useTranslation();
  const garden = useGarden();
  const today = useToday();
  const percent = useMemo(() => bloomShare(garden, today), [garden, today]);
  const share = percent === null ? t('common.blank') : `${percent}%`;
  return (
    <Badge
      tone="gold"
      icon="flower-outline"
      label={t('map.inBloom', { share })}
    />
  );
}
