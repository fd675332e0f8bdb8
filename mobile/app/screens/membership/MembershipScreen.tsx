import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { MembershipBenefits } from '@/components/membership/MembershipBenefits';
import { MembershipOffers } from '@/components/membership/MembershipOffers';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { restorePurchase } from '@/hooks/useGardenPlus';
import { useIsMember, useUser } from '@/hooks/useUser';
import { formatDay, localDayOf } from '@/locales/format';
import { problemOf } from '@/services/problems';
import { isMemberNow } from '@/stores/signIn';
import { showToast } from '@/stores/toasts';

export default function MembershipScreen() {
  const { t } = useTranslation();
  const isMember = useIsMember();
  const until = useUser()?.memberUntil;
  const restore = useMutation({
    mutationFn: restorePurchase,
    onSuccess: () =>
      showToast(
        t(isMemberNow() ? 'membership.restored' : 'membership.nothingToRestore')
      ),
    onError: error => showToast(problemOf(error).message, { failed: true }),
  });

  return (
    <Screen
      title={t('account.member')}
      footer={
        !isMember && (
          <MembershipOffers
            onJoined={() => showToast(t('membership.joined'))}
          />
        )
      }
    >
      {!!until && (
        <Notice
          tone={isMember ? 'good' : 'watch'}
          message={t(isMember ? 'membership.until' : 'membership.ended', {
            day: formatDay(localDayOf(until)),
          })}
        />
      )}
      <Card>
        <MembershipBenefits />
      </Card>
      <Button
        variant="quiet"
        label={t('membership.restore')}
        busy={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </Screen>
  );
}
