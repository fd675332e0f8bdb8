import type { PlantSummary } from '@dahlia/domain/garden/plantSummaries';
import { View } from 'react-native';
import { PlantPicture } from '@/components/garden/PlantPicture';
import { PlantStatusBadge } from '@/components/garden/PlantStatusBadge';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/ui/Text';
import { describeTraits } from '@/locales/describe';
import { radius } from '@/theme/tokens';

export function PlantHeader({ plant }: { plant: PlantSummary }) {
  return (
    <Row gap="lg">
      <View style={{ borderRadius: radius.panel, overflow: 'hidden' }}>
        <PlantPicture plant={plant} size={136} />
      </View>
      <Stack gap="xs" align="flex-start" grow>
        <PlantStatusBadge status={plant.status} />
        <Text variant="label">{describeTraits(plant.traits)}</Text>
      </Stack>
    </Row>
  );
}
