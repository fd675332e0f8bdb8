import { useMutation } from '@tanstack/react-query';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as Style,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope as Scope,
  signInAsync,
} from 'expo-apple-authentication';
import { t } from 'i18next';
import { use } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useSite } from '@/hooks/useSite';
import { accountService } from '@/services/account.service';
import { ApiError } from '@/services/api';
import { closePrompt } from '@/stores/prompts';
import { keepSession } from '@/stores/signIn';
import { SchemeContext } from '@/theme/styles';
import { radius, size } from '@/theme/tokens';

async function signInWithApple(): Promise<void> {
  const { identityToken, authorizationCode, fullName } = await signInAsync({
    nonce: await accountService.appleNonce(),
    requestedScopes: [Scope.FULL_NAME, Scope.EMAIL],
  });
  const session = await accountService.verifyApple({
    identityToken: identityToken ?? '',
    authorizationCode: authorizationCode ?? undefined,
    name: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' '),
  });
  await keepSession(session);
  closePrompt('signIn', true);
}

function reasonOf(error: Error & { code?: string }): string | undefined {
  if (error.code === 'ERR_REQUEST_CANCELED') return undefined;
  return error instanceof ApiError ? error.message : t('signIn.appleFailed');
}

export function AppleSignInButton() {
  const isDark = use(SchemeContext) === 'dark';
  const { mutate, error, isPending } = useMutation({
    mutationFn: signInWithApple,
  });
  const reason = error && reasonOf(error);
  if (!useSite()?.appleSignIn) return null;
  return (
    <>
      <AppleAuthenticationButton
        testID="apple-sign-in"
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={isDark ? Style.WHITE : Style.BLACK}
        cornerRadius={radius.field}
        style={{ height: size.field }}
        onPress={() => isPending || mutate()}
      />
      {!!reason && <Notice tone="bad" message={reason} />}
    </>
  );
}
