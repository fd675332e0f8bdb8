import { US_STATES } from '@dahlia/domain/accounts/states';
import {
  type ListingFilters,
  typedStateSchema,
} from '@dahlia/domain/market/listing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { VarietyPicker } from '@/components/library/VarietyPicker';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Sheet } from '@/components/ui/Sheet';
import { useUser } from '@/hooks/useUser';
import { listingTypeChoices, stateChoices } from '@/locales/describeMarket';

interface Props {
  filters: ListingFilters;
  onChange: (filters: ListingFilters) => void;
}

export function MarketFilters({ filters, onChange }: Props) {
  const { t } = useTranslation();
  const ownState = typedStateSchema.safeParse(useUser()?.state).data;
  const [picking, setPicking] = useState<'variety' | 'state' | null>(null);
  const [varietyName, setVarietyName] = useState('');
  const { type, varietyId, shipsTo } = filters;
  const set = (change: ListingFilters) => {
    setPicking(null);
    onChange({ ...filters, ...change });
  };

  function toggleState() {
    if (shipsTo || ownState) set({ shipsTo: shipsTo ? undefined : ownState });
    else setPicking('state');
  }

  return (
    <>
      <ChipRow wrap>
        {listingTypeChoices().map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            selected={type === value}
            onPress={() => set({ type: type === value ? undefined : value })}
          />
        ))}
        <Chip
          role="checkbox"
          icon={varietyId ? 'close' : 'search-outline'}
          label={varietyId ? varietyName : t('market.variety')}
          selected={!!varietyId}
          onPress={() =>
            varietyId ? set({ varietyId: undefined }) : setPicking('variety')
          }
        />
        <Chip
          role="checkbox"
          icon="location-outline"
          label={
            shipsTo
              ? t('market.shipsToState', { state: US_STATES[shipsTo] })
              : t('market.shipsToMe')
          }
          selected={!!shipsTo}
          onPress={toggleState}
        />
      </ChipRow>
      <VarietyPicker
        open={picking === 'variety'}
        title={t('market.variety')}
        onClose={() => setPicking(null)}
        onPick={({ id, name }) => {
          setVarietyName(name);
          set({ varietyId: id });
        }}
      />
      <Sheet
        open={picking === 'state'}
        title={t('market.yourState')}
        onClose={() => setPicking(null)}
      >
        <ChoiceField
          hideLabel
          label={t('market.yourState')}
          options={stateChoices()}
          value={shipsTo}
          onChange={code => set({ shipsTo: code })}
        />
      </Sheet>
    </>
  );
}
