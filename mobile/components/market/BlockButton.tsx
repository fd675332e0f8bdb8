import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useUser } from '@/hooks/useUser';
import { askToBlock } from '@/stores/market';

interface Props {
  userId: string | null;
  name: string;
  onBlocked?: () => void;
}

export function BlockButton({ userId, name, onBlocked }: Props) {
  const { t } = useTranslation();
  const user = useUser();
  if (!userId || userId === user?.id) return null;
  return (
    <IconButton
      icon="ban-outline"
      label={`${t('safety.block')} ${name}`}
      onPress={async () => (await askToBlock(userId, name)) && onBlocked?.()}
    />
  );
}
