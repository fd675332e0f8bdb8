import { LIMITS } from '@dahlia/domain/common/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useStorageSuggestions } from '@/hooks/useStorageSuggestions';

interface Props {
  place: string | null;
  onChange: (place: string | null) => void;
  onClose: () => void;
}

export function PlaceForm({ place, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const { places } = useStorageSuggestions();
  const [typed, setTyped] = useState(place ?? '');
  function done() {
    onChange(typed.trim() || null);
    onClose();
  }
  return (
    <Sheet
      open
      title={t('counting.where')}
      dirty={typed !== (place ?? '')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={done} />}
    >
      <TextField
        label={t('digging.place')}
        placeholder={t('digging.placeExample')}
        hint={t('counting.whereHint')}
        maxLength={LIMITS.nameLength}
        suggestions={places}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={done}
      />
    </Sheet>
  );
}
