import { findSeedling } from '@dahlia/domain/breeding/seedlingSummaries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import type { Selection } from '@/hooks/useSelection';
import { giveVerdict } from '@/stores/breeding/verdicts';
import { currentGarden } from '@/stores/garden/gardenState';
import { offerUndo } from '@/stores/garden/saveEdit';
import { reasonsFor } from './reasonChoices';

/** Culls the ticked seedlings as one edit, with a reason if one is chosen. */
export function CullBar({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const [reasons] = useState(() => reasonsFor(currentGarden(), 'cull'));
  const [reason, setReason] = useState<string>();
  const ids = Array.from(selection.ids ?? []);

  async function cull() {
    const ticked = ids.flatMap(id => findSeedling(currentGarden(), id) ?? []);
    const standing = ticked.filter(each => each.verdict !== 'cull');
    const saved = await giveVerdict(standing, 'cull', reason ? [reason] : []);
    if (!saved) return;
    offerUndo(saved);
    selection.end();
  }

  return (
    <Stack gap="xs">
      <ChoiceField
        hideLabel
        scroll
        label={t('verdicts.reasons')}
        value={reason}
        onChange={setReason}
        onClear={() => setReason(undefined)}
        options={reasons.map(value => ({ value, label: value }))}
      />
      <Row>
        <Button
          grow
          variant="secondary"
          label={t('common.cancel')}
          onPress={selection.end}
        />
        <Button
          grow
          variant="danger"
          label={t('seedlings.cull', { count: ids.length })}
          disabled={ids.length === 0}
          onPress={cull}
        />
      </Row>
    </Stack>
  );
}
