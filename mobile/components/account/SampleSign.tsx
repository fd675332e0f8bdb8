import { SAMPLE_EMAIL } from '@dahlia/domain/accounts/sample';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useUser } from '@/hooks/useUser';

/** Marks every screen of the made-up garden that `--demo` plants. */
export function SampleSign() {
  const { t } = useTranslation();
  if (useUser()?.email !== SAMPLE_EMAIL) return null;
  return <Badge tone="gold" label={t('common.sample')} />;
}
