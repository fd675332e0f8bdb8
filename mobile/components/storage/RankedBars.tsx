import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/palette';

export interface RankedBar {
  name: string;
  value: number;
  figure: string;
  /** What the figure rests on. */
  note: string;
}

interface Props {
  bars: readonly RankedBar[];
  /** The value that fills a bar. */
  most: number;
  tone: Tone;
}

export function RankedBars({ bars, most, tone }: Props) {
  return bars.map(({ name, value, figure, note }, rank) => (
    <Stack key={rank} gap="xs">
      <Row align="baseline">
        <Stack grow>
          <Text variant="small" numberOfLines={2}>
            {name}
          </Text>
        </Stack>
        <Text variant="caption" tone="faint">
          {note}
        </Text>
        <Text variant="cardTitle">{figure}</Text>
      </Row>
      <ProgressBar value={value} total={most} label={name} tone={tone} />
    </Stack>
  ));
}
