import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { Row } from './Row';
import { Stack } from './Stack';

interface Props {
  title: string;
  detail?: string;
  /** At the right: a quiet button or a badge. */
  action?: ReactNode;
}

export function SectionHeading({ title, detail, action }: Props) {
  return (
    <Row>
      <Stack gap="none" grow>
        <Text variant="section" heading={2}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" tone="faint">
            {detail}
          </Text>
        )}
      </Stack>
      {action}
    </Row>
  );
}
