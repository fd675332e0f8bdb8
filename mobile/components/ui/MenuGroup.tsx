import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Stack } from '@/components/layout/Stack';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

interface Props {
  title?: string;
  children: ReactNode;
}

/** Rows in one card, with a line between each two. */
export function MenuGroup({ title, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack gap="sm">
      {!!title && (
        <Text variant="overline" tone="faint" heading={2}>
          {title}
        </Text>
      )}
      <Card flush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}
