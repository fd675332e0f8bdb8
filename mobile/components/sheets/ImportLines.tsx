import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

interface Props<Item> {
  items: readonly Item[];
  render: (item: Item) => ReactNode;
}

const FIRST = 8;
const MORE = 50;

/** The start of what may be thousands of lines, and more on request. */
export function ImportLines<Item>({ items, render }: Props<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST);
  return (
    <>
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>{render(item)}</Fragment>
      ))}
      {items.length > shown && (
        <Button
          variant="quiet"
          label={t('sheets.showMore', { count: items.length - shown })}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </>
  );
}
