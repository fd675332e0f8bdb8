import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components/forms/SwitchField';
import { useUser } from '@/hooks/useUser';
import { accountService } from '@/services/account.service';
import { problemOf } from '@/services/problems';
import { askConfirm } from '@/stores/questions';
import { keepUser } from '@/stores/signIn';

/** Shows only what the server has agreed to, since this decides what is public. */
export function StorefrontSwitch() {
  const { t } = useTranslation();
  const isOn = useUser()?.showsGarden ?? false;
  const change = useMutation({
    mutationFn: accountService.updateMe,
    onSuccess: keepUser,
    // Offline it must fail in words, not wait and publish later.
    networkMode: 'always',
  });

  async function toggle(showsGarden: boolean) {
    const isAgreed =
      !showsGarden ||
      (await askConfirm({
        icon: 'storefront-outline',
        title: t('garden.storefront.title'),
        message: t('garden.storefront.message'),
        confirmLabel: t('garden.storefront.confirm'),
      }));
    if (isAgreed) change.mutate({ showsGarden });
  }

  return (
    <SwitchField
      label={t('garden.storefront.label')}
      hint={t(isOn ? 'garden.storefront.on' : 'garden.storefront.off')}
      value={isOn}
      disabled={change.isPending}
      error={change.error ? problemOf(change.error).message : undefined}
      onChange={toggle}
    />
  );
}
