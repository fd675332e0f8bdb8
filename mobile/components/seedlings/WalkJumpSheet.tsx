import type { SeedlingSummary } from '@dahlia/domain/breeding/seedlingSummaries';
import { searchSeedlings } from '@dahlia/domain/breeding/codes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/layout/List';
import { NothingHere } from '@/components/ui/NothingHere';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { SeedlingCard } from './SeedlingCard';

interface Props {
  seedlings: readonly SeedlingSummary[];
  onPick: (id: string) => void;
  onClose: () => void;
}

export function WalkJumpSheet({ seedlings, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const found = searchSeedlings(seedlings, typed);
  function pick(seedling?: SeedlingSummary) {
    if (!seedling) return;
    onClose();
    onPick(seedling.id);
  }
  return (
    <Sheet
      open
      scroll={false}
      title={t('judging.jump')}
      onClose={onClose}
      toolbar={
        <SearchBox
          autoFocus
          label={t('seedlings.search')}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={() => pick(found[0])}
        />
      }
    >
      <List
        data={found}
        keyExtractor={each => each.id}
        renderItem={({ item }) => (
          <SeedlingCard seedling={item} onPress={() => pick(item)} />
        )}
        empty={
          <NothingHere
            icon="search-outline"
            title={t('seedlings.noMatches')}
            message={t('crosses.retype')}
          />
        }
      />
    </Sheet>
  );
}
