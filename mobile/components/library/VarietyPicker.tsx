import type { Variety } from '@dahlia/domain/library/variety';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { useVarietySearch } from '@/hooks/useVarietySearch';
import { VarietyCard } from './VarietyCard';
import { VarietyResults } from './VarietyResults';

interface Props {
  open: boolean;
  title: string;
  /** What the search starts with. */
  initialSearch?: string;
  onPick: (variety: Variety) => void;
  onClose: () => void;
}

/** Picks one Library variety. The caller closes it. */
export function VarietyPicker({ open, ...rest }: Props) {
  return open ? <OpenPicker {...rest} /> : null;
}

function OpenPicker({
  title,
  initialSearch = '',
  onPick,
  onClose,
}: Omit<Props, 'open'>) {
  const { t } = useTranslation();
  const [q, setQ] = useState(initialSearch);
  const search = useVarietySearch({ q });
  return (
    <Sheet
      open
      scroll={false}
      title={title}
      onClose={onClose}
      toolbar={
        <SearchBox
          autoFocus
          label={t('library.search')}
          value={q}
          onChange={setQ}
        />
      }
    >
      <VarietyResults
        search={search}
        renderVariety={variety => (
          <VarietyCard variety={variety} onPress={() => onPick(variety)} />
        )}
      />
    </Sheet>
  );
}
