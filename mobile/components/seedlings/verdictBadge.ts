import { JUDGMENTS, type Tally } from '@dahlia/domain/breeding/verdicts';
import type { VerdictValue } from '@dahlia/domain/records/breeding';
import { t } from 'i18next';
import type { BadgeProps } from '@/components/ui/Badge';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';

export const VERDICT_LOOKS = {
  none: { tone: 'neutral', icon: 'ellipse-outline' },
  keep: { tone: 'good', icon: 'checkmark' },
  watch: { tone: 'watch', icon: 'eye-outline' },
  cull: { tone: 'bad', icon: 'close' },
} satisfies Record<VerdictValue, { tone: Tone; icon: IconName }>;

/** One that is not judged yet has none. */
export const verdictBadge = (verdict: VerdictValue): BadgeProps | undefined =>
  verdict === 'none'
    ? undefined
    : { label: t(`verdicts.past.${verdict}`), ...VERDICT_LOOKS[verdict] };

export const tallyBadges = (tally: Tally): BadgeProps[] =>
  JUDGMENTS.filter(verdict => tally[verdict] > 0).map(verdict => ({
    label: t(`verdicts.tally.${verdict}`, { count: tally[verdict] }),
    tone: VERDICT_LOOKS[verdict].tone,
  }));

export const verdictChoices = () =>
  JUDGMENTS.map(value => ({
    value,
    label: t(`verdicts.values.${value}`),
    ...VERDICT_LOOKS[value],
  }));
