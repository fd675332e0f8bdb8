import type { PlantStatus } from '@dahlia/domain/records/catalogue';
import { t } from 'i18next';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { Tone } from '@/theme/palette';

const TONES: Record<PlantStatus, Tone> = {
  growing: 'good',
  stored: 'action',
  culled: 'bad',
  gone: 'neutral',
};

export const statusBadge = (status: PlantStatus): BadgeProps => ({
  label: t(`garden.statuses.${status}`),
  tone: TONES[status],
});

export function PlantStatusBadge({ status }: { status: PlantStatus }) {
  return <Badge {...statusBadge(status)} />;
}
