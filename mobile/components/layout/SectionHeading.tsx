import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { Beside } from './Beside';

interface Props {
  title: string;
  detail?: string;
  /** At the right: a quiet button or a badge. */
  action?: ReactNode;
}

export function SectionHeading({ title, detail, action }: Props) {
  return (
    <Beside aside={action}>
      <Text variant="section" heading={2}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="small" tone="faint">
          {detail}
        </Text>
      )}
    </Beside>
  );
}
