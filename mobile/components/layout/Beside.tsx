import type { ReactNode } from 'react';
import { useFontScale } from '@/hooks/useFontScale';
import type { Space } from '@/theme/tokens';
import { Row } from './Row';
import { Stack } from './Stack';

interface Props {
  children: ReactNode;
  /** Between the children. */
  gap?: Space;
  aside: ReactNode;
}

/** Room for one long word. */
const LEAST_WIDTH = 112;

/** Lines of text with something at their right, or below if they need the room. */
export function Beside({ children, gap = 'none', aside }: Props) {
  const flexBasis = LEAST_WIDTH * useFontScale();
  return (
    <Row wrap>
      <Stack gap={gap} grow style={{ flexBasis, flexShrink: 1 }}>
        {children}
      </Stack>
      {aside}
    </Row>
  );
}
