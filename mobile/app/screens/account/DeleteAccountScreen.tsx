import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { NothingHere } from '@/components/ui/NothingHere';
import { Notice } from '@/components/ui/Notice';
import { useUser } from '@/hooks/useUser';
import { accountService } from '@/services/account.service';
import { openTab } from '@/services/navigation';
import { problemOf } from '@/services/problems';
import { askConfirm } from '@/stores/questions';
import { forgetAccount } from '@/stores/signOut';
import { showToast } from '@/stores/toasts';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const deletion = useMutation({
    async mutationFn() {
      const isSure = await askConfirm({
        title: t('account.deleteTitle', { email: user?.email }),
        message: t('sync.discardMessage'),
        confirmLabel: t('account.deleteForGood'),
        danger: true,
      });
      if (!user || !isSure) return;
      await accountService.deleteMe();
      openTab('Account');
      await forgetAccount(user.id);
      showToast(t('account.deleted'));
    },
  });

  return (
    <Screen
      title={t('account.delete')}
      footer={
        <Button
          variant="danger"
          label={t('account.deleteMine')}
          busy={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      }
    >
      {deletion.error && (
        <Notice tone="bad" message={problemOf(deletion.error).message} />
      )}
      <NothingHere
        icon="trash-outline"
        tone="bad"
        title={t('account.deleteWhat')}
        message={t('account.deleteDetail')}
      />
    </Screen>
  );
}
