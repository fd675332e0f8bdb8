import { usedReasons } from '@dahlia/domain/breeding/judging';
import type { VerdictValue } from '@dahlia/domain/records/breeding';
import type { Garden } from '@dahlia/domain/records/view';
import { t } from 'i18next';

const MOST_USED = 6;

/** The grower's own commonest reasons, then the usual ones. */
export function reasonsFor(garden: Garden, verdict: VerdictValue): string[] {
  const merits = Object.values(t('verdicts.merits', { returnObjects: true }));
  const faults = Object.values(t('verdicts.faults', { returnObjects: true }));
  return Array.from(
    new Set([
      ...usedReasons(garden, verdict).slice(0, MOST_USED),
      ...(verdict === 'cull' ? [] : merits),
      ...(verdict === 'keep' ? [] : faults),
    ])
  );
}
