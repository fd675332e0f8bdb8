import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useGardenPlus } from '@/hooks/useGardenPlus';
import { problemOf } from '@/services/problems';

interface Props {
  onJoined: () => void;
}

export function MembershipOffers({ onJoined }: Props) {
  const { t } = useTranslation();
  const { offers, purchase } = useGardenPlus(onJoined);

  if (!offers.data) {
    return offers.error ? (
      <Notice
        tone="bad"
        message={problemOf(offers.error).message}
        action={{ label: t('common.retry'), onPress: offers.refetch }}
      />
    ) : (
      <Button busy label={t('common.loading')} />
    );
  }
  return (
    <Stack gap="sm">
      {purchase.error && (
        <Notice tone="bad" message={problemOf(purchase.error).message} />
      )}
      {offers.data.length === 0 && <Notice message={t('membership.notSold')} />}
      {offers.data.map(offer => (
        <Stack key={offer.id} gap="sm">
          <Button
            label={t('membership.join')}
            busy={purchase.isPending}
            onPress={() => purchase.mutate(offer.id)}
          />
          <Text variant="small" tone="faint" center>
            {offer.price}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
