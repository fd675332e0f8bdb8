import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { loadOnDemand } from '@/components/layout/loadOnDemand';
import { usePrompts } from '@/stores/prompts';

const SignInSheet = loadOnDemand(() => import('./SignInSheet'));
const UpgradeSheet = loadOnDemand(
  () => import('@/components/membership/UpgradeSheet')
);

/** The sign-in and upgrade sheets, which any action may open. */
export function AccountPrompts() {
  const { signIn, upgrade } = usePrompts();
  if (!signIn && !upgrade) return null;
  return (
    <CrashBoundary>
      {upgrade && <UpgradeSheet reason={upgrade.reason} />}
      {signIn && <SignInSheet reason={signIn.reason} />}
    </CrashBoundary>
  );
}
